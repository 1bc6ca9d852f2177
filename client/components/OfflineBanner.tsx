import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useIsOnline } from "@/hooks/useIsOnline";

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  message?: string;
}

/** Renders nothing while online. */
export function OfflineBanner({ message }: OfflineBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) return null;

  return (
    <Banner
      icon="wifi-off"
      title={t("offline.bannerTitle")}
      message={message ?? t("offline.bannerMessage")}
    />
  );
}
