import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { spacing, type Tone } from "@/constants/theme";
import { useScreenSize } from "@/hooks/useScreenSize";

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  actionLabel?: string;
  actionIcon?: IconName;
  /** Use `secondary` on a screen that has another primary action. */
  actionVariant?: "primary" | "secondary";
  onAction?: () => void;
}

/** Takes the place of content that is empty or unavailable, and offers the next step. */
export function StateMessage({
  icon,
  tone,
  title,
  message,
  actionLabel,
  actionIcon,
  actionVariant,
  onAction,
}: StateMessageProps) {
  const { isShort } = useScreenSize();

  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={isShort ? 56 : 88} />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {actionLabel !== undefined && onAction && (
        <ActionButton
          label={actionLabel}
          icon={actionIcon}
          variant={actionVariant}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.lg },
});
