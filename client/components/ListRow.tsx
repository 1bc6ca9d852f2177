import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { PressableScale } from "@/components/PressableScale";
import { spacing, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useScreenSize } from "@/hooks/useScreenSize";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands beside the title, in place of the chevron, so that the subtitle has the full width. */
  badge?: ReactNode;
  /** Text at the trailing edge. */
  value?: string;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  /** When set, the row is a radio button with this state. */
  isSelected?: boolean;
  /** Gives the title the danger colour. */
  isDestructive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  onPress?: () => void;
}

function RowIndicator({ isSelected }: Pick<ListRowProps, "isSelected">) {
  const { colors } = useAppTheme();

  if (isSelected === undefined)
    return <Icon name="chevron-right" color={colors.textMuted} />;
  if (isSelected) return <Icon name="check-circle" color={colors.accent} />;
  return <Icon name="circle" color={colors.textMuted} />;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = "accent",
  badge,
  value,
  trailing,
  isSelected,
  isDestructive = false,
  disabled = false,
  accessibilityLabel,
  accessibilityHint,
  onPress,
}: ListRowProps) {
  const { isNarrow, hasLargeText } = useScreenSize();
  const isBadgeBelow = hasLargeText || (isNarrow && icon !== undefined);
  const rowStyle = [styles.row, hasLargeText && styles.wrappingRow];
  const hasIndicator =
    onPress !== undefined &&
    [badge, value, trailing].every((part) => part === undefined);
  const titleColor = isDestructive ? "danger" : "text";
  const content = (
    <>
      {icon && !hasLargeText && (
        <IconTile icon={icon} tone={disabled ? "neutral" : tone} />
      )}
      <View style={[styles.texts, hasLargeText && styles.wideTexts]}>
        <View style={isBadgeBelow ? styles.titleColumn : styles.titleRow}>
          <AppText
            variant="bodyStrong"
            color={disabled ? "textMuted" : titleColor}
            numberOfLines={hasLargeText ? undefined : 2}
            style={styles.title}
          >
            {title}
          </AppText>
          {badge}
        </View>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="bodyStrong" tabular>
          {value}
        </AppText>
      )}
      {trailing}
      {hasIndicator && <RowIndicator isSelected={isSelected} />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;

  return (
    <PressableScale
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 9,
  },
  wrappingRow: { flexWrap: "wrap", rowGap: spacing.xs },
  texts: { flex: 1 },
  wideTexts: { minWidth: "75%" },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  titleColumn: { alignItems: "flex-start", gap: spacing.xs },
  title: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
});
