/** Longitude and latitude in degrees. */
export type Position = [lon: number, lat: number];

const KM_PER_DEGREE = 111.2;

function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Equirectangular distance, which is accurate enough over a few hundred kilometres. */
export function getDistanceKm(from: Position, to: Position): number {
  const scale = getLongitudeScale((from[1] + to[1]) / 2);
  return Math.hypot((to[0] - from[0]) * scale, to[1] - from[1]) * KM_PER_DEGREE;
}

export function offsetPosition(
  [lon, lat]: Position,
  eastKm: number,
  northKm: number,
): Position {
  return [
    lon + eastKm / KM_PER_DEGREE / getLongitudeScale(lat),
    lat + northKm / KM_PER_DEGREE,
  ];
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
