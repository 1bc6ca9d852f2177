import { feature, mesh } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

import { type Bounds, getEnclosingBounds } from "@/lib/geography";

export type RoadKind = "motorway" | "primary" | "street";
type Position = GeoJSON.Position;

export interface Shape {
  bounds: Bounds;
  coordinates: Position[];
}

export interface City {
  name: string;
  lon: number;
  lat: number;
  population: number;
}

export interface Basemap {
  land: Shape[];
  borders: Shape[];
  roads: Record<RoadKind, Shape[]>;
  /** Sorted by descending population. */
  cities: City[];
}

/** The file that the seed writes. */
interface GeneratedBasemap {
  roads: { kind: RoadKind; coordinates: Position[] }[];
  cities: City[];
}

const GENERATED_BASEMAP_URL = "/generated/basemap.json";

function createShape(coordinates: Position[]): Shape {
  const points = coordinates.map(([lon = 0, lat = 0]) => ({ lon, lat }));
  return { coordinates, bounds: getEnclosingBounds(points) };
}

async function loadCountries(): Promise<Pick<Basemap, "land" | "borders">> {
  const { default: atlas } = await import("world-atlas/countries-50m.json");
  const topology = atlas as unknown as Topology<{
    countries: GeometryCollection;
  }>;
  const { countries } = topology.objects;
  const polygons = feature(topology, countries).features.flatMap(
    ({ geometry }) => {
      if (geometry.type === "Polygon") return [geometry.coordinates];
      return geometry.type === "MultiPolygon" ? geometry.coordinates : [];
    },
  );
  const borders = mesh(topology, countries, (left, right) => left !== right);
  return {
    land: polygons.flatMap((rings) => rings.slice(0, 1).map(createShape)),
    borders: borders.coordinates.map(createShape),
  };
}

async function loadRoadsAndCities(): Promise<
  Pick<Basemap, "roads" | "cities">
> {
  const response = await fetch(GENERATED_BASEMAP_URL);
  const generated: GeneratedBasemap = await response.json();
  const roads: Basemap["roads"] = { motorway: [], primary: [], street: [] };
  for (const road of generated.roads)
    roads[road.kind].push(createShape(road.coordinates));
  return {
    roads,
    cities: generated.cities.sort(
      (left, right) => right.population - left.population,
    ),
  };
}

export async function loadBasemap(): Promise<Basemap> {
  const [countries, roadsAndCities] = await Promise.all([
    loadCountries(),
    loadRoadsAndCities(),
  ]);
  return { ...countries, ...roadsAndCities };
}
