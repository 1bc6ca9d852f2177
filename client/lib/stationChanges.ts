import type {
  StationChanges,
  StationDetail,
  StationPin,
  StationViewport,
} from "@/api/generated";
import { containsPoint } from "@/lib/geography";

/** The server's limit on the pins and clusters of one viewport. */
export const MAX_MARKER_COUNT = 300;

/** Copies the status and counts of `pins` into `stations`. Unchanged stations keep their identity. */
export function mergePins<Station extends StationPin>(
  stations: readonly Station[],
  pins: readonly StationPin[],
): Station[] {
  const pinsById = new Map(pins.map((pin) => [pin.id, pin]));
  return stations.map((station) => {
    const pin = pinsById.get(station.id);
    return pin ? { ...station, ...pin } : station;
  });
}

/** Updates `stations` and drops those that no longer match the watched filters. */
export function applyFilteredChanges<Station extends StationPin>(
  stations: readonly Station[],
  { pins, removedPinIds }: StationChanges,
): Station[] {
  return mergePins(stations, pins).filter(
    (station) => !removedPinIds.includes(station.id),
  );
}

/** Also adds the stations that began to match, unless a cluster already covers their position. */
export function applyViewportChanges(
  viewport: StationViewport,
  changes: StationChanges,
): StationViewport {
  const stations = applyFilteredChanges(viewport.stations, changes);
  const stationIds = new Set(stations.map((station) => station.id));
  const addedPins = changes.pins
    .filter((pin) => !stationIds.has(pin.id))
    .filter(
      (pin) =>
        !viewport.clusters.some(({ bounds }) => containsPoint(bounds, pin)),
    );
  const maxStationCount = MAX_MARKER_COUNT - viewport.clusters.length;
  return {
    ...viewport,
    stations: [...stations, ...addedPins].slice(0, maxStationCount),
  };
}

export function applyDetailChanges(
  station: StationDetail,
  changes: StationChanges,
): StationDetail {
  const chargePoints = station.chargePoints.map((point) => {
    const change = changes.points.findLast(
      ({ chargePointId }) => chargePointId === point.id,
    );
    if (!change) return point;
    const { status, statusUpdatedAt } = change;
    // A battery reading belongs to the car that was plugged in before the change.
    return {
      ...point,
      status,
      statusUpdatedAt,
      currentSocPct: null,
      socReadAt: null,
      expectedDoneAt: null,
    };
  });
  const { status, availableCount, pointCount } =
    changes.stations.find(({ id }) => id === station.id) ?? station;
  return { ...station, status, availableCount, pointCount, chargePoints };
}
