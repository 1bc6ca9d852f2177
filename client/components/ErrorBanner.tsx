import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useErrorMessage } from "@/hooks/useErrorMessage";

interface ErrorBannerProps {
  error: Error | null;
  onRetry?: () => void;
}

/** Says why an action failed. Renders nothing while `error` is null. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps) {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage(error);

  if (!error) return null;

  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      message={errorMessage}
      actionLabel={t("actions.retry")}
      onAction={onRetry}
    />
  );
}
