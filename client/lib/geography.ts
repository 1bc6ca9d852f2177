/** WGS 84 coordinates in degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** A rectangle in degrees. It never crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const KM_PER_LATITUDE_DEGREE = 111.195;
const MAX_LATITUDE = 85;
const MAX_LONGITUDE = 180;

export const EUROPE_BOUNDS: Bounds = {
  west: -10,
  south: 37,
  east: 28,
  north: 62,
};

function getKmPerLongitudeDegree(lat: number): number {
  return KM_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Equirectangular distance, within 1% of the great-circle distance up to 1,000 km in Europe. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return Math.hypot(
    (to.lat - from.lat) * KM_PER_LATITUDE_DEGREE,
    (to.lon - from.lon) * getKmPerLongitudeDegree((from.lat + to.lat) / 2),
  );
}

export function getCenter(bounds: Bounds): Coordinates {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lon: (bounds.west + bounds.east) / 2,
  };
}

export function getWidthKm(bounds: Bounds): number {
  return (
    (bounds.east - bounds.west) * getKmPerLongitudeDegree(getCenter(bounds).lat)
  );
}

/** Returns the rectangle of `widthKm` by `heightKm` that is centred on `center`. */
export function getBoundsAround(
  center: Coordinates,
  widthKm: number,
  heightKm = widthKm,
): Bounds {
  const latRadius = heightKm / 2 / KM_PER_LATITUDE_DEGREE;
  const lonRadius = widthKm / 2 / getKmPerLongitudeDegree(center.lat);
  return {
    west: center.lon - lonRadius,
    south: center.lat - latRadius,
    east: center.lon + lonRadius,
    north: center.lat + latRadius,
  };
}

/** Returns the smallest rectangle that contains `points`, which must not be empty. */
export function getEnclosingBounds(points: readonly Coordinates[]): Bounds {
  const bounds = {
    west: Infinity,
    south: Infinity,
    east: -Infinity,
    north: -Infinity,
  };
  for (const { lat, lon } of points) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** Moves each edge outwards by `ratio` of the rectangle's size, clamped to valid coordinates. */
export function expandBounds(bounds: Bounds, ratio: number): Bounds {
  const lonMargin = (bounds.east - bounds.west) * ratio;
  const latMargin = (bounds.north - bounds.south) * ratio;
  return {
    west: Math.max(bounds.west - lonMargin, -MAX_LONGITUDE),
    south: Math.max(bounds.south - latMargin, -MAX_LATITUDE),
    east: Math.min(bounds.east + lonMargin, MAX_LONGITUDE),
    north: Math.min(bounds.north + latMargin, MAX_LATITUDE),
  };
}

/** Moves the rectangle north by `ratio` of its height. */
export function shiftBounds(bounds: Bounds, ratio: number): Bounds {
  const latOffset = (bounds.north - bounds.south) * ratio;
  return {
    ...bounds,
    south: bounds.south + latOffset,
    north: bounds.north + latOffset,
  };
}

export function containsPoint(
  bounds: Bounds,
  { lat, lon }: Coordinates,
): boolean {
  return (
    lon >= bounds.west &&
    lon <= bounds.east &&
    lat >= bounds.south &&
    lat <= bounds.north
  );
}

/** Returns how far east and north of `from` the nearby point `to` is. */
export function getOffsetKm(
  from: Coordinates,
  to: Coordinates,
): { east: number; north: number } {
  return {
    east: (to.lon - from.lon) * getKmPerLongitudeDegree(from.lat),
    north: (to.lat - from.lat) * KM_PER_LATITUDE_DEGREE,
  };
}

/** Returns the direction from `from` to the nearby point `to`, in degrees clockwise from north. */
export function getBearing(from: Coordinates, to: Coordinates): number {
  const { east, north } = getOffsetKm(from, to);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

/** Returns the point that is `distanceKm` from `from` in the direction `bearing`. */
export function moveBy(
  from: Coordinates,
  bearing: number,
  distanceKm: number,
): Coordinates {
  const angle = (bearing * Math.PI) / 180;
  return {
    lat: from.lat + (Math.cos(angle) * distanceKm) / KM_PER_LATITUDE_DEGREE,
    lon:
      from.lon +
      (Math.sin(angle) * distanceKm) / getKmPerLongitudeDegree(from.lat),
  };
}
