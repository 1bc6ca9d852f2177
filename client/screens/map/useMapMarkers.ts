import { useTranslation } from "react-i18next";

import type { Place, StationPin } from "@/api/generated";
import {
  createClusterMarker,
  createStationMarker,
} from "@/components/map/createMarkers";
import { useFormatter } from "@/hooks/useFormatter";
import type { MapStations } from "@/hooks/useMapStations";
import type { Coordinates } from "@/lib/geography";
import { findOverlappedPinIds } from "@/lib/pinOverlap";
import type { MapMarker } from "@/platform/map/types";

interface MarkerSources {
  stations: MapStations;
  selectedStation: StationPin | undefined;
  position: Coordinates | undefined;
  searchedPlace: Place | undefined;
  /** The scale of the map. */
  pointsPerKm: number;
}

/** The selected station always has a pin, even inside a cluster or outside the filters. */
export function useMapMarkers({
  stations,
  selectedStation,
  position,
  searchedPlace,
  pointsPerKm,
}: MarkerSources): MapMarker[] {
  const { t } = useTranslation("map");
  const formatter = useFormatter();
  const { clusters, pins, isOutdated } = stations;
  const overlappedIds = findOverlappedPinIds(pins, pointsPerKm);

  const markers: MapMarker[] = [
    ...clusters.map((cluster) => createClusterMarker(cluster, formatter)),
    ...pins
      .filter(({ id }) => id !== selectedStation?.id)
      .map((pin) => createStationMarker(pin, formatter)),
  ].map((marker) => ({
    ...marker,
    isOutdated,
    isCompact: overlappedIds.has(marker.id),
  }));

  if (selectedStation)
    markers.push({
      ...createStationMarker(selectedStation, formatter),
      isSelected: true,
    });
  if (position) {
    markers.push({
      ...position,
      id: "position",
      kind: "position",
      accessibilityLabel: t("markers.position"),
    });
  }
  if (searchedPlace) {
    const { lat, lon, name } = searchedPlace;
    markers.push({
      lat,
      lon,
      id: "place",
      kind: "endpoint",
      accessibilityLabel: name,
    });
  }
  return markers;
}
