import { z } from "zod";

import { LOOPBACK_HOST } from "../stack/addresses";

const fileListSchema = z.string().transform((paths) => paths.split(","));

const environmentSchema = z.object({
  OPERATOR_PORT: z.coerce.number().int(),
  /** Comma-separated paths of JSON arrays of OCPI Locations, plain or `.xz`. */
  OPERATOR_LOCATIONS_FILES: fileListSchema,
  /** Comma-separated paths of JSON arrays of OCPI Tariffs, plain or `.xz`. */
  OPERATOR_TARIFFS_FILES: fileListSchema,
  /** The OCPI credentials token A, with which the eMSP registers. */
  OPERATOR_REGISTRATION_TOKEN: z.string().min(1),
  OPERATOR_STATUS_CHANGES_PER_SECOND: z.coerce.number().min(0).default(0),
  /** The base URL of the station stand-in. */
  STATION_URL: z.url(),
});

export const settings = environmentSchema.parse(process.env);

export const operatorUrl = `http://${LOOPBACK_HOST}:${settings.OPERATOR_PORT}`;
