import { useTranslation } from "react-i18next";

import type {
  RouteRequest,
  StopKind,
  TripPlace,
  TripStop,
} from "@/api/generated";
import { useFormatter } from "@/hooks/useFormatter";
import type { PlannedTrip } from "@/hooks/useTripPlan";
import type { Itinerary } from "@/lib/externalNavigators";
import { listVisits } from "@/lib/tripPlan";

/** The wording that the Trip screens share. */
export function useTripText() {
  const { t } = useTranslation("trip");
  const { formatMoney, formatNumber, formatPercent } = useFormatter();

  function getPlaceName(place: TripPlace): string {
    return place.name ?? t("unnamedPlace");
  }

  function getOriginName(place: TripPlace): string {
    return place.name ?? t("yourLocation");
  }

  /** Returns the plan's stops, waypoints and destination, each with a name. */
  function createItinerary({ request, plan }: PlannedTrip): Itinerary {
    const addName = (place: TripPlace) => ({
      ...place,
      name: getPlaceName(place),
    });
    return {
      stops: listVisits(plan, request.waypoints).map((visit) =>
        visit.kind === "stop" ? visit.stop.station : addName(visit.place),
      ),
      destination: addName(request.destination),
    };
  }

  return {
    createItinerary,
    getPlaceName,
    getOriginName,
    getRouteName: ({ origin, destination }: RouteRequest): string =>
      t("routeName", {
        origin: getOriginName(origin),
        destination: getPlaceName(destination),
      }),
    /** Undefined when the cost is unknown. */
    describeCost: ({
      costEur,
      isCostEstimated,
    }: Pick<TripStop, "costEur" | "isCostEstimated">): string | undefined => {
      if (costEur === null) return undefined;
      const cost = formatMoney(costEur);
      return isCostEstimated ? t("aboutCost", { cost }) : cost;
    },
    describeCharge: ({ arrivalSocPct, chargeToPct }: TripStop): string =>
      t("plan.charge", {
        from: formatNumber(arrivalSocPct),
        to: formatPercent(chargeToPct),
      }),
    describeNearby: (kinds: StopKind[]): string =>
      kinds.map((kind) => t(`stop.kinds.${kind}`)).join(", "),
  };
}
