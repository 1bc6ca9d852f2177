import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errors";
import { Banner } from "@/components/Banner";

interface ErrorBannerProps {
  error: Error | null;
  onRetry?: () => void;
}

/** Says why an action failed. Renders nothing while `error` is null. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps) {
  const { t, i18n } = useTranslation();

  if (!error) return null;

  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      message={getErrorMessage(error, i18n.language)}
      actionLabel={t("actions.retry")}
      onAction={onRetry}
    />
  );
}
