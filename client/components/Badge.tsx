import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import {
  createTint,
  getToneColor,
  radii,
  spacing,
  type Tone,
} from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "accent", icon }: BadgeProps) {
  const { colors } = useAppTheme();
  const color = getToneColor(colors, tone);

  return (
    <View style={[styles.badge, { backgroundColor: createTint(color) }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={1.4}
        style={{ color }}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
