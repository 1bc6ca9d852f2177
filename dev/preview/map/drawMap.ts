import { geoPath, type GeoProjection } from "d3-geo";

import type { MapPalette } from "@/constants/mapPalette";
import { type Bounds, containsPoint } from "@/lib/geography";
import type { MapCamera, MapPolyline } from "@/platform/map/types";

import type { Basemap, City, Shape } from "./basemap";
import {
  createProjection,
  type Frame,
  getOuterBounds,
  projectPoint,
} from "./projection";

export interface Scene {
  basemap: Basemap | undefined;
  camera: MapCamera;
  frame: Frame;
  palette: MapPalette;
  fontFamily: string;
  polylines: readonly MapPolyline[];
  polylineColor: string;
}

const MIN_ZOOM_BY_ROAD_KIND = { street: 10, primary: 6.5, motorway: 4.5 };
const MIN_ZOOM_FOR_TOWNS = 6;
const MAX_LABEL_COUNT = 24;
const LABEL_SPACING = { x: 96, y: 44 };
const LARGE_CITY_POPULATION = 300_000;

function intersectsBounds(left: Bounds, right: Bounds): boolean {
  return (
    left.west <= right.east &&
    left.east >= right.west &&
    left.south <= right.north &&
    left.north >= right.south
  );
}

function drawCityNames(
  context: CanvasRenderingContext2D,
  projection: GeoProjection,
  cities: City[],
  { palette, fontFamily }: Scene,
): void {
  const labelPoints: [number, number][] = [];
  context.textAlign = "center";
  context.lineWidth = 4;
  context.strokeStyle = palette.land;
  context.fillStyle = palette.label;
  for (const city of cities) {
    const [x, y] = projectPoint(projection, city);
    const overlapsLabel = labelPoints.some(
      ([otherX, otherY]) =>
        Math.abs(otherX - x) < LABEL_SPACING.x &&
        Math.abs(otherY - y) < LABEL_SPACING.y,
    );
    if (overlapsLabel) continue;
    context.font = `${city.population >= LARGE_CITY_POPULATION ? 13 : 11}px ${fontFamily}`;
    context.strokeText(city.name, x, y - 24);
    context.fillText(city.name, x, y - 24);
    if (labelPoints.push([x, y]) === MAX_LABEL_COUNT) return;
  }
}

export function drawMap(context: CanvasRenderingContext2D, scene: Scene): void {
  const { basemap, camera, frame, palette } = scene;
  const projection = createProjection(camera, frame).clipExtent([
    [-50, -50],
    [frame.width + 50, frame.height + 50],
  ]);
  const tracePath = geoPath(projection, context);
  const visibleBounds = getOuterBounds(camera, frame);
  const selectVisible = (shapes: Shape[]): GeoJSON.Position[][] =>
    shapes
      .filter((shape) => intersectsBounds(shape.bounds, visibleBounds))
      .map((shape) => shape.coordinates);
  const strokeLines = (
    coordinates: GeoJSON.Position[][],
    color: string,
    width: number,
  ): void => {
    context.beginPath();
    tracePath({ type: "MultiLineString", coordinates });
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke();
  };

  context.lineCap = "round";
  context.lineJoin = "round";
  context.fillStyle = basemap ? palette.water : palette.land;
  context.fillRect(0, 0, frame.width, frame.height);

  if (basemap) {
    context.beginPath();
    tracePath({
      type: "MultiPolygon",
      coordinates: selectVisible(basemap.land).map((ring) => [ring]),
    });
    context.fillStyle = palette.land;
    context.fill();
    strokeLines(selectVisible(basemap.borders), palette.border, 1);

    const roadScale = Math.min(Math.max(1.32 ** (camera.zoom - 12), 0.2), 3);
    for (const [kind, color, width] of [
      ["street", palette.street, 1.2],
      ["primary", palette.primaryRoad, 3],
      ["motorway", palette.motorway, 5],
    ] as const) {
      if (camera.zoom < MIN_ZOOM_BY_ROAD_KIND[kind]) continue;
      strokeLines(selectVisible(basemap.roads[kind]), color, width * roadScale);
    }
  }

  for (const { coordinates, isDashed } of scene.polylines) {
    context.setLineDash(isDashed ? [1, 8] : []);
    strokeLines(
      [coordinates.map(({ lon, lat }) => [lon, lat])],
      scene.polylineColor,
      isDashed ? 4 : 5,
    );
  }
  context.setLineDash([]);

  const minPopulation =
    camera.zoom < MIN_ZOOM_FOR_TOWNS ? LARGE_CITY_POPULATION : 0;
  const visibleCities =
    basemap?.cities.filter(
      (city) =>
        city.population >= minPopulation && containsPoint(visibleBounds, city),
    ) ?? [];
  drawCityNames(context, projection, visibleCities, scene);
}
