/** The private protocol between the operator and the station stand-in behind it. */
import { z } from "zod";

export const pointStatusSchema = z.enum([
  "available",
  "occupied",
  "out_of_service",
]);
export type PointStatus = z.infer<typeof pointStatusSchema>;

export const supplySchema = z.object({
  ratedPowerKw: z.number().positive(),
  currentType: z.enum(["AC", "DC"]),
});
export type Supply = z.infer<typeof supplySchema>;

const meterReadingSchema = z.object({
  readAt: z.coerce.date(),
  /** Energy since the start of the charge. */
  kwh: z.number(),
  powerKw: z.number(),
  socPct: z.number().optional(),
});
export type MeterReading = z.infer<typeof meterReadingSchema>;

export const stationEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("status"), status: pointStatusSchema }),
  z.object({
    type: z.enum(["started", "meter", "ended"]),
    reading: meterReadingSchema,
  }),
]);
export type StationEvent = z.infer<typeof stationEventSchema>;

/** Returns `evseId` without case and separators, which is how both programs address a point. */
export function normalizeEvseId(evseId: string): string {
  return evseId.toUpperCase().replace(/[^A-Z0-9]/g, "");
}
