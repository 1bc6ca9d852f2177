// Drivers with a saved card, each at their own charge point.
import { writeOwnStationFiles, type OwnStation } from "../../dev/own-stations";
import { createDriver } from "../../dev/drivers";
import { runQuery } from "../../dev/stack/database";
import type { Cluster } from "./cluster";
import {
  CHARGER_PASSWORD,
  connectCharger,
  type ScriptedPoint,
} from "./scripted-point";

export const PRICE = { centsPerKwh: 59, centsPerMin: 2 };
const NETWORK = "Cluster";
const POINTS_PER_CHARGER = 4;

export interface Driver {
  token: string;
  connectorId: string;
  point: ScriptedPoint;
  /** The instance to which the driver's charger is connected. */
  chargerServerUrl: string;
  /** The other instance. */
  serverUrl: string;
}

function createStation(index: number): OwnStation {
  const points = Array.from({ length: POINTS_PER_CHARGER }, (_, offset) => ({
    number: offset + 1,
    evseId: `DE*CLU*E${String(index * POINTS_PER_CHARGER + offset).padStart(5, "0")}`,
    supply: { ratedPowerKw: 300, currentType: "DC" as const },
  }));
  return {
    id: `S${index}`,
    name: `Station ${index}`,
    operator: NETWORK,
    address: `Example Street ${index}`,
    postalCode: "34117",
    city: "Kassel",
    countryCode: "DE",
    lat: 50.5 + index * 0.005,
    lon: 9.5,
    openingHours: "24/7",
    chargers: [
      {
        identity: `S${index}`,
        password: CHARGER_PASSWORD,
        protocol: "ocpp1.6",
        points,
      },
    ],
  };
}

/** Returns the connector ids in the order of the stations and their points. */
async function importStations(
  cluster: Cluster,
  stations: OwnStation[],
): Promise<string[]> {
  const { importFile } = await writeOwnStationFiles(
    cluster.directory,
    stations,
  );
  await cluster.runCommand("own-stations", "import", importFile);
  await cluster.runCommand(
    "price-lists",
    "set",
    `--network=${NETWORK}`,
    "--current-type=DC",
    `--per-kwh=${PRICE.centsPerKwh / 100}`,
    `--per-min=${PRICE.centsPerMin / 100}`,
  );
  const rows = await runQuery<{ id: string }>(
    cluster.databaseUrl,
    "SELECT connectors.id FROM connectors JOIN charge_points ON charge_points.id = charge_point_id ORDER BY evse_id",
  );
  return rows.map(({ id }) => id);
}

/** Creates `driverCount` drivers, rounded up to whole chargers. */
export async function createDrivers(
  cluster: Cluster,
  driverCount: number,
  signal: AbortSignal,
): Promise<Driver[]> {
  const stations = Array.from(
    { length: Math.ceil(driverCount / POINTS_PER_CHARGER) },
    (_, index) => createStation(index),
  );
  const connectorIds = await importStations(cluster, stations);

  const drivers: Driver[] = [];
  let [chargerInstance, otherInstance] = cluster.instances;
  for (const { id } of stations) {
    const [chargerServerUrl, serverUrl] = [
      chargerInstance.url,
      otherInstance.url,
    ];
    const points = await connectCharger(
      chargerServerUrl,
      id,
      POINTS_PER_CHARGER,
      signal,
    );
    const creations = points.map(async (point): Promise<Driver> => {
      const connectorId = connectorIds.shift();
      if (!connectorId) throw new Error(`Station ${id} was not imported`);
      const { token } = await createDriver(serverUrl, {
        hasCard: true,
        hasVehicle: true,
      });
      return { point, connectorId, chargerServerUrl, serverUrl, token };
    });
    drivers.push(...(await Promise.all(creations)));
    [chargerInstance, otherInstance] = [otherInstance, chargerInstance];
  }
  return drivers;
}
