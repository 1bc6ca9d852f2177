import type { ViewStyle } from "react-native";

import { radii } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

interface SheetAppearance {
  /** The library's default, `true`, hides the sheet's content from VoiceOver. */
  accessible: false;
  backgroundStyle: ViewStyle;
  handleIndicatorStyle: ViewStyle;
}

/** Returns the props that give a `BottomSheet` the app's look. */
export function useSheetAppearance(): SheetAppearance {
  const { colors } = useAppTheme();

  return {
    accessible: false,
    backgroundStyle: {
      backgroundColor: colors.background,
      borderColor: colors.border,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderRadius: 0,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
    },
    handleIndicatorStyle: {
      width: 36,
      height: 4,
      backgroundColor: colors.textMuted,
      opacity: 0.5,
    },
  };
}
