/** A charge point operator that speaks OCPI 2.2.1. `settings.ts` lists its environment variables. */
import express from "express";

import { LOOPBACK_HOST } from "../stack/addresses";
import { EmspClient } from "./emsp-client";
import { loadInventory, type Point } from "./inventory";
import { createOcpiRouter } from "./ocpi-routes";
import { SessionStore } from "./session-store";
import { operatorUrl, settings } from "./settings";
import { createStationRouter } from "./station-routes";
import { startStatusChanges } from "./status-changes";

async function startOperator(): Promise<void> {
  const inventory = await loadInventory(
    settings.OPERATOR_LOCATIONS_FILES,
    settings.OPERATOR_TARIFFS_FILES,
  );
  const emsp = new EmspClient();
  const sessions = new SessionStore(emsp);
  const controlledPoints = new Set<Point>();

  const changesPerSecond = settings.OPERATOR_STATUS_CHANGES_PER_SECOND;
  if (changesPerSecond > 0) {
    startStatusChanges(
      inventory.points,
      controlledPoints,
      emsp,
      changesPerSecond,
    );
  }

  express()
    .set("etag", false)
    .use(express.json())
    .get("/health", (_request, response) => response.json({}))
    .use("/ocpi", createOcpiRouter(inventory, sessions, emsp))
    .use(
      "/stations",
      createStationRouter(inventory, sessions, emsp, controlledPoints),
    )
    .listen(settings.OPERATOR_PORT, LOOPBACK_HOST, (error) => {
      if (error) throw error;
      console.log(
        `Operator serves ${inventory.points.length} points at ${operatorUrl}`,
      );
    });
}

void startOperator();
