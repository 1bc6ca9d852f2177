import { useTranslation } from "react-i18next";

import type { RouteRequest, TripPlan, TripStop } from "@/api/generated";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { AvailabilityBadge } from "@/components/station/AvailabilityBadge";
import { useFormatter } from "@/hooks/useFormatter";
import { useScreenSize } from "@/hooks/useScreenSize";
import { listVisits } from "@/lib/tripPlan";
import { joinDetails } from "@/lib/joinDetails";

import { useTripText } from "./useTripText";

const MAX_NEARBY_COUNT = 2;

interface PlanItineraryProps {
  request: RouteRequest;
  plan: TripPlan;
  isOutdated: boolean;
  onStopPress: (stopIndex: number) => void;
}

export function PlanItinerary({
  request,
  plan,
  isOutdated,
  onStopPress,
}: PlanItineraryProps) {
  const { t } = useTranslation("trip");
  const { formatDateTime, formatDuration, formatPercent, formatTime } =
    useFormatter();
  const { describeCharge, describeCost, describeNearby, getPlaceName } =
    useTripText();
  const { isNarrow } = useScreenSize();

  function describeArrival({
    arrivalAt,
    arrivalSocPct,
  }: Pick<TripPlan, "arrivalAt" | "arrivalSocPct">): string {
    const isSameDay =
      new Date(arrivalAt).toDateString() ===
      new Date(plan.departureAt).toDateString();
    return t("plan.arrival", {
      time: isSameDay ? formatTime(arrivalAt) : formatDateTime(arrivalAt),
      percent: formatPercent(arrivalSocPct),
    });
  }

  function describeStop(stop: TripStop): string {
    return joinDetails([
      describeCharge(stop),
      formatDuration(stop.chargeMin),
      describeCost(stop),
      describeNearby(stop.nearby.slice(0, MAX_NEARBY_COUNT)),
      !stop.isPlugConfirmed && t("stop.plugNotConfirmed"),
    ]);
  }

  return (
    <RowGroup>
      {listVisits(plan, request.waypoints).map((visit) =>
        visit.kind === "stop" ? (
          <ListRow
            key={visit.legIndex}
            icon={isNarrow ? undefined : "zap"}
            tone={isOutdated ? "neutral" : "accent"}
            title={t("plan.stopTitle", {
              number: visit.stopIndex + 1,
              name: visit.stop.station.name,
            })}
            subtitle={describeStop(visit.stop)}
            badge={
              <AvailabilityBadge
                station={visit.stop.station}
                isOutdated={isOutdated}
              />
            }
            onPress={() => onStopPress(visit.stopIndex)}
          />
        ) : (
          <ListRow
            key={visit.legIndex}
            icon={isNarrow ? undefined : "map-pin"}
            tone="neutral"
            title={getPlaceName(visit.place)}
            subtitle={describeArrival(visit.arrival)}
          />
        ),
      )}
      <ListRow
        icon={isNarrow ? undefined : "flag"}
        tone="info"
        title={getPlaceName(request.destination)}
        subtitle={describeArrival(plan)}
      />
    </RowGroup>
  );
}
