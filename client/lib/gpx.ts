import type { NamedPoint } from "@/lib/externalNavigators";
import type { Coordinates } from "@/lib/geography";

export interface GpxRoute {
  name: string;
  /** The stops and the destination, in driving order. */
  waypoints: readonly NamedPoint[];
  /** The road geometry. Empty when it is unknown. */
  track: readonly Coordinates[];
}

/** Escapes markup and removes the control characters that XML 1.0 forbids. */
function escapeXml(text: string): string {
  return text
    .replace(/\p{Cc}/gu, " ")
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;");
}

function formatPosition({ lat, lon }: Coordinates): string {
  return `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"`;
}

/** Serialises `route` as a GPX 1.1 document. */
export function createGpx({ name, waypoints, track }: GpxRoute): string {
  const nameElement = `<name>${escapeXml(name)}</name>`;
  const waypointElements = waypoints.map(
    (point) =>
      `<wpt ${formatPosition(point)}><name>${escapeXml(point.name)}</name></wpt>`,
  );
  const trackPoints = track
    .map((point) => `<trkpt ${formatPosition(point)}/>`)
    .join("");
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Ohmward" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${nameElement}</metadata>`,
    ...waypointElements,
    ...(track.length > 0
      ? [`<trk>${nameElement}<trkseg>${trackPoints}</trkseg></trk>`]
      : []),
    "</gpx>",
  ].join("\n");
}
