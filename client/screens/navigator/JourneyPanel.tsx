import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { TripStop } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { AvailabilityBadge } from "@/components/station/AvailabilityBadge";
import { STATUS_APPEARANCE } from "@/components/station/statusAppearance";
import { spacing } from "@/constants/theme";
import { useRuntime } from "@/context/RuntimeContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useActiveSession } from "@/hooks/useSessions";
import { roundSocPct } from "@/lib/guidance/battery";
import { estimateArrivalSocPct, getBattery } from "@/lib/guidance/estimates";
import type { Journey } from "@/lib/guidance/journey";
import {
  type GuidanceState,
  hasCharged,
  hasEnoughCharge,
  isAtDestination,
  isBackupOffered,
} from "@/lib/guidance/state";
import { getRemainder } from "@/lib/guidance/track";
import { joinDetails } from "@/lib/joinDetails";
import { preventWrapping } from "@/lib/preventWrapping";

import { EndTripDialog } from "./EndTripDialog";
import { JourneyNotices } from "./JourneyNotices";

/** On a narrower screen, the stop's texts need the room of its icon. */
const MIN_WIDTH_FOR_ICON = 360;
/** The planned charge time is shown while the start level is this close to the planned one. */
const MAX_START_SOC_DEVIATION_PCT = 5;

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
  const station = stopStatus?.station ?? stop.station;
  const isOutdated = !visit && (!isOnline || isStopStatusOutdated);
  // The driver's own charge makes the stop occupied.
  const { icon, tone } =
    STATUS_APPEARANCE[hasCharged(state) ? "available" : station.status];
  const distance =
    track &&
    !visit &&
    preventWrapping(formatDistance(getRemainder(track, progress).distanceKm));
  const startSocPct =
    (visit ? getBattery(state)?.socPct : estimateArrivalSocPct(state)) ??
    stop.arrivalSocPct;
  const isChargeTimeValid =
    !hasCharged(state) &&
    Math.abs(startSocPct - stop.arrivalSocPct) <= MAX_START_SOC_DEVIATION_PCT;
  const charge = t("stop.charge", {
    from: formatNumber(roundSocPct(startSocPct)),
    to: formatPercent(Math.ceil(stop.chargeToPct)),
  });

  return (
    <RowGroup>
      <ListRow
        icon={width >= MIN_WIDTH_FOR_ICON ? icon : undefined}
        tone={isOutdated ? "neutral" : tone}
        title={
          distance ? `${stop.station.name} · ${distance}` : stop.station.name
        }
        subtitle={joinDetails([
          !hasEnoughCharge(state) && charge,
          isChargeTimeValid && formatDuration(stop.chargeMin),
        ])}
        // The status is no longer refreshed at the stop.
        trailing={
          visit ? undefined : (
            <AvailabilityBadge station={station} isOutdated={isOutdated} />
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

function DestinationRow({ state, journey }: Omit<JourneyPanelProps, "onEnd">) {
  const { t } = useTranslation("navigator");
  const { formatPercent } = useFormatter();
  const { finalSocPct } = state;

  return (
    <RowGroup>
      <ListRow
        icon="map-pin"
        tone="info"
        title={journey.leg.target.name}
        subtitle={
          finalSocPct !== null
            ? t("battery.estimate", {
                percent: formatPercent(roundSocPct(finalSocPct)),
              })
            : undefined
        }
      />
    </RowGroup>
  );
}

export function JourneyPanel({ state, journey, onEnd }: JourneyPanelProps) {
  const { t } = useTranslation("common");
  const { guidance } = useRuntime();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { stop } = journey.leg;

  if (isAtDestination(state))
    return (
      <>
        <DestinationRow state={state} journey={journey} />
        <ActionButton label={t("actions.done")} icon="check" onPress={onEnd} />
      </>
    );

  return (
    <>
      <JourneyNotices
        state={state}
        journey={journey}
        onFindStation={() => setIsDialogOpen(true)}
      />
      {stop && !isBackupOffered(state) && <StopRow state={state} stop={stop} />}
      {stop && state.visit && <StopActions state={state} stop={stop} />}
      <EndTripDialog
        visible={isDialogOpen}
        journey={journey}
        action="findStation"
        onConfirm={() => guidance.setJourney(null)}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
