import { useTranslation } from "react-i18next";

import { StateMessage } from "@/components/StateMessage";
import { useErrorMessage } from "@/hooks/useErrorMessage";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage(error);

  return (
    <StateMessage
      icon="alert-triangle"
      tone="danger"
      title={t("loadFailed")}
      message={errorMessage}
      actionLabel={t("actions.retry")}
      actionIcon="refresh-cw"
      onAction={onRetry}
    />
  );
}
