import { type RefObject, useEffect, useRef, useState } from "react";

import type { Place, StationCluster } from "@/api/generated";
import {
  type Bounds,
  type Coordinates,
  EUROPE_BOUNDS,
  expandBounds,
  getBoundsAround,
  getDistanceKm,
  getWidthKm,
  shiftBounds,
} from "@/lib/geography";
import type { MapHandle } from "@/platform/map/types";

const NEIGHBOURHOOD_WIDTH_KM = 4;
/** A wider viewport zooms in when a station is selected. */
const MAX_STATION_VIEW_WIDTH_KM = 30;
const MIN_CLUSTER_VIEW_WIDTH_KM = 0.15;
const CLUSTER_MARGIN_RATIO = 0.2;
const WIDTH_KM_BY_PLACE_KIND: Record<Place["kind"], number> = {
  city: 8,
  postcode: 4,
  street: 2,
  address: 2,
  station: 2,
};

interface MapCameraControl {
  mapRef: RefObject<MapHandle | null>;
  initialBounds: Bounds;
  viewport: Bounds;
  setViewport: (viewport: Bounds) => void;
  /** Stops the first position fix from moving a map that the driver has already moved. */
  markMoved: () => void;
  showCluster: (cluster: StationCluster) => void;
  showPlace: (place: Place) => void;
  showNeighbourhood: (center: Coordinates) => void;
  /**
   * Moves `point` to the height `fractionFromTop` of the viewport: 0 is its top edge and 0.5 its
   * centre. `aspectRatio` is the viewport's height divided by its width.
   */
  showStation: (
    point: Coordinates,
    fractionFromTop: number,
    aspectRatio: number,
  ) => void;
}

function getPlaceBounds(place: Place): Bounds {
  return getBoundsAround(place, WIDTH_KM_BY_PLACE_KIND[place.kind]);
}

function getClusterBounds(cluster: StationCluster): Bounds {
  const { west, south, east, north } = cluster.bounds;
  const diagonalKm = getDistanceKm(
    { lat: south, lon: west },
    { lat: north, lon: east },
  );
  if (diagonalKm < MIN_CLUSTER_VIEW_WIDTH_KM)
    return getBoundsAround(cluster, MIN_CLUSTER_VIEW_WIDTH_KM);
  return expandBounds(cluster.bounds, CLUSTER_MARGIN_RATIO);
}

/** Opens on the last searched place or on Europe, and moves to the device at its first fix. */
export function useMapCamera(
  position: Coordinates | undefined,
  lastPlace: Place | undefined,
): MapCameraControl {
  const mapRef = useRef<MapHandle>(null);
  const hasMoved = useRef(false);
  const [initialBounds] = useState(
    lastPlace ? getPlaceBounds(lastPlace) : EUROPE_BOUNDS,
  );
  const [viewport, setViewport] = useState(initialBounds);

  useEffect(() => {
    if (!position || hasMoved.current) return;
    hasMoved.current = true;
    mapRef.current?.showBounds(
      getBoundsAround(position, NEIGHBOURHOOD_WIDTH_KM),
    );
  }, [position]);

  function markMoved() {
    hasMoved.current = true;
  }

  function showBounds(bounds: Bounds) {
    markMoved();
    mapRef.current?.showBounds(bounds);
  }

  function showStation(
    point: Coordinates,
    fractionFromTop: number,
    aspectRatio: number,
  ) {
    const viewportWidthKm = getWidthKm(viewport);
    const widthKm =
      viewportWidthKm > MAX_STATION_VIEW_WIDTH_KM
        ? NEIGHBOURHOOD_WIDTH_KM
        : viewportWidthKm;
    showBounds(
      shiftBounds(
        getBoundsAround(point, widthKm, widthKm * aspectRatio),
        fractionFromTop - 0.5,
      ),
    );
  }

  return {
    mapRef,
    initialBounds,
    viewport,
    setViewport,
    markMoved,
    showCluster: (cluster) => showBounds(getClusterBounds(cluster)),
    showPlace: (place) => showBounds(getPlaceBounds(place)),
    showNeighbourhood: (center) =>
      showBounds(getBoundsAround(center, NEIGHBOURHOOD_WIDTH_KM)),
    showStation,
  };
}
