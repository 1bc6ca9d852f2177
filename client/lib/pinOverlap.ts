import type { StationPin } from "@/api/generated";

import { getOffsetKm } from "./geography";

/** The size of a pin with a three-digit power, in points. */
const PIN_WIDTH = 54;
const PIN_HEIGHT = 28;

/**
 * Returns the ids of the pins that would overlap a more powerful one at the scale `pointsPerKm`.
 * The status plays no part, so that a live change leaves the other pins as they are.
 */
export function findOverlappedPinIds(
  pins: readonly StationPin[],
  pointsPerKm: number,
): Set<string> {
  const overlappedIds = new Set<string>();
  const fullSizePins: StationPin[] = [];
  const strongestFirst = [...pins].sort(
    (left, right) =>
      (right.maxPowerKw ?? 0) - (left.maxPowerKw ?? 0) ||
      (left.id < right.id ? -1 : 1),
  );

  for (const pin of strongestFirst) {
    const isOverlapped = fullSizePins.some((other) => {
      const { east, north } = getOffsetKm(pin, other);
      return (
        Math.abs(east) * pointsPerKm < PIN_WIDTH &&
        Math.abs(north) * pointsPerKm < PIN_HEIGHT
      );
    });
    if (isOverlapped) overlappedIds.add(pin.id);
    else fullSizePins.push(pin);
  }
  return overlappedIds;
}
