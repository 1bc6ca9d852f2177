import { execa } from "execa";
import { readFile } from "node:fs/promises";
import { z } from "zod";

import { normalizeEvseId, type Supply } from "./station-protocol";

const DEFAULT_POWER_KW = { AC: 11, DC: 50 };

const connectorSchema = z.looseObject({
  id: z.string(),
  standard: z.string(),
  format: z.string(),
  power_type: z.string(),
  max_voltage: z.number().nullish(),
  max_amperage: z.number().nullish(),
  max_electric_power: z.number().nullish(),
});

const evseSchema = z.looseObject({
  uid: z.string(),
  evse_id: z.string().nullish(),
  status: z.string(),
  connectors: z.array(connectorSchema),
  last_updated: z.string(),
});

const partyObjectSchema = z.looseObject({
  country_code: z.string(),
  party_id: z.string(),
  id: z.string(),
  last_updated: z.string(),
});

const locationSchema = partyObjectSchema.extend({
  operator: z.looseObject({ name: z.string() }).nullish(),
  evses: z.array(evseSchema).nullish(),
});

export type Connector = z.infer<typeof connectorSchema>;
export type PartyObject = z.infer<typeof partyObjectSchema>;
export type Location = z.infer<typeof locationSchema>;

export interface Point {
  /** The address of the point at the station stand-in. */
  key: string;
  location: Location;
  evse: z.infer<typeof evseSchema>;
}

export interface Inventory {
  locations: Location[];
  tariffs: PartyObject[];
  points: Point[];
  pointsByKey: Map<string, Point>;
  /** Several parties can use the same location id and EVSE uid. */
  pointsByUid: Map<string, Point[]>;
}

async function readObjects<T>(
  paths: string[],
  schema: z.ZodType<T>,
): Promise<T[]> {
  const texts = await Promise.all(
    paths.map(async (path) =>
      path.endsWith(".xz")
        ? (await execa("xz", ["-dc", path], { maxBuffer: 500_000_000 })).stdout
        : readFile(path, "utf8"),
    ),
  );
  return texts.flatMap((text) => z.array(schema).parse(JSON.parse(text)));
}

/** Reads the files, and dates every location and EVSE now so that their statuses count as live. */
export async function loadInventory(
  locationPaths: string[],
  tariffPaths: string[],
): Promise<Inventory> {
  const inventory: Inventory = {
    locations: await readObjects(locationPaths, locationSchema),
    tariffs: await readObjects(tariffPaths, partyObjectSchema),
    points: [],
    pointsByKey: new Map(),
    pointsByUid: new Map(),
  };
  const loadedAt = new Date().toISOString();
  for (const location of inventory.locations) {
    location.last_updated = loadedAt;
    for (const evse of location.evses ?? []) {
      evse.last_updated = loadedAt;
      const key = normalizeEvseId(
        evse.evse_id ?? location.party_id + location.id + evse.uid,
      );
      const point = { key, location, evse };
      inventory.points.push(point);
      inventory.pointsByKey.set(key, point);
      inventory.pointsByUid.set(evse.uid, [
        ...(inventory.pointsByUid.get(evse.uid) ?? []),
        point,
      ]);
    }
  }
  return inventory;
}

export function getSupply(connector: Connector): Supply {
  const currentType = connector.power_type === "DC" ? "DC" : "AC";
  const phaseCount = connector.power_type === "AC_3_PHASE" ? 3 : 1;
  const computedWatts =
    Math.min(connector.max_voltage ?? 0, currentType === "AC" ? 230 : 400) *
    (connector.max_amperage ?? 0) *
    phaseCount;
  const watts = connector.max_electric_power || computedWatts;
  return {
    currentType,
    ratedPowerKw: watts / 1000 || DEFAULT_POWER_KW[currentType],
  };
}
