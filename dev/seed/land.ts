import { readFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";
import { geoEquirectangular, geoPath } from "d3-geo";
import { feature } from "topojson-client";
import type { Topology } from "topojson-specification";

import type { Position } from "./geometry";

export type LandTest = (position: Position) => boolean;

const WEST = -12;
const EAST = 34;
const SOUTH = 34;
const NORTH = 72;
const PIXELS_PER_DEGREE = 60;

/** Rasterises Natural Earth's land once, so that each test is one pixel lookup. */
export function createLandTest(): LandTest {
  const width = (EAST - WEST) * PIXELS_PER_DEGREE;
  const height = (NORTH - SOUTH) * PIXELS_PER_DEGREE;
  const projection = geoEquirectangular()
    .scale((PIXELS_PER_DEGREE * 180) / Math.PI)
    .translate([-WEST * PIXELS_PER_DEGREE, NORTH * PIXELS_PER_DEGREE])
    .clipExtent([
      [0, 0],
      [width, height],
    ]);
  const topology: Topology = JSON.parse(
    readFileSync(require.resolve("world-atlas/land-50m.json"), "utf8"),
  );
  const outline = geoPath(projection)(
    feature(topology, topology.objects.land!),
  );

  // The stroke widens the land by about 2 km, which keeps harbour cities on it.
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><path d="${outline}" stroke="black" stroke-width="2"/></svg>`;
  const { pixels } = new Resvg(svg, {
    font: { loadSystemFonts: false },
  }).render();

  return (position) => {
    const [x, y] = projection(position)!;
    const alphaIndex = (Math.floor(y) * width + Math.floor(x)) * 4 + 3;
    return (pixels[alphaIndex] ?? 0) > 0;
  };
}
