import { Platform } from "react-native";

import type { Coordinates } from "@/lib/geography";

export const NAVIGATOR_IDS = [
  "appleMaps",
  "googleMaps",
  "waze",
  "geo",
] as const;
export type NavigatorId = (typeof NAVIGATOR_IDS)[number];

export interface NamedPoint extends Coordinates {
  name: string;
}

export interface Itinerary {
  /** The intermediate stops, in driving order. */
  stops: readonly NamedPoint[];
  destination: NamedPoint;
}

interface ExternalNavigator {
  /** URLs that only the installed app handles, on iOS or on Android. */
  probeUrls: string[];
  getMaxStopCount(): number;
  createUrl(itinerary: Itinerary): string;
  /** The URL for a car's screen, which has no browser to resolve an HTTPS link. */
  createCarUrl(point: string): string;
}

function formatPoint({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

/** `encodeURIComponent` keeps parentheses, which delimit the label of a `geo:` URL. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label)
    .replaceAll("(", "%28")
    .replaceAll(")", "%29");
}

/** Apple Maps accepts `waypoint` parameters from iOS 18.4. */
function supportsAppleWaypoints(): boolean {
  const [major = 0, minor = 0] = String(Platform.Version)
    .split(".")
    .map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

const NAVIGATORS: Record<NavigatorId, ExternalNavigator> = {
  appleMaps: {
    probeUrls: ["maps://"],
    getMaxStopCount: () => (supportsAppleWaypoints() ? 9 : 0),
    createUrl: ({ stops, destination }) => {
      if (stops.length === 0) {
        return `https://maps.apple.com/?daddr=${formatPoint(destination)}&dirflg=d`;
      }
      const waypoints = stops
        .map((stop) => `&waypoint=${formatPoint(stop)}`)
        .join("");
      return `https://maps.apple.com/directions?destination=${formatPoint(destination)}${waypoints}&mode=driving`;
    },
    createCarUrl: (point) => `maps://?daddr=${point}&dirflg=d`,
  },
  googleMaps: {
    probeUrls: ["comgooglemaps://", "google.navigation:q=0,0"],
    getMaxStopCount: () => 9,
    createUrl: ({ stops, destination }) => {
      const waypoints =
        stops.length > 0
          ? `&waypoints=${stops.map(formatPoint).join("%7C")}`
          : "";
      return `https://www.google.com/maps/dir/?api=1&destination=${formatPoint(destination)}${waypoints}&travelmode=driving`;
    },
    createCarUrl: (point) =>
      `comgooglemaps://?daddr=${point}&directionsmode=driving`,
  },
  waze: {
    probeUrls: ["waze://"],
    getMaxStopCount: () => 0,
    createUrl: ({ destination }) =>
      `https://waze.com/ul?ll=${formatPoint(destination)}&navigate=yes`,
    createCarUrl: (point) => `waze://?ll=${point}&navigate=yes`,
  },
  geo: {
    probeUrls: ["geo:0,0"],
    getMaxStopCount: () => 0,
    createUrl: ({ destination }) =>
      `geo:0,0?q=${formatPoint(destination)}(${encodeLabel(destination.name)})`,
    createCarUrl: (point) => `geo:${point}`,
  },
};

export interface Handoff {
  url: string;
  /** Set when the navigator takes fewer stops than the itinerary has, so `url` leads only here. */
  nextStop?: NamedPoint;
}

export function createHandoff(
  navigatorId: NavigatorId,
  itinerary: Itinerary,
): Handoff {
  const { getMaxStopCount, createUrl } = NAVIGATORS[navigatorId];
  const [nextStop] = itinerary.stops;
  if (!nextStop || itinerary.stops.length <= getMaxStopCount())
    return { url: createUrl(itinerary) };
  return { url: createUrl({ stops: [], destination: nextStop }), nextStop };
}

/** Android Auto accepts only `geo:`, and chooses the navigator itself. */
export function createCarUrl(
  navigatorId: NavigatorId,
  destination: Coordinates,
): string {
  const navigator = NAVIGATORS[Platform.OS === "android" ? "geo" : navigatorId];
  return navigator.createCarUrl(formatPoint(destination));
}

/** Returns the installed navigators, or else Google Maps, whose link also opens in a browser. */
export async function findNavigators(
  canOpenUrl: (url: string) => Promise<boolean>,
): Promise<NavigatorId[]> {
  const installedIds: NavigatorId[] = [];
  for (const navigatorId of NAVIGATOR_IDS) {
    // iOS rejects the probe of a scheme that only Android declares.
    const results = await Promise.allSettled(
      NAVIGATORS[navigatorId].probeUrls.map((url) => canOpenUrl(url)),
    );
    if (
      results.some((result) => result.status === "fulfilled" && result.value)
    ) {
      installedIds.push(navigatorId);
    }
  }
  return installedIds.length > 0 ? installedIds : ["googleMaps"];
}
