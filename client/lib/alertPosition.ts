import { updateAlertPosition } from "@/api/generated";

import { type Coordinates, getDistanceKm } from "./geography";
import { reportError } from "./reportError";

const MIN_UPLOAD_DISTANCE_KM = 0.3;
/** Well below the 2 hours after which the server discards a position. */
const MAX_UPLOAD_INTERVAL_MS = 20 * 60_000;

export type UploadPosition = (
  position: Coordinates,
  now: number,
) => Promise<void>;

/** Rounds to 3 decimals, about 100 m, so that the exact position never leaves the device. */
function roundPosition({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

/** Returns a function that uploads a position unless the last upload is both near and recent. */
export function createPositionUploader(): UploadPosition {
  let lastUpload: { position: Coordinates; uploadedAt: number } | undefined;

  return async (position, now) => {
    const isCurrent =
      lastUpload &&
      now - lastUpload.uploadedAt < MAX_UPLOAD_INTERVAL_MS &&
      getDistanceKm(lastUpload.position, position) < MIN_UPLOAD_DISTANCE_KM;
    if (isCurrent) return;

    lastUpload = { position, uploadedAt: now };
    try {
      await updateAlertPosition({
        body: roundPosition(position),
        throwOnError: true,
      });
    } catch (error) {
      lastUpload = undefined;
      reportError(error);
    }
  };
}
