import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { ErrorBanner } from "@/components/ErrorBanner";
import { Surface } from "@/components/Surface";
import { radii, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useScreenSize } from "@/hooks/useScreenSize";

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: "danger" | "primary";
  isLoading?: boolean;
  /** Why the confirmed action failed. */
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = "danger",
  isLoading = false,
  error = null,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { hasLargeText } = useScreenSize();
  const margin = hasLargeText ? spacing.lg : spacing.xl;
  const insets = useSafeAreaInsets();

  if (!visible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View
        style={[
          styles.backdrop,
          {
            backgroundColor: colors.scrim,
            paddingHorizontal: margin,
            paddingTop: insets.top + spacing.lg,
            paddingBottom: insets.bottom + spacing.lg,
          },
        ]}
      >
        <Surface
          testID="confirm-dialog"
          style={[styles.dialog, { padding: margin }]}
        >
          <ScrollView
            style={styles.texts}
            contentContainerStyle={styles.textsContent}
          >
            <AppText
              role="heading"
              variant={hasLargeText ? "subheading" : "heading"}
              align="center"
            >
              {title}
            </AppText>
            <AppText
              variant={hasLargeText ? "detail" : "body"}
              color="textMuted"
              align="center"
              style={styles.message}
            >
              {message}
            </AppText>
          </ScrollView>
          <ErrorBanner error={error} />
          <ActionButton
            label={confirmLabel}
            variant={variant}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <ActionButton
            label={cancelLabel ?? t("actions.cancel")}
            variant="secondary"
            onPress={onCancel}
          />
        </Surface>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
  },
  dialog: {
    width: "100%",
    maxWidth: 380,
    maxHeight: "100%",
    gap: spacing.sm,
    borderRadius: radii.sheet,
  },
  texts: { flexGrow: 0 },
  textsContent: { gap: spacing.sm },
  message: { marginBottom: spacing.md },
});
