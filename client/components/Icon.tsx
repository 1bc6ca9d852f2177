import Feather from "@expo/vector-icons/Feather";

import { useAppTheme } from "@/context/ThemeContext";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour value. Defaults to the theme's text colour. */
  color?: string;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 20, color }: IconProps) {
  const { colors } = useAppTheme();

  return (
    <Feather aria-hidden name={name} size={size} color={color ?? colors.text} />
  );
}
