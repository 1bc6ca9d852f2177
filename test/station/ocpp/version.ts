import { z } from "zod";

import {
  supplySchema,
  type MeterReading,
} from "../../../dev/operator/station-protocol";
import type { SimulatedPoint } from "../point";
import type { Connection } from "./connection";

/** The reading of every point's energy register when the stand-in starts. */
export const INITIAL_REGISTER_WH = 1_250_000;

export const pointDefinitionSchema = z.object({
  /** The `connectorId` in OCPP 1.6 and the `evseId` in 2.0.1. */
  number: z.number().int().positive(),
  evseId: z.string(),
  supply: supplySchema,
  /** Occupies the point with another driver's car, at this state of charge. */
  otherCarSocPct: z.number().optional(),
});
export type PointDefinition = z.infer<typeof pointDefinitionSchema>;

/** What differs between the OCPP versions. */
export interface OcppVersion {
  bootNotification: object;
  /** Creates the points and registers the handlers of their commands. */
  createPoints(
    connection: Connection,
    definitions: PointDefinition[],
  ): (PointDefinition & { point: SimulatedPoint })[];
}

interface Sample {
  measurand: string;
  unit: string;
  value: number;
}

export function getRegisterWh(startWh: number, reading: MeterReading): number {
  return startWh + Math.round(reading.kwh * 1000);
}

export function listSamples(startWh: number, reading: MeterReading): Sample[] {
  const samples = [
    {
      measurand: "Energy.Active.Import.Register",
      unit: "Wh",
      value: getRegisterWh(startWh, reading),
    },
    { measurand: "Power.Active.Import", unit: "kW", value: reading.powerKw },
  ];
  return reading.socPct === undefined
    ? samples
    : [
        ...samples,
        { measurand: "SoC", unit: "Percent", value: reading.socPct },
      ];
}

export function formatCommandResult(isAccepted: boolean | undefined): object {
  return { status: isAccepted ? "Accepted" : "Rejected" };
}
