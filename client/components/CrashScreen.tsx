import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { StateMessage } from "@/components/StateMessage";
import { useAppTheme } from "@/context/ThemeContext";

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <StateMessage
        icon="alert-triangle"
        tone="danger"
        title={t("crash.title")}
        message={t("crash.message")}
        actionLabel={t("crash.action")}
        actionIcon="refresh-cw"
        onAction={resetErrorBoundary}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
