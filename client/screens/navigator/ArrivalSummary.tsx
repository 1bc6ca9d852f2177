import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { roundSocPct } from "@/lib/guidance/battery";
import { estimateArrivalSocPct } from "@/lib/guidance/estimates";
import {
  getDestination,
  getJourneyRemainder,
  type Journey,
  listStops,
} from "@/lib/guidance/journey";
import type { GuidanceState } from "@/lib/guidance/state";
import { getRemainder } from "@/lib/guidance/track";

import { EndTripDialog } from "./EndTripDialog";
import { JourneySheet } from "./JourneySheet";
import { useEditableBattery } from "./useEditableBattery";

interface ArrivalSummaryProps {
  state: GuidanceState;
  journey: Journey;
  onEnd: () => void;
}

export function ArrivalSummary({ state, journey, onEnd }: ArrivalSummaryProps) {
  const { t } = useTranslation("navigator");
  const { formatDistance, formatDuration, formatPercent, formatTime } =
    useFormatter();
  const now = useNow(10_000);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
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
    <View>
      <View style={styles.summary}>
        {remainder ? (
          <AppText variant="heading" tabular style={styles.time}>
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
          onPress={journey.planning ? () => setIsDialogOpen(true) : onEnd}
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
      <EndTripDialog
        visible={isDialogOpen}
        journey={journey}
        action="end"
        onConfirm={onEnd}
        onCancel={() => setIsDialogOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  time: { flexGrow: 1 },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
