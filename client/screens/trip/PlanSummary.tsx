import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import type {
  ObjectiveSummary,
  RouteRequest,
  TripObjective,
  TripPlan,
} from "@/api/generated";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Chip } from "@/components/Chip";
import { spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsOnline } from "@/hooks/useIsOnline";
import { joinDetails } from "@/lib/joinDetails";

import { useTripText } from "./useTripText";

interface PlanSummaryProps {
  request: RouteRequest;
  plan: TripPlan;
  onObjectiveChange: (objective: TripObjective) => void;
}

/** The totals of a plan, and the choice between the objectives. */
export function PlanSummary({
  request,
  plan,
  onObjectiveChange,
}: PlanSummaryProps) {
  const { t } = useTranslation("trip");
  const { formatDistance, formatDuration, formatMoney } = useFormatter();
  const { describeCost, getPlaceName } = useTripText();
  const isOnline = useIsOnline();
  const hasStops = plan.stops.length > 0;
  const selectedObjective = request.chosenStops
    ? undefined
    : (request.objective ?? "fastest");

  function getChipLabel({
    objective,
    durationMin,
    costEur,
    stopCount,
  }: ObjectiveSummary): string {
    const figures = {
      fastest: formatDuration(durationMin),
      cheapest: costEur !== null && formatMoney(costEur),
      fewest_stops: stopCount !== plan.stops.length && String(stopCount),
    };
    return joinDetails([
      t(`plan.objectives.${objective}`),
      objective !== selectedObjective && figures[objective],
    ]);
  }

  return (
    <View>
      <AppText role="heading" variant="heading">
        {t("plan.headline", {
          duration: formatDuration(plan.durationMin),
          destination: getPlaceName(request.destination),
        })}
      </AppText>
      <AppText variant="detail" color="textMuted">
        {joinDetails([
          formatDistance(plan.distanceKm),
          t("stopCount", { count: plan.stops.length }),
          hasStops &&
            t("plan.charging", { duration: formatDuration(plan.chargeMin) }),
          hasStops && describeCost(plan),
          plan.legs.some((leg) => leg.hasToll) && t("plan.hasToll"),
          plan.legs.some((leg) => leg.ferryDistanceKm > 0) &&
            t("plan.hasFerry"),
        ])}
      </AppText>
      {hasStops && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.chips}
        >
          {!selectedObjective && (
            <Badge label={t("plan.chosenStops")} icon="check" />
          )}
          {plan.objectives.map((summary) => (
            <Chip
              key={summary.objective}
              role="radio"
              label={getChipLabel(summary)}
              isSelected={summary.objective === selectedObjective}
              disabled={!isOnline}
              onPress={() => onObjectiveChange(summary.objective)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: {
    marginHorizontal: -spacing.lg,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
  chips: {
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
