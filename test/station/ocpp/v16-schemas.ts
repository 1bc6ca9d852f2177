// The fields that a charger reads from the OCPP 1.6 messages of the central system.
import { z } from "zod";

export const authorizeResultSchema = z.object({
  idTagInfo: z.object({ status: z.string() }),
});
export const startResultSchema = authorizeResultSchema.extend({
  transactionId: z.number(),
});
export const remoteStartSchema = z.object({
  connectorId: z.number(),
  idTag: z.string(),
});
export const remoteStopSchema = z.object({ transactionId: z.number() });
