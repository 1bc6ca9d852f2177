import { Pressable, StyleSheet, View } from "react-native";

import { useAppTheme } from "@/context/ThemeContext";
import type { StackScreenProps } from "@/navigation/types";
import { StationSheet } from "@/screens/station/StationSheet";

/** The station sheet above any screen. The map shows the sheet itself, to stay interactive. */
export default function StationScreen({
  navigation,
  route,
}: StackScreenProps<"Station">) {
  const { colors } = useAppTheme();

  // The sheet reports its own closing too, which must not close a second screen.
  function handleClose() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.scrim }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={handleClose}
      />
      <StationSheet {...route.params} onClose={handleClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
