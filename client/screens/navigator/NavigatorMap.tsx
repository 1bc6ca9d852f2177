import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import type { StationPin } from "@/api/generated";
import { createStationMarker } from "@/components/map/createMarkers";
import { usePlatform } from "@/context/RuntimeContext";
import { useFormatter } from "@/hooks/useFormatter";
import { EUROPE_BOUNDS, getBoundsAround } from "@/lib/geography";
import {
  getCarPosition,
  type GuidanceState,
  hasCharged,
} from "@/lib/guidance/state";
import { createRoutePolylines } from "@/lib/tripPlan";
import type { MapHandle, MapMarker, MapPadding } from "@/platform/map/types";

const STANDING_ZOOM = 16.5;
const MOTORWAY_ZOOM = 14.5;
const MOTORWAY_SPEED_MPS = 33;
/** Free drive shows a wider area, in which stations matter more than junctions. */
const FREE_DRIVE_ZOOM_OFFSET = -2;
const INITIAL_WIDTH_KM = 1;

interface NavigatorMapProps {
  state: GuidanceState;
  stations: StationPin[];
  padding: MapPadding;
  isFollowing: boolean;
  onPan: () => void;
}

function getZoom({ fix, journey }: GuidanceState): number {
  const speedRatio = Math.min((fix?.speedMps ?? 0) / MOTORWAY_SPEED_MPS, 1);
  const zoom = STANDING_ZOOM + (MOTORWAY_ZOOM - STANDING_ZOOM) * speedRatio;
  return journey ? zoom : zoom + FREE_DRIVE_ZOOM_OFFSET;
}

export function NavigatorMap({
  state,
  stations,
  padding,
  isFollowing,
  onPan,
}: NavigatorMapProps) {
  const { t } = useTranslation("navigator");
  const { MapView } = usePlatform();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const mapRef = useRef<MapHandle>(null);
  const leg = state.journey?.leg;
  const directions = leg?.directions;
  const car = useMemo(() => getCarPosition(state), [state]);
  const zoom = getZoom(state);
  const polylines = useMemo(
    () => createRoutePolylines(directions ? [directions] : []),
    [directions],
  );
  const [initialBounds] = useState(() => {
    const center = car ?? directions?.originAccess.location;
    return center ? getBoundsAround(center, INITIAL_WIDTH_KM) : EUROPE_BOUNDS;
  });

  useEffect(() => {
    if (car && isFollowing)
      mapRef.current?.moveCamera({ center: car, heading: car.heading, zoom });
  }, [car, isFollowing, zoom]);

  const stopStation = state.stopStatus?.station ?? leg?.stop?.station;
  const otherStations = stations.filter(({ id }) => id !== stopStation?.id);
  // The driver's own charge makes the stop occupied, so it then has a marker without a status.
  const pins =
    stopStation && !hasCharged(state)
      ? [...otherStations, stopStation]
      : otherStations;
  const markers: MapMarker[] = pins.map((pin) =>
    createStationMarker(pin, formatter),
  );
  if (leg && !pins.some(({ id }) => id === leg.target.stationId)) {
    const { lat, lon, name } = leg.target;
    markers.push({
      id: "target",
      kind: "endpoint",
      lat,
      lon,
      accessibilityLabel: name,
    });
  }
  // At a station, the car would cover its pin.
  const isAtStation =
    state.progress.status === "arrived" && !!leg?.target.stationId;
  if (car && !isAtStation) {
    // The arrow points up, which is the car's heading only while the camera follows it.
    const kind = isFollowing ? "vehicle" : "position";
    markers.push({
      id: kind,
      kind,
      lat: car.lat,
      lon: car.lon,
      accessibilityLabel: t("car"),
    });
  }

  function handleMarkerPress(markerId: string) {
    if (pins.some(({ id }) => id === markerId))
      navigation.navigate("Station", { stationId: markerId });
  }

  return (
    <MapView
      ref={mapRef}
      initialBounds={initialBounds}
      padding={padding}
      markers={markers}
      polylines={polylines}
      onMarkerPress={handleMarkerPress}
      onPan={onPan}
    />
  );
}
