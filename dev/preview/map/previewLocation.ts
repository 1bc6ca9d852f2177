import type { Coordinates } from "@/lib/geography";
import type { LocationService } from "@/platform/location/types";

import { launchParameters } from "./launchParameters";
import { createPreviewPermission } from "./previewPermission";

const UTRECHT: Coordinates = { lat: 52.0908, lon: 5.1222 };

/** Reads `?position=LAT,LON` from the preview's address. */
export function getPosition(): Coordinates {
  const [lat, lon] = launchParameters.get("position")?.split(",") ?? [];
  return lat && lon ? { lat: Number(lat), lon: Number(lon) } : UTRECHT;
}

export const previewLocation: LocationService = {
  permission: createPreviewPermission("location"),
  backgroundPermission: createPreviewPermission("backgroundLocation"),
  async watchPosition(onPosition) {
    onPosition(getPosition());
    return () => undefined;
  },
  // A browser tab has no background execution, and the stand-in's position is constant.
  setBackgroundUpdatesEnabled: async () => undefined,
};
