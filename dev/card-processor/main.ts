// A stand-in for a Hyperswitch card processor. `docs/billing.md` lists its settings and test cards.
import { once } from "node:events";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

import express from "express";
import { z } from "zod";

import { LOOPBACK_HOST } from "../stack/addresses";
import { createApiRouter, handleError } from "./api";
import { createControlRouter } from "./control";
import { FaultInjector } from "./faults";
import { createHostedPageRouter } from "./hosted-page";
import { Ledger } from "./ledger";
import { registerWebhooks } from "./webhooks";

const settingsSchema = z.object({
  PORT: z.coerce.number().int(),
  PAGE_PORT: z.coerce.number().int(),
  PAGE_HOST: z.string().default(LOOPBACK_HOST),
  PAGE_URL: z.url().optional(),
  API_KEY: z.string(),
  WEBHOOK_URL: z.url().optional(),
  WEBHOOK_KEY: z.string().optional(),
  STATE_FILE: z.string().optional(),
});

function openLedger(stateFile: string | undefined): Ledger {
  if (!stateFile) return new Ledger();
  const ledger = new Ledger(
    existsSync(stateFile)
      ? JSON.parse(readFileSync(stateFile, "utf8"))
      : undefined,
  );
  const saveLedger = (): void =>
    writeFileSync(stateFile, JSON.stringify(ledger.getSnapshot()));
  return ledger
    .on("payment", saveLedger)
    .on("refund", saveLedger)
    .on("card", saveLedger);
}

async function startProcessor(): Promise<void> {
  const settings = settingsSchema.parse(process.env);
  const pageUrl =
    settings.PAGE_URL ?? `http://${LOOPBACK_HOST}:${settings.PAGE_PORT}`;
  const ledger = openLedger(settings.STATE_FILE);
  const faults = new FaultInjector();

  if (settings.WEBHOOK_URL && settings.WEBHOOK_KEY) {
    registerWebhooks(ledger, {
      url: settings.WEBHOOK_URL,
      key: settings.WEBHOOK_KEY,
      pageUrl,
    });
  }

  // The card page has its own listener, so that a phone can reach it but not the API.
  const page = express().use(createHostedPageRouter(ledger), handleError);
  await once(page.listen(settings.PAGE_PORT, settings.PAGE_HOST), "listening");

  express()
    .use(express.json())
    .get("/health", (_request, response) => {
      response.send("health is good");
    })
    .use("/control", createControlRouter(ledger, faults))
    .use(
      createApiRouter({ ledger, faults, apiKey: settings.API_KEY, pageUrl }),
      handleError,
    )
    .listen(settings.PORT, LOOPBACK_HOST, (error) => {
      if (error) throw error;
    });
}

void startProcessor();
