import { Router } from "express";
import { z } from "zod";

import type { EmspClient } from "./emsp-client";
import { getSupply, type Inventory, type Point } from "./inventory";
import { cdrTokenSchema, type SessionStore } from "./session-store";
import { stationEventSchema, type PointStatus } from "./station-protocol";

const EVSE_STATUSES: Record<PointStatus, string> = {
  available: "AVAILABLE",
  occupied: "CHARGING",
  out_of_service: "OUTOFORDER",
};

const tokenRequestSchema = z.object({ uid: z.string() });
const authorizationInfoSchema = z.object({
  allowed: z.string(),
  token: cdrTokenSchema,
  authorization_reference: z.string().optional(),
});

/** Receives what the station stand-in reports. Adds each point that reports to `controlledPoints`. */
export function createStationRouter(
  inventory: Inventory,
  sessions: SessionStore,
  emsp: EmspClient,
  controlledPoints: Set<Point>,
): Router {
  const router = Router();

  function getPoint(pointKey: string): Point {
    const point =
      sessions.authorizationsByPointKey.get(pointKey)?.point ??
      inventory.pointsByKey.get(pointKey);
    if (!point) throw new Error(`No EVSE has the id ${pointKey}`);
    controlledPoints.add(point);
    return point;
  }

  router.post("/:pointKey/events", async (request, response) => {
    const point = getPoint(request.params.pointKey);
    const event = stationEventSchema.parse(request.body);
    switch (event.type) {
      case "status":
        await emsp.publishStatus(point, EVSE_STATUSES[event.status]);
        break;
      case "started":
        await sessions.recordStart(point.key, event.reading);
        break;
      case "meter":
        await sessions.recordMeter(point.key, event.reading);
        break;
      case "ended":
        await sessions.recordEnd(point.key, event.reading);
        break;
    }
    response.json({});
  });

  /** Asks the eMSP about an RFID token. Responds with the point's supply, or null if refused. */
  router.post("/:pointKey/authorize", async (request, response) => {
    const point = getPoint(request.params.pointKey);
    const { uid } = tokenRequestSchema.parse(request.body);
    const url = `${emsp.getUrl("tokens", [uid, "authorize"])}?type=RFID`;
    const data = await emsp
      .request(point.location, "POST", url, {
        location_id: point.location.id,
        evse_uids: [point.evse.uid],
      })
      .catch((error: unknown) =>
        console.warn(`Token ${uid} was refused: ${String(error)}`),
      );
    const info = authorizationInfoSchema.optional().parse(data);
    const [connector] = point.evse.connectors;
    if (info?.allowed !== "ALLOWED" || !connector) {
      response.json(null);
      return;
    }
    sessions.authorizationsByPointKey.set(point.key, {
      point,
      connector,
      token: info.token,
      method: "AUTH_REQUEST",
      reference: info.authorization_reference,
    });
    response.json(getSupply(connector));
  });

  return router;
}
