import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { PressableScale } from "@/components/PressableScale";
import { sizes } from "@/constants/theme";

interface TextLinkProps {
  label: string;
  onPress: () => void;
}

export function TextLink({ label, onPress }: TextLinkProps) {
  return (
    <PressableScale onPress={() => onPress()} style={styles.link}>
      <AppText variant="detailStrong" color="accent" align="center">
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
  },
});
