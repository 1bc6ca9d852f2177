import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import {
  createTint,
  getToneColor,
  radii,
  sizes,
  type Tone,
} from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = "accent",
  size = sizes.iconTile,
}: IconTileProps) {
  const { colors } = useAppTheme();
  const color = getToneColor(colors, tone);
  const borderRadius = (radii.tile * size) / sizes.iconTile;

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: createTint(color),
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
