import { Router } from "express";
import { z } from "zod";

import { postJson } from "../http";
import type { EmspClient } from "./emsp-client";
import { getSupply, type Inventory } from "./inventory";
import {
  cdrTokenSchema,
  type Authorization,
  type SessionStore,
} from "./session-store";
import { settings } from "./settings";
import { sendData, sendError } from "./transport";

const RESULT_TIMEOUT_SECONDS = 30;

const startSessionSchema = z.object({
  response_url: z.url().max(255),
  token: cdrTokenSchema,
  location_id: z.string().max(36),
  evse_uid: z.string().max(36),
  connector_id: z.string().max(36),
  authorization_reference: z.string().max(36).optional(),
});
const stopSessionSchema = z.object({
  response_url: z.url().max(255),
  session_id: z.string(),
});
const stationReplySchema = z.object({ accepted: z.boolean() });

/** Returns the OCPI CommandResultType for the reply of the station stand-in. */
async function forwardCommand(
  pointKey: string,
  command: string,
  body: object,
): Promise<string> {
  try {
    const url = `${settings.STATION_URL}/commands/${pointKey}/${command}`;
    return stationReplySchema.parse(await postJson(url, body)).accepted
      ? "ACCEPTED"
      : "REJECTED";
  } catch (error) {
    console.warn(
      `Command "${command}" did not reach point ${pointKey}: ${String(error)}`,
    );
    return "FAILED";
  }
}

export function createCommandRouter(
  inventory: Inventory,
  sessions: SessionStore,
  emsp: EmspClient,
): Router {
  const router = Router();

  async function startCharge(authorization: Authorization): Promise<string> {
    const { point, connector } = authorization;
    if (["OUTOFORDER", "INOPERATIVE"].includes(point.evse.status))
      return "EVSE_INOPERATIVE";
    if (["CHARGING", "RESERVED", "BLOCKED"].includes(point.evse.status))
      return "EVSE_OCCUPIED";
    sessions.authorizationsByPointKey.set(point.key, authorization);
    return forwardCommand(point.key, "start", {
      tokenUid: authorization.token.uid,
      supply: getSupply(connector),
    });
  }

  router.post("/START_SESSION", async (request, response) => {
    const command = startSessionSchema.parse(request.body);
    const partyId = request.get("OCPI-to-party-id");
    const point = inventory.pointsByUid
      .get(command.evse_uid)
      ?.find(
        ({ location }) =>
          location.id === command.location_id && location.party_id === partyId,
      );
    const connector = point?.evse.connectors.find(
      ({ id }) => id === command.connector_id,
    );
    if (!point || !connector) {
      sendError(
        response,
        200,
        2003,
        "Unknown location_id, evse_uid or connector_id",
      );
      return;
    }
    sendData(response, { result: "ACCEPTED", timeout: RESULT_TIMEOUT_SECONDS });
    const result = await startCharge({
      point,
      connector,
      token: command.token,
      method: "COMMAND",
      reference: command.authorization_reference,
    });
    await emsp.push(point.location, "POST", command.response_url, { result });
  });

  router.post("/STOP_SESSION", async (request, response) => {
    const command = stopSessionSchema.parse(request.body);
    const charge = [...sessions.chargesByPointKey.values()].find(
      ({ id }) => id === command.session_id,
    );
    const result = charge ? "ACCEPTED" : "UNKNOWN_SESSION";
    sendData(response, { result, timeout: RESULT_TIMEOUT_SECONDS });
    if (!charge) return;
    await emsp.push(charge.point.location, "POST", command.response_url, {
      result: await forwardCommand(charge.point.key, "stop", {}),
    });
  });

  return router;
}
