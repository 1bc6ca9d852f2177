import { useWindowDimensions } from "react-native";

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.5;

interface ScreenSize {
  /** A line holds little text, because the screen is small or the font is enlarged. */
  isNarrow: boolean;
  /** Few lines fit, because the screen is short or the font is enlarged. */
  isShort: boolean;
  /** Text needs the full width of a row, so what would stand beside it goes below. */
  hasLargeText: boolean;
}

export function useScreenSize(): ScreenSize {
  const { width, height, fontScale } = useWindowDimensions();

  return {
    isNarrow: width / fontScale < NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
