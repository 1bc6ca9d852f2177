import express, { type Router } from "express";

import { type FaultInjector, faultSettingsSchema } from "./faults";
import type { Ledger } from "./ledger";

/** Endpoints for tests, which Hyperswitch does not have. */
export function createControlRouter(
  ledger: Ledger,
  faults: FaultInjector,
): Router {
  return express
    .Router()
    .get("/ledger", (_request, response) => {
      response.json(ledger.getSnapshot());
    })
    .get("/faults", (_request, response) => {
      response.json(faults.counts);
    })
    .put("/faults", (request, response) => {
      faults.configure(faultSettingsSchema.parse(request.body));
      response.status(204).end();
    });
}
