// Loads the seed through the server's own commands and API.
import { mkdirSync } from "node:fs";
import path from "node:path";

import { execa } from "execa";

import { createDriver } from "../drivers";
import { SEED_NETWORKS } from "../seed/networks";
import { TEST_LOGIN } from "../test-login";
import { runQuery } from "./database";
import type { SeedFiles } from "./seed-files";

export interface SeedTarget {
  databaseUrl: string;
  directory: string;
  /** Runs `ohmward-server` with `args` against the stack's database. */
  runServerCommand(...args: string[]): Promise<unknown>;
}

export const PARTNER_NAME = "development-operator";
const OWN_NETWORK = "Ohmward";
/** The steps that write the road graph, which is a file and not part of the database. */
const ROAD_GRAPH_STEPS = ["roads", "city streets"];

async function createSeedStepTable(databaseUrl: string): Promise<void> {
  await runQuery(
    databaseUrl,
    "CREATE SCHEMA IF NOT EXISTS development; CREATE TABLE IF NOT EXISTS development.seed_steps (name text)",
  );
}

export async function resetRoadGraphSteps(databaseUrl: string): Promise<void> {
  await createSeedStepTable(databaseUrl);
  await runQuery(
    databaseUrl,
    "DELETE FROM development.seed_steps WHERE name = ANY($1)",
    [ROAD_GRAPH_STEPS],
  );
}

/** Runs `step` unless this database has completed it, and prints how long it took. */
export async function runSeedStep(
  { databaseUrl }: SeedTarget,
  name: string,
  step: () => Promise<unknown>,
): Promise<void> {
  await createSeedStepTable(databaseUrl);
  const completions = await runQuery(
    databaseUrl,
    "SELECT FROM development.seed_steps WHERE name = $1",
    [name],
  );
  if (completions.length > 0) return;

  console.log(`Seeding ${name}…`);
  const startTime = performance.now();
  await step();
  await runQuery(
    databaseUrl,
    "INSERT INTO development.seed_steps VALUES ($1)",
    [name],
  );
  console.log(
    `Seeded ${name} in ${((performance.now() - startTime) / 1000).toFixed(1)} s`,
  );
}

export async function importReferenceData(
  target: SeedTarget,
  files: SeedFiles,
): Promise<void> {
  await runSeedStep(target, "places", async () =>
    target.runServerCommand(
      "import",
      "places",
      await decompressFile(target, files.placesFile),
    ),
  );
  await runSeedStep(target, "vehicles", () =>
    target.runServerCommand("import", "vehicles", files.vehiclesFile),
  );
  await runSeedStep(target, "roads", () =>
    target.runServerCommand("import", "osm", files.roadsFile),
  );
}

export async function importOwnStations(
  target: SeedTarget,
  importFile: string,
): Promise<void> {
  await target.runServerCommand("own-stations", "import", importFile);
  const setPrice = (...args: string[]): Promise<unknown> =>
    target.runServerCommand(
      "price-lists",
      "set",
      "--network",
      OWN_NETWORK,
      ...args,
    );
  await setPrice("--current-type", "DC", "--per-kwh", "0.50");
  await setPrice(
    "--current-type",
    "AC",
    "--per-kwh",
    "0.39",
    "--per-min",
    "0.02",
  );
}

export async function createPlans(
  target: SeedTarget,
  files: SeedFiles,
): Promise<void> {
  const ownNetwork = {
    name: OWN_NETWORK,
    plan: { name: "Ohmward Plus", discountPct: 20, monthlyEur: 4.99 },
  };
  for (const { name, plan } of files.isSample
    ? [ownNetwork, ...SEED_NETWORKS]
    : [ownNetwork]) {
    if (!plan) continue;
    await target.runServerCommand(
      "plans",
      "set",
      plan.name,
      `--network=${name}`,
      `--discount-pct=${plan.discountPct}`,
      `--monthly-eur=${plan.monthlyEur}`,
    );
  }
}

export async function createTestLogin(serverUrl: string): Promise<void> {
  await createDriver(serverUrl, {
    ...TEST_LOGIN,
    hasCard: true,
    hasVehicle: true,
  });
}

/** Imports the open registers and the city extracts of a real data directory. */
export async function importRemainingData(
  target: SeedTarget,
  files: SeedFiles,
): Promise<void> {
  if (files.cityExtractFiles.length > 0) {
    await runSeedStep(target, "city streets", () =>
      target.runServerCommand(
        "import",
        "osm",
        files.roadsFile,
        ...files.cityExtractFiles,
      ),
    );
  }
  for (const { format, source, file, tariffsFile } of files.registerFiles) {
    await runSeedStep(target, source, async () => {
      const tariffArgs = tariffsFile
        ? ["--tariffs", await decompressFile(target, tariffsFile)]
        : [];
      await target.runServerCommand(
        "import",
        "stations",
        "--format",
        format,
        "--source",
        source,
        ...tariffArgs,
        await decompressFile(target, file),
      );
    });
  }
}

/** Returns `file`, or the path of its content when it is an `.xz` archive. */
export async function decompressFile(
  { directory }: Pick<SeedTarget, "directory">,
  file: string,
): Promise<string> {
  if (!file.endsWith(".xz")) return file;
  const outputFile = path.join(directory, "data", path.basename(file, ".xz"));
  mkdirSync(path.dirname(outputFile), { recursive: true });
  await execa("xz", ["--decompress", "--stdout", file], {
    stdout: { file: outputFile },
    buffer: false,
  });
  return outputFile;
}
