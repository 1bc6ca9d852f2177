import { useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";

import type { Directions, RouteRequest, TripStop } from "@/api/generated";
import { usePlatform } from "@/context/RuntimeContext";
import {
  expandBounds,
  getBoundsAround,
  getCenter,
  getEnclosingBounds,
} from "@/lib/geography";
import { createRoutePolylines } from "@/lib/tripPlan";
import type { MapHandle, MapMarker, MapPadding } from "@/platform/map/types";

import { useTripText } from "./useTripText";

const BOUNDS_MARGIN_RATIO = 0.08;
const MIN_BOUNDS_WIDTH_KM = 1;

interface PlanMapProps {
  request: RouteRequest;
  /** Undefined while there is no plan. */
  legs: Directions[] | undefined;
  stops: TripStop[];
  isOutdated: boolean;
  padding: MapPadding;
  onStopPress: (stopIndex: number) => void;
}

export function PlanMap({
  request,
  legs,
  stops,
  isOutdated,
  padding,
  onStopPress,
}: PlanMapProps) {
  const { t } = useTranslation("trip");
  const { MapView } = usePlatform();
  const { getOriginName, getPlaceName } = useTripText();
  const mapRef = useRef<MapHandle>(null);
  const { origin, waypoints, destination } = request;
  const places = useMemo(
    () => [origin, ...(waypoints ?? []), destination],
    [origin, waypoints, destination],
  );
  const polylines = useMemo(() => createRoutePolylines(legs ?? []), [legs]);
  const bounds = useMemo(() => {
    const points = [
      ...places,
      ...polylines.flatMap(({ coordinates }) => coordinates),
    ];
    const { west, south, east, north } = getBoundsAround(
      getCenter(getEnclosingBounds(points)),
      MIN_BOUNDS_WIDTH_KM,
    );
    const corners = [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ];
    return expandBounds(
      getEnclosingBounds([...points, ...corners]),
      BOUNDS_MARGIN_RATIO,
    );
  }, [places, polylines]);

  // The padding changes with the size of the window.
  useEffect(() => mapRef.current?.showBounds(bounds), [bounds, padding.bottom]);

  const placeMarkers = places.map((place, index): MapMarker => ({
    id: `place-${index}`,
    kind: "endpoint",
    lat: place.lat,
    lon: place.lon,
    accessibilityLabel:
      index === 0 ? getOriginName(place) : getPlaceName(place),
  }));
  const stopMarkers = stops.map(({ station }, index): MapMarker => ({
    id: `stop-${index}`,
    kind: "station",
    lat: station.lat,
    lon: station.lon,
    status: station.status,
    text: String(index + 1),
    isOutdated,
    accessibilityLabel: t("plan.stopMarker", {
      number: index + 1,
      name: station.name,
    }),
  }));

  function handleMarkerPress(markerId: string) {
    const stopIndex = stopMarkers.findIndex(({ id }) => id === markerId);
    if (stopIndex >= 0) onStopPress(stopIndex);
  }

  return (
    <MapView
      ref={mapRef}
      initialBounds={bounds}
      padding={padding}
      markers={[...placeMarkers, ...stopMarkers]}
      polylines={polylines}
      onMarkerPress={handleMarkerPress}
    />
  );
}
