import { getErrorMessage } from "@/api/errors";
import { Banner } from "@/components/Banner";

interface ErrorBannerProps {
  error: Error | null;
}

/** Says why an action failed. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: ErrorBannerProps) {
  if (!error) return null;

  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      message={getErrorMessage(error)}
    />
  );
}
