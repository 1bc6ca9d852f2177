import { z } from "zod";

import { normalizeEvseId } from "../../../dev/operator/station-protocol";
import type { SimulatedPoint } from "../point";
import { createStrictClient } from "./client";
import { Connection } from "./connection";
import { ocpp16 } from "./v16";
import { ocpp201 } from "./v201";
import { pointDefinitionSchema } from "./version";

const VERSIONS = { "ocpp1.6": ocpp16, "ocpp2.0.1": ocpp201 };

export const chargerSchema = z.object({
  identity: z.string(),
  password: z.string(),
  protocol: z.enum(["ocpp1.6", "ocpp2.0.1"]),
  points: z.array(pointDefinitionSchema),
});
export type Charger = z.infer<typeof chargerSchema>;

const bootResultSchema = z.object({
  status: z.literal("Accepted"),
  interval: z.number(),
});

/** Connects `charger`, boots it, reports its statuses, and adds its points to `pointsByKey`. */
export async function startCharger(
  charger: Charger,
  endpoint: string,
  pointsByKey: Map<string, SimulatedPoint>,
): Promise<void> {
  const { identity, password, protocol } = charger;
  const connection = new Connection(
    createStrictClient({ endpoint, identity, password, protocol }),
  );
  const version = VERSIONS[protocol];
  const entries = version.createPoints(connection, charger.points);
  void connection.stayConnected();

  const { interval } = bootResultSchema.parse(
    await connection.call("BootNotification", version.bootNotification),
  );
  setInterval(() => void connection.call("Heartbeat", {}), interval * 1000);

  for (const { evseId, supply, otherCarSocPct, point } of entries) {
    pointsByKey.set(normalizeEvseId(evseId), point);
    if (otherCarSocPct === undefined) await point.setStatus("available");
    else point.chargeOtherCars(supply, otherCarSocPct);
  }
}
