import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StateMessage } from "@/components/StateMessage";
import { useAppTheme } from "@/context/ThemeContext";

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <StateMessage
        icon="alert-triangle"
        tone="danger"
        title={t("crash.title")}
        message={t("crash.message")}
        actionLabel={t("crash.action")}
        actionIcon="refresh-cw"
        onAction={resetErrorBoundary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
