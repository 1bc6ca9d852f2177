import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errors";
import { StateMessage } from "@/components/StateMessage";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t, i18n } = useTranslation();

  return (
    <StateMessage
      icon="alert-triangle"
      tone="danger"
      title={t("loadFailed")}
      message={getErrorMessage(error, i18n.language)}
      actionLabel={t("actions.retry")}
      actionIcon="refresh-cw"
      onAction={onRetry}
    />
  );
}
