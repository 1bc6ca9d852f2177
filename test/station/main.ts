/**
 * The station stand-in: every point behind the operator stand-in, and the own-platform chargers.
 * `settings.ts` lists its environment variables.
 */
import express from "express";
import { readFile } from "node:fs/promises";
import { z } from "zod";

import { normalizeEvseId } from "../../dev/operator/station-protocol";
import { LOOPBACK_HOST } from "../../dev/stack/addresses";
import { chargerSchema, startCharger } from "./ocpp/charger";
import { createOperatorReporter } from "./operator-reporter";
import { SimulatedPoint } from "./point";
import { createCommandRouter, createControlRouter } from "./routes";
import { settings } from "./settings";

const pointsByKey = new Map<string, SimulatedPoint>();

/** Returns the point with `evseId`. A point on no own-platform charger belongs to the operator. */
function getPoint(evseId: string): SimulatedPoint {
  const key = normalizeEvseId(evseId);
  const point =
    pointsByKey.get(key) ?? new SimulatedPoint(createOperatorReporter(key));
  pointsByKey.set(key, point);
  return point;
}

async function startChargers(path: string): Promise<void> {
  const chargers = z
    .array(chargerSchema)
    .parse(JSON.parse(await readFile(path, "utf8")));
  const urls = settings.STATION_OCPP_URLS;
  await Promise.all(
    chargers.map((charger, index) =>
      startCharger(
        charger,
        z.url().parse(urls[index % urls.length]),
        pointsByKey,
      ),
    ),
  );
}

async function startStation(): Promise<void> {
  if (settings.STATION_CHARGERS_FILE)
    await startChargers(settings.STATION_CHARGERS_FILE);

  express()
    .use(express.json())
    .get("/health", (_request, response) => response.json({}))
    .use("/commands", createCommandRouter(getPoint))
    .use("/points", createControlRouter(getPoint))
    .listen(settings.STATION_PORT, LOOPBACK_HOST, (error) => {
      if (error) throw error;
      console.log(`Station stand-in listens on port ${settings.STATION_PORT}`);
    });
}

void startStation();
