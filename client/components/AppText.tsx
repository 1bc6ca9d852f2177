import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

import {
  type ColorName,
  type TextVariant,
  textVariants,
} from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

/** Body text doubles at most. Larger text grows by the same amount, and so stays larger. */
const MAX_FONT_SIZE_INCREASE = 16;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
  /** Gives all digits the same width, for numbers that change on screen. */
  tabular?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  tabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useAppTheme();
  const variantStyle = textVariants[variant];

  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        2,
        1 + MAX_FONT_SIZE_INCREASE / variantStyle.fontSize,
      )}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
