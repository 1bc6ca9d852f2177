import { Platform } from "react-native";

import type { NavigatorId } from "./externalNavigators";
import type { Coordinates } from "./geography";

/** Returns a link to the walk in Apple Maps on iOS, unless the driver uses Google Maps. */
export function createWalkingUrl(
  from: Coordinates,
  to: Coordinates,
  navigatorId: NavigatorId | undefined,
): string {
  const [origin, destination] = [from, to].map(
    ({ lat, lon }) => `${lat},${lon}`,
  );

  return Platform.OS === "ios" && navigatorId !== "googleMaps"
    ? `https://maps.apple.com/?saddr=${origin}&daddr=${destination}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&origin=${origin}&destination=${destination}&travelmode=walking`;
}
