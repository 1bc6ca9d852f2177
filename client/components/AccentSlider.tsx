import Slider, { type SliderProps } from "@react-native-community/slider";
import { StyleSheet } from "react-native";

import { sizes } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

/** The platform's slider in the theme's colours, as high as a touch target. */
export function AccentSlider({ style, ...props }: Omit<SliderProps, "ref">) {
  const { colors } = useAppTheme();

  return (
    <Slider
      aria-valuenow={props.value}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.accent}
      style={[styles.slider, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
