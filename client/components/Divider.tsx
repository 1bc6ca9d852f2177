import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/context/ThemeContext";

export function Divider() {
  const { colors } = useAppTheme();

  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
