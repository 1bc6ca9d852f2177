import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isDefinitiveRefusal } from "@/api/errors";
import { ActionButton } from "@/components/ActionButton";
import { Banner } from "@/components/Banner";
import { OfflineBanner } from "@/components/OfflineBanner";
import { spacing } from "@/constants/theme";
import { useRuntime } from "@/context/RuntimeContext";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormatter } from "@/hooks/useFormatter";
import { roundSocPct } from "@/lib/guidance/battery";
import {
  estimateArrivalSocPct,
  findReachableBackup,
  isBatteryLow,
  needsPlan,
} from "@/lib/guidance/estimates";
import { describeNewStops } from "@/lib/guidance/instructions";
import { findNextCharge, type Journey } from "@/lib/guidance/journey";
import {
  type GuidanceState,
  isBackupOffered,
  needsRoute,
} from "@/lib/guidance/state";

interface BackupOfferProps {
  state: GuidanceState;
  journey: Journey;
}

interface JourneyNoticesProps extends BackupOfferProps {
  onFindStation: () => void;
}

function BackupOffer({ state, journey }: BackupOfferProps) {
  const { t } = useTranslation("navigator");
  const { formatDistance, formatPercent } = useFormatter();
  const { guidance } = useRuntime();
  const backup = findReachableBackup(state);
  const message = backup
    ? t("backup.offer", {
        name: backup.station.name,
        distance: formatDistance(backup.directions.distanceKm),
        percent: formatPercent(roundSocPct(backup.arrivalSocPct)),
      })
    : t("backup.none");

  return (
    <>
      <Banner
        icon="clock"
        tone="warning"
        title={t("backup.title", { name: journey.leg.target.name })}
        message={message}
      />
      <View style={styles.actions}>
        <ActionButton
          label={t("backup.decline")}
          variant="secondary"
          size="compact"
          onPress={() => guidance.declineBackup()}
          style={styles.action}
        />
        {backup && (
          <ActionButton
            label={t("backup.accept")}
            size="compact"
            onPress={() => guidance.acceptBackup()}
            style={styles.action}
          />
        )}
        {!backup && journey.planning && (
          <ActionButton
            label={t("backup.findOther")}
            size="compact"
            onPress={() => guidance.skipTarget()}
            style={styles.action}
          />
        )}
      </View>
    </>
  );
}

/** The most urgent problem of the current leg, if there is one. */
export function JourneyNotices({
  state,
  journey,
  onFindStation,
}: JourneyNoticesProps) {
  const { t } = useTranslation(["navigator", "common"]);
  const { guidance } = useRuntime();
  const { formatPercent } = useFormatter();
  const { routeError, planError } = state;
  const routeErrorMessage = useErrorMessage(routeError);
  const planErrorMessage = useErrorMessage(planError);

  if (routeError && needsRoute(state)) {
    return (
      <Banner
        icon="alert-triangle"
        tone="danger"
        message={routeErrorMessage}
        actionLabel={t("common:actions.retry")}
        onAction={() => guidance.retryRoute()}
      />
    );
  }
  if (needsPlan(state) && !planError)
    return (
      <Banner icon="refresh-cw" tone="info" message={t("plan.updating")} />
    );
  const hasBackup = isBackupOffered(state) && findReachableBackup(state);
  if (isBatteryLow(state) && !hasBackup) {
    return (
      <Banner
        icon="battery"
        tone="danger"
        message={t("battery.low", {
          name: findNextCharge(journey).target.name,
        })}
        actionLabel={t("battery.findStation")}
        onAction={onFindStation}
      />
    );
  }
  if (isBackupOffered(state))
    return <BackupOffer state={state} journey={journey} />;
  if (needsPlan(state)) {
    return (
      <Banner
        icon="alert-triangle"
        title={t("plan.outdated")}
        message={
          isDefinitiveRefusal(planError) ? planErrorMessage : t("plan.retrying")
        }
      />
    );
  }
  if (state.hasNewStops) {
    return (
      <Banner
        icon="map"
        tone="info"
        message={describeNewStops(t, journey)}
        actionLabel={t("common:actions.close")}
        onAction={() => guidance.dismissNewStops()}
      />
    );
  }
  const arrivalSocPct = roundSocPct(estimateArrivalSocPct(state) ?? 100);
  const minSocPct = journey.planning?.request.minArrivalSocPct ?? 0;
  if (!state.visit && arrivalSocPct < minSocPct) {
    return (
      <Banner
        icon="battery"
        message={t("battery.belowMinimum", {
          percent: formatPercent(arrivalSocPct),
          minimum: formatPercent(minSocPct),
        })}
      />
    );
  }
  return <OfflineBanner message={t("offline")} />;
}

const styles = StyleSheet.create({
  // With large text, the primary action wraps to the top.
  actions: { flexDirection: "row", flexWrap: "wrap-reverse", gap: spacing.sm },
  action: { flexGrow: 1 },
});
