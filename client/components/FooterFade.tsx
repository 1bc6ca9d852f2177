import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

/** Fades out the content that scrolls behind its parent, a footer. */
export function FooterFade() {
  const { colors } = useAppTheme();

  return (
    <LinearGradient
      colors={[`${colors.background}00`, colors.background]}
      style={styles.fade}
    />
  );
}

const styles = StyleSheet.create({
  fade: {
    position: "absolute",
    top: -spacing.md,
    left: 0,
    right: 0,
    height: spacing.md,
    pointerEvents: "none",
  },
});
