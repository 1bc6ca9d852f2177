import { StyleSheet, View, type ViewProps } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

/** A bordered, padded card. */
export function Surface({ style, ...viewProps }: ViewProps) {
  const { colors } = useAppTheme();

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
});
