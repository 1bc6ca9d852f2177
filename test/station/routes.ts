import { Router } from "express";
import { z } from "zod";

import {
  pointStatusSchema,
  supplySchema,
} from "../../dev/operator/station-protocol";
import { behaviourSchema, type SimulatedPoint } from "./point";

type GetPoint = (evseId: string) => SimulatedPoint;

const startCommandSchema = z.object({
  tokenUid: z.string(),
  supply: supplySchema,
});
const statusSchema = z.object({ status: pointStatusSchema });
const endSchema = z.object({
  reason: z.enum(["local", "fault"]).default("local"),
  kwh: z.number().min(0).optional(),
  durationMinutes: z.number().min(0).optional(),
});
const tokenSchema = z.object({ uid: z.string() });
const otherCarSchema = z.object({
  socPct: z.number(),
  ageSeconds: z.number().min(0),
});

/** Receives the commands that the operator stand-in forwards. */
export function createCommandRouter(getPoint: GetPoint): Router {
  return Router()
    .post("/:evseId/start", (request, response) => {
      const command = startCommandSchema.parse(request.body);
      response.json({
        accepted: getPoint(request.params.evseId).handleStartCommand(command),
      });
    })
    .post("/:evseId/stop", (request, response) => {
      response.json({
        accepted: getPoint(request.params.evseId).handleStopCommand(),
      });
    });
}

/** Lets tests act on a point. Each endpoint responds once the point has reported the change. */
export function createControlRouter(getPoint: GetPoint): Router {
  return Router()
    .get("/:evseId", (request, response) => {
      const { status, commands, car } = getPoint(request.params.evseId);
      response.json({ status, commands, isCharging: car !== undefined });
    })
    .post("/:evseId/behaviour", (request, response) => {
      getPoint(request.params.evseId).behaviour = behaviourSchema.parse(
        request.body,
      );
      response.json({});
    })
    .post("/:evseId/status", async (request, response) => {
      await getPoint(request.params.evseId).setStatus(
        statusSchema.parse(request.body).status,
      );
      response.json({});
    })
    .post("/:evseId/end", async (request, response) => {
      const { reason, kwh, durationMinutes } = endSchema.parse(request.body);
      await getPoint(request.params.evseId).endAtStation(
        reason,
        kwh,
        durationMinutes,
      );
      response.json({});
    })
    .post("/:evseId/token", async (request, response) => {
      const { uid } = tokenSchema.parse(request.body);
      response.json({
        hasStarted: await getPoint(request.params.evseId).presentToken(uid),
      });
    })
    .post("/:evseId/other-car", async (request, response) => {
      const { socPct, ageSeconds } = otherCarSchema.parse(request.body);
      await getPoint(request.params.evseId).parkOtherCar(socPct, ageSeconds);
      response.json({});
    })
    .post("/:evseId/reset", async (request, response) => {
      await getPoint(request.params.evseId).reset();
      response.json({});
    });
}
