import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { OfflineBanner } from "@/components/OfflineBanner";
import { useIsOnline } from "@/hooks/useIsOnline";

interface OutdatedBannerProps {
  onRetry: () => void;
}

/** Says why the stations on screen have no live status: no connection, or no answer. */
export function OutdatedBanner({ onRetry }: OutdatedBannerProps) {
  const { t } = useTranslation("map");
  const isOnline = useIsOnline();

  if (!isOnline) return <OfflineBanner message={t("banners.outdated")} />;

  return (
    <Banner
      icon="cloud-off"
      title={t("banners.unreachable")}
      message={t("banners.outdated")}
      actionLabel={t("banners.retry")}
      onAction={onRetry}
    />
  );
}
