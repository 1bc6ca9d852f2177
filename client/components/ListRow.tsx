import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { PressableScale } from "@/components/PressableScale";
import { spacing, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Text at the trailing edge. */
  value?: string;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  /** When set, the row is a radio button with this state. */
  isSelected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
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
  value,
  trailing,
  isSelected,
  disabled = false,
  accessibilityLabel,
  onPress,
}: ListRowProps) {
  const hasIndicator =
    onPress !== undefined && trailing === undefined && value === undefined;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={disabled ? "neutral" : tone} />}
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={disabled ? "textMuted" : "text"}
          numberOfLines={2}
        >
          {title}
        </AppText>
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

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <PressableScale
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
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
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
