import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { OfflineBanner } from "@/components/OfflineBanner";
import { useIsOnline } from "@/hooks/useIsOnline";

interface OutdatedBannerProps {
  /** False when no station has loaded, so that no status can be outdated. */
  hasStations?: boolean;
  onRetry: () => void;
}

/** Says why the stations on screen have no live status: no connection, or no answer. */
export function OutdatedBanner({
  hasStations = true,
  onRetry,
}: OutdatedBannerProps) {
  const { t } = useTranslation(["map", "common"]);
  const isOnline = useIsOnline();

  if (!isOnline)
    return (
      <OfflineBanner
        message={t(hasStations ? "banners.outdated" : "common:offline.message")}
      />
    );

  return (
    <Banner
      icon="cloud-off"
      title={t("banners.unreachable")}
      message={hasStations ? t("banners.outdated") : undefined}
      actionLabel={t("banners.retry")}
      onAction={onRetry}
    />
  );
}
