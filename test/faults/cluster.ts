// Two server instances on one database, with the card processor stand-in. All on loopback.
import { randomBytes } from "node:crypto";
import { mkdirSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { execa, type ResultPromise } from "execa";

import { LOOPBACK_HOST } from "../../dev/stack/addresses";
import { createDatabase, dropDatabase } from "../../dev/stack/database";
import {
  checkPortIsFree,
  type Environment,
  type ProcessGroup,
} from "../../dev/stack/processes";
import {
  getStackDirectory,
  SAMPLE_COMPANY_SETTINGS,
} from "../../dev/stack/stack";

const API_KEY = "cluster-api-key";
const WEBHOOK_KEY = "cluster-webhook-key-of-32-bytes.";
const RESTART_DELAY_MS = 300;

interface ClusterOptions {
  binary: string;
  /** The cluster uses this port and the next three. */
  basePort: number;
  databaseUrl: string;
  settings?: Environment;
}

export interface Cluster {
  instances: [Instance, Instance];
  processorUrl: string;
  databaseUrl: string;
  /** Holds the instances' logs. */
  directory: string;
  runCommand(...args: string[]): Promise<unknown>;
}

/** A server process that is restarted whenever it exits, until its group stops. */
export class Instance {
  readonly url: string;
  /** Exits that `kill` did not cause. */
  crashCount = 0;
  private subprocess?: ResultPromise;

  constructor(private readonly port: number) {
    this.url = `http://${LOOPBACK_HOST}:${port}`;
  }

  async keepRunning(
    binary: string,
    settings: Environment,
    directory: string,
    signal: AbortSignal,
  ): Promise<void> {
    const logFile = {
      file: path.join(directory, `server-${this.port}.log`),
      append: true,
    };
    while (!signal.aborted) {
      this.subprocess = execa(binary, ["serve"], {
        env: { ...settings, LISTEN_ADDRESS: `${LOOPBACK_HOST}:${this.port}` },
        stdout: logFile,
        stderr: logFile,
        buffer: false,
        reject: false,
        cancelSignal: signal,
        killSignal: "SIGKILL",
      });
      const { isTerminated } = await this.subprocess;
      if (!isTerminated) this.crashCount += 1;
      await sleep(RESTART_DELAY_MS);
    }
  }

  kill(): void {
    this.subprocess?.kill("SIGKILL");
  }
}

/** Replaces the database at `databaseUrl` with an empty one, and starts the programs in `group`. */
export async function startCluster(
  group: ProcessGroup,
  options: ClusterOptions,
): Promise<Cluster> {
  const { binary, basePort, databaseUrl } = options;
  await Promise.all(
    [0, 1, 2, 3].map((offset) => checkPortIsFree(basePort + offset)),
  );
  await dropDatabase(databaseUrl);
  await createDatabase(databaseUrl);
  const directory = getStackDirectory(databaseUrl);
  mkdirSync(directory, { recursive: true });

  const instances: Cluster["instances"] = [
    new Instance(basePort),
    new Instance(basePort + 1),
  ];
  const processorUrl = `http://${LOOPBACK_HOST}:${basePort + 2}`;
  const settings: Environment = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: "16",
    JWT_SECRET: randomBytes(32).toString("hex"),
    STORAGE_DIRECTORY: path.join(directory, "storage"),
    AUTH_REQUESTS_PER_MINUTE: "100000",
    CARD_PROCESSOR_URL: processorUrl,
    CARD_PROCESSOR_API_KEY: API_KEY,
    CARD_PROCESSOR_WEBHOOK_KEY: WEBHOOK_KEY,
    ...SAMPLE_COMPANY_SETTINGS,
    ...options.settings,
  };
  const runCommand = (...args: string[]): Promise<unknown> =>
    execa(binary, args, { env: settings });

  group.startScript("dev/card-processor/main.ts", [], {
    env: {
      PORT: String(basePort + 2),
      PAGE_PORT: String(basePort + 3),
      API_KEY,
      WEBHOOK_KEY,
      WEBHOOK_URL: `${instances[0].url}/webhooks/card-processor`,
    },
  });
  await runCommand("migrate");
  for (const instance of instances)
    void instance.keepRunning(binary, settings, directory, group.signal);
  await Promise.all(
    [processorUrl, ...instances.map(({ url }) => url)].map((url) =>
      group.waitForUrl(`${url}/health`),
    ),
  );
  return { instances, processorUrl, databaseUrl, directory, runCommand };
}
