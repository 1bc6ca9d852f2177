// Starts the programs that stand in for outside systems. Each returns the server's settings for it.
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

import { LOOPBACK_HOST, type StackAddresses } from "./addresses";
import type { Environment, ProcessGroup } from "./processes";

export interface StandInContext extends StackAddresses {
  group: ProcessGroup;
  directory: string;
  /** The address at which a phone or browser reaches this machine. */
  publicHost: string;
}

export const OPERATOR_REGISTRATION_TOKEN = "development-registration-token";
const CARD_PROCESSOR_API_KEY = "development-api-key";
const CARD_PROCESSOR_WEBHOOK_KEY = "development-webhook-key-of-32-bytes";

export async function startCardProcessor({
  group,
  ports,
  urls,
  directory,
  publicHost,
}: StandInContext): Promise<Environment> {
  group.startScript("dev/card-processor/main.ts", [], {
    env: {
      PORT: String(ports.cardProcessor),
      PAGE_PORT: String(ports.cardPage),
      PAGE_HOST: publicHost,
      PAGE_URL: `http://${publicHost}:${ports.cardPage}`,
      API_KEY: CARD_PROCESSOR_API_KEY,
      WEBHOOK_URL: `${urls.server}/webhooks/card-processor`,
      WEBHOOK_KEY: CARD_PROCESSOR_WEBHOOK_KEY,
      STATE_FILE: path.join(directory, "card-processor.json"),
    },
  });
  await group.waitForUrl(`${urls.cardProcessor}/health`);
  return {
    CARD_PROCESSOR_URL: urls.cardProcessor,
    CARD_PROCESSOR_API_KEY,
    CARD_PROCESSOR_WEBHOOK_KEY,
  };
}

export async function startPushServices({
  group,
  ports,
  directory,
}: StandInContext): Promise<Environment> {
  const args = [
    "--port",
    String(ports.push),
    "--apns-port",
    String(ports.apns),
    "--key-directory",
    path.join(directory, "push-keys"),
  ];
  const { stdout } = group.startScript("dev/push/main.ts", args, {
    stdout: "pipe",
  });
  const [settingsLine] = await once(createInterface(stdout!), "line", {
    signal: group.signal,
  });
  return JSON.parse(settingsLine);
}

export async function startMailServer({
  group,
  ports,
  urls,
}: StandInContext): Promise<Environment> {
  group.startScript("dev/mail/main.ts", [], {
    env: { PORT: String(ports.mail), SMTP_PORT: String(ports.smtp) },
  });
  await group.waitForUrl(`${urls.mail}/messages`);
  return {
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    MAIL_FROM: "Ohmward <hello@example.com>",
  };
}

export async function startIdentityProvider({
  group,
  ports,
  urls,
  publicHost,
}: StandInContext): Promise<Environment> {
  const provider = {
    id: "example",
    name: "Example ID",
    issuer: urls.identityProvider,
    clientId: "ohmward",
    clientSecret: "development-secret",
  };
  group.startScript("dev/identity-provider/main.ts", [], {
    env: {
      PORT: String(ports.identityProvider),
      CLIENT_ID: provider.clientId,
      CLIENT_SECRET: provider.clientSecret,
      REDIRECT_URL: `http://${publicHost}:${ports.server}/auth/providers/callback`,
    },
    // It prints a warning about each of its development defaults.
    stdout: "ignore",
    stderr: "ignore",
  });
  await group.waitForUrl(
    `${urls.identityProvider}/.well-known/openid-configuration`,
  );
  return { OIDC_PROVIDERS: JSON.stringify([provider]) };
}

export async function startOperator(
  { group, ports, urls }: StandInContext,
  options: {
    locationsFile: string;
    tariffsFile: string;
    statusChangesPerSecond: number;
  },
): Promise<void> {
  group.startScript("dev/operator/main.ts", [], {
    env: {
      OPERATOR_PORT: String(ports.operator),
      OPERATOR_LOCATIONS_FILES: options.locationsFile,
      OPERATOR_TARIFFS_FILES: options.tariffsFile,
      OPERATOR_REGISTRATION_TOKEN,
      OPERATOR_STATUS_CHANGES_PER_SECOND: String(
        options.statusChangesPerSecond,
      ),
      STATION_URL: urls.station,
    },
  });
  await group.waitForUrl(`${urls.operator}/health`);
}

export async function startStation(
  { group, ports, urls }: StandInContext,
  chargersFile: string,
): Promise<void> {
  group.startScript("test/station/main.ts", [], {
    env: {
      STATION_PORT: String(ports.station),
      OPERATOR_URL: urls.operator,
      STATION_CHARGERS_FILE: chargersFile,
      STATION_OCPP_URLS: `ws://${LOOPBACK_HOST}:${ports.server}/ocpp`,
    },
  });
  await group.waitForUrl(`${urls.station}/health`);
}
