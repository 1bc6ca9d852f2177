import { StyleSheet, View } from "react-native";

import { radii } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

export function SheetHandle() {
  const { colors } = useAppTheme();

  return (
    <View testID="sheet-handle" style={styles.container}>
      <View style={[styles.indicator, { backgroundColor: colors.textMuted }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", padding: 10 },
  indicator: { width: 36, height: 4, borderRadius: radii.full, opacity: 0.5 },
});
