import { LinearGradient } from "expo-linear-gradient";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import {
  type ColorName,
  createTint,
  type Palette,
  radii,
  sizes,
  spacing,
} from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useScreenSize } from "@/hooks/useScreenSize";

type ButtonVariant = "primary" | "secondary" | "danger" | "ghost" | "onHero";

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "onAccent",
  secondary: "text",
  danger: "danger",
  ghost: "textMuted",
  onHero: "onHero",
};

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: "regular" | "compact";
  isLoading?: boolean;
  disabled?: boolean;
  /** Disables the button and is shown above it. */
  disabledReason?: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getBackgroundColor(
  colors: Palette,
  variant: ButtonVariant,
  isDisabled: boolean,
): string {
  if (variant === "ghost") return "transparent";
  if (variant === "onHero") return createTint(colors.onHero);
  return variant === "danger" && !isDisabled
    ? createTint(colors.danger)
    : colors.surfaceRaised;
}

export function ActionButton({
  label,
  onPress,
  icon,
  variant = "primary",
  size = "regular",
  isLoading = false,
  disabled = false,
  disabledReason,
  accessibilityLabel,
  style,
}: ActionButtonProps) {
  const { colors } = useAppTheme();
  const { hasLargeText } = useScreenSize();
  const isDisabled = disabled || disabledReason !== undefined;
  const mutedColor = variant === "onHero" ? "onHeroMuted" : "textMuted";
  const labelColor = isDisabled ? mutedColor : LABEL_COLORS[variant];
  const isCompact = size === "compact";

  return (
    <View style={[styles.container, style]}>
      {disabledReason !== undefined && (
        <AppText variant="detail" color="textMuted" align="center">
          {disabledReason}
        </AppText>
      )}
      <PressableScale
        aria-label={accessibilityLabel ?? label}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        haptic={variant === "primary" ? "medium" : undefined}
        onPress={() => onPress()}
        style={[
          styles.button,
          isCompact && styles.compact,
          { backgroundColor: getBackgroundColor(colors, variant, isDisabled) },
          variant === "secondary" && [
            styles.outlined,
            { borderColor: colors.border },
          ],
        ]}
      >
        {variant === "primary" && !isDisabled && (
          <LinearGradient
            colors={[colors.accent, colors.info]}
            start={{ x: 0, y: 0.5 }}
            end={{ x: 1, y: 0.5 }}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isLoading ? (
          <ActivityIndicator
            aria-hidden
            size="small"
            color={colors[labelColor]}
          />
        ) : (
          icon &&
          !hasLargeText && (
            <Icon
              name={icon}
              size={isCompact ? 16 : 18}
              color={colors[labelColor]}
            />
          )
        )}
        <AppText
          variant={isCompact ? "detailStrong" : "bodyStrong"}
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    overflow: "hidden",
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  outlined: { borderWidth: StyleSheet.hairlineWidth },
  label: { flexShrink: 1 },
});
