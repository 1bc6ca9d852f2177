import { BlurView } from "expo-blur";
import { Platform, StyleSheet, View } from "react-native";

import { useAppTheme } from "@/context/ThemeContext";

/** Fills a header or the tab bar. It blurs the content behind it on iOS, and is solid elsewhere. */
export function BarBackground() {
  const { colors, scheme } = useAppTheme();

  if (Platform.OS !== "ios") {
    return (
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.background },
        ]}
      />
    );
  }

  // The blur alone is grey, so the theme's background tints it.
  return (
    <BlurView tint={scheme} style={StyleSheet.absoluteFill}>
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: `${colors.background}BF` },
        ]}
      />
    </BlurView>
  );
}
