import { Router, type ErrorRequestHandler, type RequestHandler } from "express";
import { z } from "zod";

import { createCommandRouter } from "./command-routes";
import { credentialsSchema, type EmspClient } from "./emsp-client";
import type { Inventory } from "./inventory";
import type { SessionStore } from "./session-store";
import { operatorUrl, settings } from "./settings";
import {
  formatAuthorization,
  sendData,
  sendError,
  sendPage,
} from "./transport";

const VERSION_URL = `${operatorUrl}/ocpi/2.2.1`;
const MODULE_ROLES = {
  credentials: "RECEIVER",
  locations: "SENDER",
  tariffs: "SENDER",
  sessions: "SENDER",
  cdrs: "SENDER",
  commands: "RECEIVER",
};

/** Returns one CPO role for each party that owns a location or a tariff. */
function listRoles({ locations, tariffs }: Inventory): object[] {
  const operatorNames = new Map(
    locations.map((location) => [location.party_id, location.operator?.name]),
  );
  const parties = new Map(
    [...locations, ...tariffs].map((object) => [
      object.country_code + object.party_id,
      object,
    ]),
  );
  return [...parties.values()].map(({ country_code, party_id }) => ({
    role: "CPO",
    country_code,
    party_id,
    business_details: { name: operatorNames.get(party_id) ?? party_id },
  }));
}

const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  const [httpStatus, statusCode] =
    error instanceof z.ZodError ? [400, 2001] : [500, 3000];
  sendError(response, httpStatus, statusCode, String(error));
};

export function createOcpiRouter(
  inventory: Inventory,
  sessions: SessionStore,
  emsp: EmspClient,
): Router {
  const router = Router();

  const requireToken: RequestHandler = (request, response, next) => {
    const token =
      emsp.registration?.inboundToken ?? settings.OPERATOR_REGISTRATION_TOKEN;
    if (request.get("Authorization") !== formatAuthorization(token)) {
      sendError(
        response,
        401,
        2000,
        "Unknown token in the Authorization header",
      );
      return;
    }
    for (const header of ["X-Request-ID", "X-Correlation-ID"]) {
      response.set(header, z.uuid().parse(request.get(header)));
    }
    next();
  };

  const requireRegistration: RequestHandler = (_request, response, next) => {
    if (emsp.registration) next();
    else
      sendError(
        response,
        401,
        2000,
        "The registration token is not valid for this module",
      );
  };

  const exchangeCredentials: RequestHandler = async (request, response) => {
    const expectedMethod = emsp.registration ? "PUT" : "POST";
    if (request.method !== expectedMethod) {
      sendError(
        response,
        405,
        2000,
        `The registration state allows only ${expectedMethod}`,
      );
      return;
    }
    const credentials = credentialsSchema.parse(request.body);
    sendData(response, {
      token: await emsp.register(credentials),
      url: `${operatorUrl}/ocpi/versions`,
      roles: listRoles(inventory),
    });
  };

  router.use(requireToken);
  router.get("/versions", (_request, response) => {
    sendData(response, [{ version: "2.2.1", url: VERSION_URL }]);
  });
  router.get("/2.2.1", (_request, response) => {
    const endpoints = Object.entries(MODULE_ROLES).map(
      ([identifier, role]) => ({
        identifier,
        role,
        url: `${VERSION_URL}/${identifier}`,
      }),
    );
    sendData(response, { version: "2.2.1", endpoints });
  });
  router
    .route("/2.2.1/credentials")
    .post(exchangeCredentials)
    .put(exchangeCredentials);

  router.use(requireRegistration);
  router.delete("/2.2.1/credentials", (_request, response) => {
    emsp.registration = undefined;
    sendData(response, undefined);
  });
  router.get("/2.2.1/locations", (request, response) => {
    sendPage(request, response, inventory.locations);
  });
  router.get("/2.2.1/tariffs", (request, response) => {
    sendPage(request, response, inventory.tariffs);
  });
  router.get("/2.2.1/sessions", (request, response) => {
    sendPage(request, response, [...sessions.sessionsById.values()]);
  });
  router.get("/2.2.1/cdrs", (request, response) => {
    sendPage(request, response, sessions.cdrs);
  });
  router.use("/2.2.1/commands", createCommandRouter(inventory, sessions, emsp));
  router.use(handleError);

  return router;
}
