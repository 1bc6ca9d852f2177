// The roads and city names that the preview's map stand-in draws.
import type { City } from "./cities";
import { type Position, roundPosition } from "./geometry";
import type { OsmBuilder } from "./osm-builder";

type RoadKind = "motorway" | "primary" | "street";

interface Basemap {
  roads: { kind: RoadKind; coordinates: Position[] }[];
  cities: { name: string; lon: number; lat: number; population: number }[];
}

const ROAD_KINDS: Record<string, RoadKind> = {
  motorway: "motorway",
  motorway_link: "street",
  primary: "primary",
  secondary: "street",
  residential: "street",
};

export function createBasemap(osm: OsmBuilder, cities: City[]): Basemap {
  return {
    roads: osm.ways.flatMap((way) => {
      const kind = ROAD_KINDS[way.tags.highway ?? ""];
      return kind
        ? [{ kind, coordinates: osm.getPositions(way).map(roundPosition) }]
        : [];
    }),
    cities: cities.map(({ name, position: [lon, lat], population }) => ({
      name,
      lon,
      lat,
      population,
    })),
  };
}
