// Stand-ins for APNs and FCM on loopback. `docs/alerts.md` describes their use.
import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import express from "express";
import { z } from "zod";

import { LOOPBACK_HOST } from "../stack/addresses";
import { APNS_CREDENTIALS, createApnsServer } from "./apns";
import { createFcmRouter, createServiceAccount } from "./fcm";
import { generateSigningKeys } from "./jwt";
import { NotificationLog } from "./notifications";

const optionsSchema = z.object({
  port: z.coerce.number().int(),
  "apns-port": z.coerce.number().int(),
  "key-directory": z.string(),
});

function writeKeyFile(directory: string, name: string, text: string): string {
  const file = path.resolve(directory, name);
  mkdirSync(directory, { recursive: true });
  writeFileSync(file, text, { mode: 0o600 });
  return file;
}

async function startPushServices(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: "string" },
      "apns-port": { type: "string" },
      "key-directory": { type: "string" },
    },
  });
  const {
    port,
    "apns-port": apnsPort,
    "key-directory": keyDirectory,
  } = optionsSchema.parse(values);

  const log = new NotificationLog();
  const apnsKeys = generateSigningKeys("ES256");
  const fcmKeys = generateSigningKeys("RS256");
  const fcmUrl = `http://${LOOPBACK_HOST}:${port}`;
  const account = createServiceAccount(fcmUrl, fcmKeys);

  const apnsServer = createApnsServer(apnsKeys, log);
  await once(apnsServer.listen(apnsPort, LOOPBACK_HOST), "listening");

  const app = express()
    .use(createFcmRouter(account, fcmKeys, log))
    .get("/notifications", (request, response) => {
      const token = z.string().optional().parse(request.query.token);
      // The browser preview polls this list in place of a phone's push service.
      response.set("Access-Control-Allow-Origin", "*").json(log.list(token));
    });
  await once(app.listen(port, LOOPBACK_HOST), "listening");

  const serverSettings = {
    APNS_URL: `http://${LOOPBACK_HOST}:${apnsPort}`,
    APNS_KEY_FILE: writeKeyFile(keyDirectory, "apns.p8", apnsKeys.privateKey),
    APNS_KEY_ID: APNS_CREDENTIALS.keyId,
    APNS_TEAM_ID: APNS_CREDENTIALS.teamId,
    APNS_TOPIC: APNS_CREDENTIALS.topic,
    FCM_URL: fcmUrl,
    FCM_SERVICE_ACCOUNT_FILE: writeKeyFile(
      keyDirectory,
      "service-account.json",
      JSON.stringify(account),
    ),
  };
  console.log(JSON.stringify(serverSettings));
}

void startPushServices();
