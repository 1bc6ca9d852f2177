import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { radii, sizes, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** A selected `checkbox` shows a tick. Use `radio` for one choice out of several. */
  role?: "checkbox" | "radio" | "button";
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = "checkbox",
  disabled = false,
}: ChipProps) {
  const { colors } = useAppTheme();
  const idleColor = disabled ? "textMuted" : "text";
  const labelColor = isSelected ? "onAccent" : idleColor;
  const visibleIcon = isSelected && role === "checkbox" ? "check" : icon;

  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={disabled}
      haptic="light"
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {visibleIcon && (
          <Icon name={visibleIcon} size={15} color={colors[labelColor]} />
        )}
        <AppText variant="detailStrong" color={labelColor}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
  },
});
