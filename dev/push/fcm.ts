import { randomUUID } from "node:crypto";

import express, { type Response, Router } from "express";
import { z } from "zod";

import { type SigningKeys, verifyJwt } from "./jwt";
import type { NotificationLog } from "./notifications";

const PROJECT_ID = "ohmward-dev";
const SCOPE = "https://www.googleapis.com/auth/firebase.messaging";
const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

const tokenRequestSchema = z.object({
  grant_type: z.literal("urn:ietf:params:oauth:grant-type:jwt-bearer"),
  assertion: z.string(),
});

const sendRequestSchema = z.object({
  message: z.object({
    token: z.string().min(1),
    notification: z.object({ title: z.string(), body: z.string() }),
    android: z.object({ ttl: z.string().regex(/^\d+s$/) }).optional(),
    data: z.record(z.string(), z.string()).default({}),
  }),
});

interface ServiceAccount {
  project_id: string;
  client_email: string;
  private_key: string;
  token_uri: string;
}

export function createServiceAccount(
  baseUrl: string,
  keys: SigningKeys,
): ServiceAccount {
  return {
    project_id: PROJECT_ID,
    client_email: "push@ohmward.example",
    private_key: keys.privateKey,
    token_uri: `${baseUrl}/token`,
  };
}

/** Serves the OAuth token endpoint and the FCM HTTP v1 send endpoint. */
export function createFcmRouter(
  account: ServiceAccount,
  keys: SigningKeys,
  log: NotificationLog,
): Router {
  const accessToken = randomUUID();

  return Router()
    .post("/token", express.urlencoded(), (request, response) => {
      const { data: form } = tokenRequestSchema.safeParse(request.body);
      const claims = form && verifyJwt(form.assertion, keys)?.claims;
      const isValid =
        claims?.iss === account.client_email &&
        claims.aud === account.token_uri &&
        claims.scope === SCOPE &&
        Number(claims.exp) > Date.now() / 1000;
      if (!isValid) {
        response.status(400).json({ error: "invalid_grant" });
        return;
      }
      response.json({
        access_token: accessToken,
        token_type: "Bearer",
        expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      });
    })
    .post(
      `/v1/projects/${PROJECT_ID}/messages\\:send`,
      express.json({ limit: 4096 }),
      (request, response) => {
        if (request.get("authorization") !== `Bearer ${accessToken}`) {
          sendError(response, 401, "UNAUTHENTICATED");
          return;
        }
        const message = sendRequestSchema.safeParse(request.body).data?.message;
        if (!message) {
          sendError(response, 400, "INVALID_ARGUMENT");
          return;
        }
        const id = log.add({
          platform: "android",
          token: message.token,
          ...message.notification,
          data: JSON.parse(message.data.body ?? "{}"),
        });
        response.json({ name: `projects/${PROJECT_ID}/messages/${id}` });
      },
    );
}

function sendError(response: Response, code: number, status: string): void {
  response.status(code).json({ error: { code, status, message: status } });
}
