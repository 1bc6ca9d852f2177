// `npm run dev`: the server, its stand-ins and Expo, until Ctrl-C.
import path from "node:path";

import { lanNetwork } from "lan-network";

import { TEST_CARDS } from "./card-processor/test-cards";
import { createDatabase, getDatabaseUrl } from "./stack/database";
import { installBasemap, startExpo } from "./stack/preview";
import { type ProcessGroup, runUntilInterrupted } from "./stack/processes";
import {
  findRealFiles,
  prepareSampleDirectory,
  prepareSampleFiles,
} from "./stack/seed-files";
import { importRemainingData } from "./stack/seeding";
import { buildServer } from "./stack/server-binary";
import { type Stack, startStack } from "./stack/stack";
import { TEST_LOGIN } from "./test-login";

const DEFAULT_BASE_PORT = 8080;
const STATUS_CHANGES_PER_SECOND = 10;

async function startDevelopment(group: ProcessGroup): Promise<void> {
  const { BASE_PORT, DATABASE_URL, DEV_HOST, SEED_DATA_DIRECTORY } =
    process.env;
  const seedFiles = SEED_DATA_DIRECTORY
    ? findRealFiles(SEED_DATA_DIRECTORY)
    : prepareSampleFiles();
  const databaseUrl =
    DATABASE_URL ??
    getDatabaseUrl(seedFiles.isSample ? "ohmward_dev" : "ohmward_dev_real");
  const publicHost = DEV_HOST ?? (await lanNetwork({ noDhcp: true })).address;

  // Reports an unreachable PostgreSQL before the build, which takes minutes the first time.
  await createDatabase(databaseUrl);
  const stack = await startStack(group, {
    binary: await buildServer(),
    basePort: Number(BASE_PORT ?? DEFAULT_BASE_PORT),
    databaseUrl,
    seedFiles,
    publicHost,
    statusChangesPerSecond: STATUS_CHANGES_PER_SECOND,
  });

  installBasemap(path.join(prepareSampleDirectory(), "basemap.json"));
  const expoSettings = {
    EXPO_PUBLIC_API_URL: `http://${publicHost}:${stack.ports.server}`,
    EXPO_PUBLIC_PUSH_STAND_IN_URL: stack.urls.push,
    REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
  };
  startExpo(
    group,
    ["--dev-client", "--port", String(stack.ports.preview)],
    expoSettings,
    "inherit",
  );
  await group.waitForUrl(`${stack.urls.preview}/preview.html`);
  printAddresses(stack, publicHost);

  await importRemainingData(stack, seedFiles);
}

function printAddresses({ urls, ports }: Stack, publicHost: string): void {
  console.log(`
Ohmward is running. Ctrl-C stops everything.

  Browser preview   ${urls.preview}/preview.html
  Phone             open http://${publicHost}:${ports.preview} in the development build
  API               http://${publicHost}:${ports.server}
  Sent mail         ${urls.mail}/messages

  Test login        ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  Approving card    ${TEST_CARDS.visa.number}
  Declining card    ${TEST_CARDS.insufficientFunds.number}
`);
}

void runUntilInterrupted(startDevelopment);
