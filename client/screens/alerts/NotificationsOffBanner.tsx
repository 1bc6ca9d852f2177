import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useOpenSettings } from "@/hooks/useOpenSettings";
import { usePermission } from "@/hooks/usePermission";

/** Renders nothing unless the notification permission is denied. */
export function NotificationsOffBanner() {
  const { t } = useTranslation(["alerts", "map"]);
  const openSettings = useOpenSettings();

  if (usePermission("notifications").state !== "denied") return null;

  return (
    <Banner
      icon="bell-off"
      title={t("notificationsOff")}
      message={t("notificationsOffMessage")}
      actionLabel={t("map:banners.settings")}
      onAction={openSettings}
    />
  );
}
