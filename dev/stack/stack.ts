// The server with its database, seed and every stand-in.
import { randomBytes } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";

import { execa } from "execa";

import { writeOwnStationFiles } from "../own-stations";
import {
  getStackAddresses,
  LOOPBACK_HOST,
  type StackAddresses,
} from "./addresses";
import { createDatabase, dropDatabase } from "./database";
import { forwardToLoopback } from "./forwarder";
import { WORK_DIRECTORY } from "./paths";
import {
  checkPortIsFree,
  type Environment,
  type ProcessGroup,
} from "./processes";
import type { SeedFiles } from "./seed-files";
import {
  createPlans,
  createTestLogin,
  importOwnStations,
  importReferenceData,
  PARTNER_NAME,
  resetRoadGraphSteps,
  runSeedStep,
  type SeedTarget,
} from "./seeding";
import {
  OPERATOR_REGISTRATION_TOKEN,
  type StandInContext,
  startCardProcessor,
  startIdentityProvider,
  startMailServer,
  startOperator,
  startPushServices,
  startStation,
} from "./stand-ins";

export interface StackOptions {
  binary: string;
  basePort: number;
  databaseUrl: string;
  seedFiles: SeedFiles;
  /** The address at which a phone reaches this machine. Without it, everything stays on loopback. */
  publicHost?: string;
  statusChangesPerSecond?: number;
  /** Overrides of the server's settings. */
  settings?: Environment;
}

export interface Stack extends SeedTarget, StackAddresses {
  /** The server's settings. */
  settings: Environment;
}

export const SAMPLE_COMPANY_SETTINGS: Environment = {
  SELLER_NAME: "Ohmward (development)",
  SELLER_ADDRESS: "Example Street 1, 1000 AA Example, Netherlands",
  SELLER_VAT_ID: "NL000000000B00",
  SUPPORT_EMAIL: "support@example.com",
  // A number that Ofcom reserves for fiction.
  SUPPORT_PHONE: "+442079460000",
  PRIVACY_URL: "https://example.com/privacy",
  TERMS_URL: "https://example.com/terms",
};

/** Returns the directory of the files that belong with the database at `databaseUrl`. */
export function getStackDirectory(databaseUrl: string): string {
  return path.join(
    WORK_DIRECTORY,
    path.basename(new URL(databaseUrl).pathname),
  );
}

/** Deletes a stack's database and files. */
export async function deleteStack(databaseUrl: string): Promise<void> {
  await dropDatabase(databaseUrl);
  rmSync(getStackDirectory(databaseUrl), { recursive: true, force: true });
}

/** Starts the stack in `group`. The station stand-in starts last, so its `/health` tells readiness. */
export async function startStack(
  group: ProcessGroup,
  options: StackOptions,
): Promise<Stack> {
  const {
    binary,
    databaseUrl,
    seedFiles,
    publicHost = LOOPBACK_HOST,
    statusChangesPerSecond = 0,
  } = options;
  const addresses = getStackAddresses(options.basePort);
  await checkPortIsFree(addresses.ports.server);
  await createDatabase(databaseUrl);
  const directory = await prepareDirectory(databaseUrl);

  const context: StandInContext = {
    ...addresses,
    group,
    directory,
    publicHost,
  };
  const [, ...standInSettings] = await Promise.all([
    startOperator(context, { ...seedFiles, statusChangesPerSecond }),
    startCardProcessor(context),
    startPushServices(context),
    startMailServer(context),
    startIdentityProvider(context),
  ]);
  const settings: Environment = Object.assign(
    createServerSettings(context, databaseUrl),
    ...standInSettings,
    options.settings,
  );
  const stack: Stack = {
    ...addresses,
    databaseUrl,
    directory,
    settings,
    runServerCommand: async (...args) => {
      await execa(binary, args, {
        env: settings,
        stdout: "inherit",
        stderr: "inherit",
        cancelSignal: group.signal,
      });
    },
  };

  await stack.runServerCommand("migrate");
  await importReferenceData(stack, seedFiles);
  const { importFile, chargersFile } = await writeOwnStationFiles(directory);
  await runSeedStep(stack, "own stations", () =>
    importOwnStations(stack, importFile),
  );

  group.startProgram("The server", binary, ["serve"], { env: settings });
  await group.waitForUrl(`${stack.urls.server}/health`);
  if (publicHost !== LOOPBACK_HOST)
    await forwardToLoopback(publicHost, stack.ports.server);

  // The operator stand-in keeps no state, so it is registered at every start.
  await stack.runServerCommand(
    "partners",
    "register",
    PARTNER_NAME,
    `--versions-url=${stack.urls.operator}/ocpi/versions`,
    `--token=${OPERATOR_REGISTRATION_TOKEN}`,
  );
  await runSeedStep(stack, "partner stations", () =>
    stack.runServerCommand("partners", "pull", PARTNER_NAME),
  );
  await runSeedStep(stack, "plans", () => createPlans(stack, seedFiles));
  await runSeedStep(stack, "the test login", () =>
    createTestLogin(stack.urls.server),
  );
  await startStation(context, chargersFile);
  return stack;
}

async function prepareDirectory(databaseUrl: string): Promise<string> {
  const directory = getStackDirectory(databaseUrl);
  if (!existsSync(directory)) {
    // The road graph was in the directory, so it has to be imported again.
    await resetRoadGraphSteps(databaseUrl);
    mkdirSync(directory, { recursive: true });
  }
  return directory;
}

function createServerSettings(
  { ports, urls, directory, publicHost }: StandInContext,
  databaseUrl: string,
): Environment {
  const secretFile = path.join(directory, "jwt-secret");
  if (!existsSync(secretFile))
    writeFileSync(secretFile, randomBytes(32).toString("hex"), { mode: 0o600 });

  return {
    ...SAMPLE_COMPANY_SETTINGS,
    DATABASE_URL: databaseUrl,
    JWT_SECRET: readFileSync(secretFile, "utf8"),
    LISTEN_ADDRESS: `${LOOPBACK_HOST}:${ports.server}`,
    PUBLIC_URL: `http://${publicHost}:${ports.server}`,
    OCPI_PUBLIC_URL: urls.server,
    STORAGE_DIRECTORY: path.join(directory, "storage"),
    CORS_ORIGINS: [LOOPBACK_HOST, "localhost", publicHost]
      .map((host) => `http://${host}:${ports.preview}`)
      .join(","),
  };
}
