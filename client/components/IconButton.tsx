import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { radii, sizes } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  variant?: "surface" | "plain";
  /** Fills the button with the accent colour. */
  isActive?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  isActive = false,
  disabled = false,
  style,
}: IconButtonProps) {
  const { colors } = useAppTheme();
  const idleColor = disabled ? colors.textMuted : colors.text;

  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      haptic="light"
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === "surface" && [
          styles.surface,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ],
        isActive && {
          backgroundColor: colors.accent,
          borderColor: colors.accent,
        },
        style,
      ]}
    >
      <Icon
        name={icon}
        size={variant === "plain" ? 24 : 20}
        color={isActive ? colors.onAccent : idleColor}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  surface: { width: 48, height: 48, borderWidth: 1 },
});
