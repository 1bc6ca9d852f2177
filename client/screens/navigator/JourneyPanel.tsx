import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { TripStop } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { AvailabilityBadge } from "@/components/station/AvailabilityBadge";
import { spacing } from "@/constants/theme";
import { useRuntime } from "@/context/RuntimeContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import { useActiveSession } from "@/hooks/useSessions";
import { roundSocPct } from "@/lib/guidance/battery";
import { estimateArrivalSocPct, getBattery } from "@/lib/guidance/estimates";
import {
  getDestination,
  getJourneyRemainder,
  type Journey,
  listStops,
} from "@/lib/guidance/journey";
import {
  type GuidanceState,
  hasCharged,
  hasEnoughCharge,
  isAtDestination,
  isBackupOffered,
} from "@/lib/guidance/state";
import { getRemainder } from "@/lib/guidance/track";
import { joinDetails } from "@/lib/joinDetails";

import { JourneyNotices } from "./JourneyNotices";
import { JourneySheet } from "./JourneySheet";
import { useEditableBattery } from "./useEditableBattery";

/** On a narrower screen, the stop's texts need the room of its icon. */
const MIN_WIDTH_FOR_ICON = 360;

interface JourneyPanelProps {
  state: GuidanceState;
  journey: Journey;
  onEnd: () => void;
}

interface StopProps {
  state: GuidanceState;
  stop: TripStop;
}

function StopRow({ state, stop }: StopProps) {
  const { t } = useTranslation("navigator");
  const { formatDistance, formatDuration, formatNumber, formatPercent } =
    useFormatter();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { width } = useWindowDimensions();
  const { track, progress, stopStatus, isStopStatusOutdated, visit } = state;
  const distance =
    track && !visit && formatDistance(getRemainder(track, progress).distanceKm);
  const startSocPct = visit
    ? getBattery(state)?.socPct
    : estimateArrivalSocPct(state);
  const charge = t("stop.charge", {
    from: formatNumber(roundSocPct(startSocPct ?? stop.arrivalSocPct)),
    to: formatPercent(Math.ceil(stop.chargeToPct)),
  });

  return (
    <RowGroup>
      <ListRow
        icon={width >= MIN_WIDTH_FOR_ICON ? "zap" : undefined}
        title={
          distance ? `${stop.station.name} · ${distance}` : stop.station.name
        }
        subtitle={joinDetails([
          !hasEnoughCharge(state) && charge,
          !hasCharged(state) && formatDuration(stop.chargeMin),
        ])}
        // The status is no longer refreshed at the stop.
        trailing={
          visit ? undefined : (
            <AvailabilityBadge
              station={stopStatus?.station ?? stop.station}
              isOutdated={!isOnline || isStopStatusOutdated}
            />
          )
        }
        onPress={() =>
          navigation.navigate("Station", { stationId: stop.stationId })
        }
      />
    </RowGroup>
  );
}

function StopActions({ state, stop }: StopProps) {
  const { t } = useTranslation("navigator");
  const { guidance } = useRuntime();
  const navigation = useNavigation();
  const session = useActiveSession();
  const isReadyToLeave = hasCharged(state) && !session;

  function openCharge() {
    if (session)
      navigation.navigate("ActiveCharging", { sessionId: session.id });
    else navigation.navigate("Station", { stationId: stop.stationId });
  }

  return (
    <View style={styles.actions}>
      {!isReadyToLeave && (
        <ActionButton
          label={t(session ? "stop.viewCharge" : "stop.startCharge")}
          icon="zap"
          size="compact"
          onPress={openCharge}
          style={styles.action}
        />
      )}
      <ActionButton
        label={t("stop.resume")}
        icon="navigation"
        size="compact"
        variant={isReadyToLeave ? "primary" : "secondary"}
        onPress={() => guidance.startNextLeg()}
        style={styles.action}
      />
    </View>
  );
}

function ArrivalSummary({ state, journey, onEnd }: JourneyPanelProps) {
  const { t } = useTranslation("navigator");
  const { formatDistance, formatDuration, formatPercent, formatTime } =
    useFormatter();
  const now = useNow(10_000);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { track, progress } = state;
  const remainder =
    track &&
    getJourneyRemainder(
      journey,
      getRemainder(track, progress),
      state.visit?.chargedSocPct ?? null,
    );
  const battery = useEditableBattery(state);
  const percent =
    battery && state.battery && formatPercent(roundSocPct(battery.socPct));
  const arrivalSocPct =
    listStops(journey).length === 0 ? estimateArrivalSocPct(state) : null;
  const { name } = getDestination(journey);

  return (
    <View style={styles.arrival}>
      <View style={styles.summary}>
        {remainder ? (
          <AppText variant="heading" tabular style={styles.action}>
            {formatTime(now + remainder.durationMin * 60_000)}
          </AppText>
        ) : (
          <AppText variant="bodyStrong" style={styles.fill}>
            {name}
          </AppText>
        )}
        {battery && (
          <ActionButton
            label={percent ?? t("battery.label")}
            accessibilityLabel={
              percent ? t("battery.correct", { percent }) : t("battery.enter")
            }
            icon="battery"
            variant="secondary"
            size="compact"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <ActionButton
          label={t("end")}
          variant="danger"
          size="compact"
          onPress={onEnd}
        />
      </View>
      {remainder && (
        <AppText variant="detail" color="textMuted" tabular>
          {t("remaining", {
            duration: formatDuration(remainder.durationMin),
            distance: formatDistance(remainder.distanceKm),
            name,
          })}
        </AppText>
      )}
      {arrivalSocPct !== null && (
        <AppText variant="detail" color="textMuted" tabular>
          {t("battery.arrival", {
            percent: formatPercent(roundSocPct(arrivalSocPct)),
          })}
        </AppText>
      )}
      {isSheetOpen && battery && (
        <JourneySheet
          journey={journey}
          battery={battery}
          hasEstimate={state.battery !== null}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

export function JourneyPanel(props: JourneyPanelProps) {
  const { t } = useTranslation("common");
  const { state, journey, onEnd } = props;
  const { stop } = journey.leg;

  if (isAtDestination(state))
    return (
      <ActionButton label={t("actions.done")} icon="check" onPress={onEnd} />
    );

  return (
    <>
      <JourneyNotices state={state} journey={journey} />
      {stop && !isBackupOffered(state) && <StopRow state={state} stop={stop} />}
      {stop && state.visit && <StopActions state={state} stop={stop} />}
      <ArrivalSummary {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
  fill: { flex: 1 },
  arrival: { gap: spacing.xs },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
});
