import { geoMercator, type GeoProjection } from "d3-geo";

import {
  type Bounds,
  type Coordinates,
  getEnclosingBounds,
} from "@/lib/geography";
import type { MapCamera, MapPadding } from "@/platform/map/types";

export type Point = [x: number, y: number];

/** The size of the map view and the part of it that controls cover. */
export interface Frame {
  width: number;
  height: number;
  padding: MapPadding;
}

const MIN_ZOOM = 2.5;
const MAX_ZOOM = 18;
const SCALE_AT_ZOOM_0 = 256 / (2 * Math.PI);

function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

function getInnerExtent({ width, height, padding }: Frame): [Point, Point] {
  return [
    [padding.left, padding.top],
    [width - padding.right, height - padding.bottom],
  ];
}

function getInnerCenter(frame: Frame): Point {
  const [[left, top], [right, bottom]] = getInnerExtent(frame);
  return [(left + right) / 2, (top + bottom) / 2];
}

export function createProjection(
  camera: MapCamera,
  frame: Frame,
): GeoProjection {
  return geoMercator()
    .precision(0)
    .scale(SCALE_AT_ZOOM_0 * 2 ** camera.zoom)
    .center([camera.center.lon, camera.center.lat])
    .angle(camera.heading)
    .translate(getInnerCenter(frame));
}

export function projectPoint(
  projection: GeoProjection,
  { lon, lat }: Coordinates,
): Point {
  return projection([lon, lat]) ?? [0, 0];
}

function unprojectPoint(projection: GeoProjection, point: Point): Coordinates {
  const [lon, lat] = projection.invert?.(point) ?? [0, 0];
  return { lon, lat };
}

function unprojectExtent(
  projection: GeoProjection,
  extent: [Point, Point],
): Bounds {
  const [[left, top], [right, bottom]] = extent;
  const corners: Point[] = [
    [left, top],
    [right, top],
    [left, bottom],
    [right, bottom],
  ];
  return getEnclosingBounds(
    corners.map((corner) => unprojectPoint(projection, corner)),
  );
}

export function getInnerBounds(camera: MapCamera, frame: Frame): Bounds {
  return unprojectExtent(
    createProjection(camera, frame),
    getInnerExtent(frame),
  );
}

export function getOuterBounds(camera: MapCamera, frame: Frame): Bounds {
  return unprojectExtent(createProjection(camera, frame), [
    [0, 0],
    [frame.width, frame.height],
  ]);
}

export function fitCamera(
  { west, south, east, north }: Bounds,
  frame: Frame,
): MapCamera {
  const projection = geoMercator().fitExtent(getInnerExtent(frame), {
    type: "MultiPoint",
    coordinates: [
      [west, south],
      [east, north],
    ],
  });
  return {
    center: unprojectPoint(projection, getInnerCenter(frame)),
    heading: 0,
    zoom: clampZoom(Math.log2(projection.scale() / SCALE_AT_ZOOM_0)),
  };
}

/** Zooms by `zoomDelta` levels and moves the location under `from` to the screen point `to`. */
export function transformCamera(
  camera: MapCamera,
  frame: Frame,
  { from, to, zoomDelta }: { from: Point; to: Point; zoomDelta: number },
): MapCamera {
  const anchor = unprojectPoint(createProjection(camera, frame), from);
  const zoomedCamera = { ...camera, zoom: clampZoom(camera.zoom + zoomDelta) };
  const projection = createProjection(zoomedCamera, frame);
  const [anchorX, anchorY] = projectPoint(projection, anchor);
  const [centerX, centerY] = getInnerCenter(frame);
  const center = unprojectPoint(projection, [
    centerX + anchorX - to[0],
    centerY + anchorY - to[1],
  ]);
  return { ...zoomedCamera, center };
}
