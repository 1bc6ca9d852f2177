import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { AlertSettings } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { GuestState } from "@/components/GuestState";
import { ListRow } from "@/components/ListRow";
import { OfflineBanner } from "@/components/OfflineBanner";
import { QueryContent } from "@/components/QueryContent";
import { RowGroup } from "@/components/RowGroup";
import { ScreenLayout } from "@/components/ScreenLayout";
import { Skeleton } from "@/components/Skeleton";
import { SkeletonRows } from "@/components/SkeletonRows";
import { StateMessage } from "@/components/StateMessage";
import { ConnectorChips } from "@/components/station/ConnectorChips";
import { SwitchRow } from "@/components/SwitchRow";
import { radii, spacing } from "@/constants/theme";
import { useAuth } from "@/context/AuthContext";
import { usePlatform } from "@/context/RuntimeContext";
import {
  useAlertSettings,
  useUpdateAlertSettings,
} from "@/hooks/useAlertSettings";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOpenSettings } from "@/hooks/useOpenSettings";
import { usePermission } from "@/hooks/usePermission";
import { reportError } from "@/lib/reportError";
import { NotificationsOffBanner } from "@/screens/alerts/NotificationsOffBanner";
import { RadiusCard } from "@/screens/alerts/RadiusCard";
import { useEnableNotifications } from "@/screens/alerts/useEnableNotifications";

function BackgroundLocationRow() {
  const { t } = useTranslation("alerts");
  const { links } = usePlatform();
  const permission = usePermission("backgroundLocation");
  const isGranted = permission.state === "granted";

  // After an earlier refusal the system may show no prompt, which leaves only its settings.
  async function requestPermission() {
    const wasDenied = permission.state === "denied";
    if ((await permission.request()) !== "granted" && wasDenied)
      await links.openSettings();
  }

  return (
    <>
      <ListRow
        icon="navigation"
        tone="info"
        title={t("background.title")}
        subtitle={t(isGranted ? "background.on" : "background.off")}
        trailing={isGranted && <Badge label={t("background.allowed")} />}
      />
      {!isGranted && (
        <ActionButton
          label={t("background.allow")}
          variant="secondary"
          size="compact"
          onPress={() => requestPermission().catch(reportError)}
          style={styles.allowButton}
        />
      )}
    </>
  );
}

function AlertSettingsForm({
  storedSettings,
}: {
  storedSettings: AlertSettings;
}) {
  const { t } = useTranslation(["alerts", "common"]);
  const openSettings = useOpenSettings();
  const isOnline = useIsOnline();
  const location = usePermission("location");
  const enableNotifications = useEnableNotifications();
  const { pendingSettings, saveSettings } = useUpdateAlertSettings();
  const settings = pendingSettings ?? storedSettings;
  // The driver can change the other settings while `setEnabled` registers the device.
  const latestSettings = useRef(settings);
  useEffect(() => {
    latestSettings.current = settings;
  });

  async function setEnabled(enabled: boolean) {
    const canSave =
      !enabled ||
      ((await location.request()) === "granted" &&
        (await enableNotifications()));
    if (canSave) saveSettings({ ...latestSettings.current, enabled });
  }

  if (location.state === "denied") {
    return (
      <StateMessage
        icon="map-pin"
        tone="info"
        title={t("locationOffTitle")}
        message={t("locationOffMessage")}
        actionLabel={t("common:actions.openSettings")}
        actionIcon="settings"
        onAction={openSettings}
      />
    );
  }

  return (
    <>
      <OfflineBanner message={t("offline")} />
      <NotificationsOffBanner />
      <RowGroup>
        <SwitchRow
          icon="bell"
          title={t("enable")}
          subtitle={t("enableHint")}
          value={settings.enabled}
          disabled={!isOnline}
          onValueChange={(enabled) => setEnabled(enabled).catch(reportError)}
        />
        {settings.enabled && <BackgroundLocationRow />}
      </RowGroup>
      <RadiusCard
        radiusKm={settings.radiusKm}
        disabled={!isOnline}
        onChange={(radiusKm) => saveSettings({ ...settings, radiusKm })}
      />
      <ConnectorChips
        value={settings.connectorTypes}
        disabled={!isOnline}
        onChange={(connectorTypes) =>
          saveSettings({ ...settings, connectorTypes })
        }
      />
      <AppText variant="detail" color="textMuted" style={styles.note}>
        {t("limits")}
      </AppText>
    </>
  );
}

function AlertsSkeleton() {
  return (
    <>
      <SkeletonRows rowCount={1} />
      <Skeleton height={168} radius={radii.card} />
      <Skeleton width="80%" height={36} radius={radii.full} />
    </>
  );
}

export default function AlertsScreen() {
  const { t } = useTranslation("alerts");
  const { isSignedIn } = useAuth();
  const query = useAlertSettings();

  return (
    <ScreenLayout>
      {isSignedIn ? (
        <QueryContent query={query} skeleton={<AlertsSkeleton />}>
          {(settings) => <AlertSettingsForm storedSettings={settings} />}
        </QueryContent>
      ) : (
        <GuestState
          icon="bell"
          title={t("guestTitle")}
          message={t("guestMessage")}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  allowButton: { paddingBottom: spacing.lg },
  note: { paddingHorizontal: spacing.xs },
});
