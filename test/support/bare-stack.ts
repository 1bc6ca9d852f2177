// A server on an empty database, for runs that bring their own data and stand-ins.
import { randomBytes } from "node:crypto";
import { mkdirSync } from "node:fs";
import path from "node:path";

import { execa } from "execa";

import { getStackAddresses, LOOPBACK_HOST } from "../../dev/stack/addresses";
import { createDatabase, getDatabaseUrl } from "../../dev/stack/database";
import {
  checkPortIsFree,
  type Environment,
  ProcessGroup,
} from "../../dev/stack/processes";
import {
  deleteStack,
  getStackDirectory,
  SAMPLE_COMPANY_SETTINGS,
} from "../../dev/stack/stack";
import type { StandInContext } from "../../dev/stack/stand-ins";

export interface BareStack extends StandInContext {
  binary: string;
  databaseUrl: string;
  settings: Environment;
  /** Runs `ohmward-server` with `args`, and returns its output. */
  runCommand(...args: string[]): Promise<string>;
  /** Starts the server with `standInSettings` added to `settings`. */
  startServer(standInSettings: Environment): Promise<void>;
}

/** Prepares a migrated database, runs `run`, and then stops all programs and deletes the data. */
export async function runWithBareStack(
  options: { name: string; binary: string; defaultBasePort: number },
  run: (stack: BareStack) => Promise<void>,
): Promise<void> {
  const basePort = Number(process.env.BASE_PORT ?? options.defaultBasePort);
  const addresses = getStackAddresses(basePort);
  const databaseUrl = getDatabaseUrl(`ohmward_${options.name}_${basePort}`);
  const directory = getStackDirectory(databaseUrl);
  const group = new ProcessGroup();
  const settings: Environment = {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomBytes(32).toString("hex"),
    LISTEN_ADDRESS: `${LOOPBACK_HOST}:${addresses.ports.server}`,
    STORAGE_DIRECTORY: path.join(directory, "storage"),
    ...SAMPLE_COMPANY_SETTINGS,
    RUST_LOG: "error",
  };
  const stack: BareStack = {
    ...addresses,
    binary: options.binary,
    group,
    directory,
    publicHost: LOOPBACK_HOST,
    databaseUrl,
    settings,
    runCommand: async (...args) =>
      (await execa(options.binary, args, { env: settings })).stdout,
    startServer: async (standInSettings) => {
      Object.assign(settings, standInSettings);
      group.startProgram("The server", options.binary, ["serve"], {
        env: settings,
      });
      await group.waitForUrl(`${addresses.urls.server}/health`);
    },
  };

  await checkPortIsFree(addresses.ports.server);
  await deleteStack(databaseUrl);
  await createDatabase(databaseUrl);
  mkdirSync(directory, { recursive: true });
  try {
    await stack.runCommand("migrate");
    await run(stack);
  } finally {
    await group.stop();
    await deleteStack(databaseUrl);
  }
}
