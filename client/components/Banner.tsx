import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Surface } from "@/components/Surface";
import { TextLink } from "@/components/TextLink";
import {
  getToneColor,
  radii,
  sizes,
  spacing,
  type Tone,
} from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useScreenSize } from "@/hooks/useScreenSize";

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message?: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function Banner({
  icon,
  tone = "warning",
  title,
  message,
  actionLabel,
  onAction,
}: BannerProps) {
  const { colors } = useAppTheme();
  const { isNarrow, hasLargeText } = useScreenSize();
  const isActionBelow = hasLargeText || (isNarrow && message !== undefined);

  return (
    <Surface style={[styles.banner, isActionBelow && styles.wrappingBanner]}>
      <Icon name={icon} color={getToneColor(colors, tone)} />
      <View accessible role="alert" style={styles.texts}>
        <AppText variant="detail" color={title ? "textMuted" : "text"}>
          {title !== undefined && (
            <AppText variant="detailStrong">{title}</AppText>
          )}
          {title !== undefined && message !== undefined && " "}
          {message}
        </AppText>
      </View>
      {actionLabel !== undefined && onAction && (
        <View style={isActionBelow ? styles.actionBelow : styles.action}>
          <TextLink label={actionLabel} onPress={onAction} />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 0,
    borderRadius: radii.input,
  },
  wrappingBanner: { flexWrap: "wrap", rowGap: 0 },
  action: { maxWidth: "36%" },
  actionBelow: {
    width: "100%",
    marginTop: -spacing.sm,
    paddingBottom: spacing.xs,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
});
