import { updateAlertPosition } from "@/api/generated";
import type { Coordinates } from "@/lib/geography";

/** Rounds to 3 decimals, about 100 m, so that the exact position never leaves the device. */
export async function uploadAlertPosition({
  lat,
  lon,
}: Coordinates): Promise<void> {
  const body = { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
  await updateAlertPosition({ body, throwOnError: true });
}
