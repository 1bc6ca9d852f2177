import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { usePlatform } from "@/context/RuntimeContext";
import { usePermission } from "@/hooks/usePermission";
import { reportError } from "@/lib/reportError";

/** Renders nothing unless the notification permission is denied. */
export function NotificationsOffBanner() {
  const { t } = useTranslation(["alerts", "map"]);
  const { links } = usePlatform();

  if (usePermission("notifications").state !== "denied") return null;

  return (
    <Banner
      icon="bell-off"
      title={t("notificationsOff")}
      message={t("notificationsOffMessage")}
      actionLabel={t("map:banners.settings")}
      onAction={() => links.openSettings().catch(reportError)}
    />
  );
}
