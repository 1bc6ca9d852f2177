import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "@/api/errors";
import { ActionButton } from "@/components/ActionButton";
import { Banner } from "@/components/Banner";
import { spacing } from "@/constants/theme";
import { useRuntime } from "@/context/RuntimeContext";
import { useFormatter } from "@/hooks/useFormatter";
import { estimateSocPct } from "@/lib/guidance/journey";
import {
  type GuidanceState,
  isUnusable,
  type StopStatus,
} from "@/lib/guidance/state";

/** The planner's reserve at a backup station. */
const LOW_ARRIVAL_SOC_PCT = 3;

function BackupOffer({ station, backup }: StopStatus) {
  const { t } = useTranslation("navigator");
  const { formatDistance } = useFormatter();
  const { guidance } = useRuntime();
  const message = backup
    ? t("backup.offer", {
        name: backup.station.name,
        distance: formatDistance(backup.distanceKm),
      })
    : t("backup.none");

  return (
    <>
      <Banner
        icon="clock"
        tone="warning"
        title={t("backup.title", { name: station.name })}
        message={message}
      />
      {backup && (
        <View style={styles.actions}>
          <ActionButton
            label={t("backup.decline")}
            variant="secondary"
            size="compact"
            onPress={() => guidance.declineBackup()}
            style={styles.action}
          />
          <ActionButton
            label={t("backup.accept")}
            size="compact"
            onPress={() => guidance.acceptBackup()}
            style={styles.action}
          />
        </View>
      )}
    </>
  );
}

/** The most urgent problem of the current leg, if there is one. */
export function JourneyNotices({ state }: { state: GuidanceState }) {
  const { t } = useTranslation(["navigator", "common"]);
  const { guidance } = useRuntime();
  const { journey, track, progress, routeError, stopStatus } = state;
  const arrivalSocPct = journey && estimateSocPct(journey, 0);

  if (routeError && (!track || progress.status === "offRoute")) {
    return (
      <Banner
        icon="alert-triangle"
        tone="danger"
        message={getErrorMessage(routeError)}
        actionLabel={t("common:actions.retry")}
        onAction={() => guidance.retryRoute()}
      />
    );
  }
  if (
    journey &&
    arrivalSocPct !== null &&
    arrivalSocPct < LOW_ARRIVAL_SOC_PCT &&
    progress.status !== "arrived"
  ) {
    return (
      <Banner
        icon="battery"
        tone="danger"
        message={t("battery.low", { name: journey.leg.target.name })}
        actionLabel={t("battery.findStation")}
        onAction={() => guidance.setJourney(null)}
      />
    );
  }
  if (
    stopStatus &&
    isUnusable(stopStatus.station) &&
    !state.isBackupDeclined &&
    state.chargedSocPct === null
  )
    return <BackupOffer {...stopStatus} />;
  return null;
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
