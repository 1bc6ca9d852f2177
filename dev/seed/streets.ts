import type { City } from "./cities";
import { formatStreetName } from "./countries";
import { offsetPosition } from "./geometry";
import type { OsmNode } from "./osm-pbf";
import type { SeedContext } from "./roads";

export interface Street {
  name: string;
  nodes: OsmNode[];
}

/** Number of blocks from the centre to the edge of the grid. */
const GRID_RADIUS = 7;
const BLOCK_SIZE_KM = 0.38;
const AVENUE_INTERVAL = 4;
const OFFSETS = Array.from(
  { length: 2 * GRID_RADIUS + 1 },
  (_, index) => index - GRID_RADIUS,
);

/** Adds a rotated, slightly bent street grid around `centerNode`, with streets named after `towns`. */
export function addStreetGrid(
  context: SeedContext,
  city: City,
  centerNode: OsmNode,
  towns: City[],
): Street[] {
  const { osm, random, isOnLand } = context;
  const angle = random.getNumber(0, Math.PI / 2);
  const rows = OFFSETS.map((row) =>
    OFFSETS.map((column) => {
      if (row === 0 && column === 0) return centerNode;
      const x =
        (column + 0.5 * Math.sin(row / 3) + random.getNumber(-0.1, 0.1)) *
        BLOCK_SIZE_KM;
      const y =
        (row + 0.5 * Math.sin(column / 4) + random.getNumber(-0.1, 0.1)) *
        BLOCK_SIZE_KM;
      const position = offsetPosition(
        city.position,
        x * Math.cos(angle) - y * Math.sin(angle),
        x * Math.sin(angle) + y * Math.cos(angle),
      );
      return isOnLand(position) ? osm.addNode(position) : undefined;
    }),
  );
  const columns = OFFSETS.map((_, index) => rows.map((row) => row[index]));

  return [...rows, ...columns].flatMap((line, index) => {
    const nodes = line.filter((node) => node !== undefined);
    if (nodes.length < 2) return [];
    const name = formatStreetName(
      city.countryCode,
      towns[index % towns.length]!.name,
    );
    const isAvenue = OFFSETS[index % OFFSETS.length]! % AVENUE_INTERVAL === 0;
    osm.addWay(
      nodes,
      isAvenue
        ? { highway: "secondary", maxspeed: "50", name }
        : { highway: "residential", maxspeed: "30", name },
    );
    return [{ name, nodes }];
  });
}
