import type { BottomSheetProps } from "@gorhom/bottom-sheet";
import type { ViewStyle } from "react-native";

import { SheetBackground } from "@/components/SheetBackground";
import { SheetHandle } from "@/components/SheetHandle";
import { radii } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

/**
 * Returns the props that give a `BottomSheet` the app's look. By default the library announces the
 * sheet, its background and its handle as English-labelled sliders, which hide the content.
 */
export function useSheetAppearance() {
  const { colors } = useAppTheme();
  const backgroundStyle: ViewStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  };

  return {
    accessible: false,
    accessibilityLabel: null,
    accessibilityRole: null,
    backgroundComponent: SheetBackground,
    backgroundStyle,
    handleComponent: SheetHandle,
  } satisfies Partial<BottomSheetProps>;
}
