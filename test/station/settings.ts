import { z } from "zod";

const environmentSchema = z.object({
  STATION_PORT: z.coerce.number().int(),
  STATION_METER_INTERVAL_MS: z.coerce.number().positive().default(2000),
  /** The base URL of the operator stand-in. */
  OPERATOR_URL: z.url(),
  /** The path of a JSON array of own-platform chargers to run; see `ocpp/charger.ts`. */
  STATION_CHARGERS_FILE: z.string().optional(),
  /** Comma-separated OCPP endpoints, such as `ws://127.0.0.1:3000/ocpp`. Assigned round-robin. */
  STATION_OCPP_URLS: z
    .string()
    .default("")
    .transform((urls) => urls.split(",")),
});

export const settings = environmentSchema.parse(process.env);
