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

  return (
    <Surface style={styles.banner}>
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
        <View style={styles.action}>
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
  action: { maxWidth: "36%" },
  texts: { flex: 1, paddingVertical: spacing.md },
});
