import * as geography from "../../client/lib/geography";

/** Longitude and latitude in degrees, in the order of GeoJSON. */
export type Position = [lon: number, lat: number];

/** The length of a degree of longitude, relative to one of latitude, in central Europe. */
export const LONGITUDE_SCALE = 0.65;

const NORTH = 0;
const EAST = 90;

function convertToCoordinates([lon, lat]: Position): geography.Coordinates {
  return { lat, lon };
}

export function getDistanceKm(from: Position, to: Position): number {
  return geography.getDistanceKm(
    convertToCoordinates(from),
    convertToCoordinates(to),
  );
}

export function offsetPosition(
  position: Position,
  eastKm: number,
  northKm: number,
): Position {
  const eastPoint = geography.moveBy(
    convertToCoordinates(position),
    EAST,
    eastKm,
  );
  const { lat, lon } = geography.moveBy(eastPoint, NORTH, northKm);
  return [lon, lat];
}

export function interpolatePosition(
  from: Position,
  to: Position,
  fraction: number,
): Position {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
  ];
}

export function roundPosition([lon, lat]: Position): Position {
  return [Number(lon.toFixed(5)), Number(lat.toFixed(5))];
}
