import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

import {
  type ColorName,
  type TextVariant,
  textVariants,
} from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

const LARGE_FONT_SIZE = 24;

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
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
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
