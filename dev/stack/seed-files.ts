// The files that a stack imports: the generated sample, or real data from a directory.
import { createHash } from "node:crypto";
import {
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from "node:fs";
import path from "node:path";

import { generateSeed } from "../seed/generate";
import { PROJECT_DIRECTORY, WORK_DIRECTORY } from "./paths";

export interface RegisterFile {
  format: "ocpi" | "bnetza" | "irve" | "ocm-csv";
  source: string;
  file: string;
  tariffsFile?: string;
}

export interface SeedFiles {
  isSample: boolean;
  /** OCPI objects that the operator stand-in serves. */
  locationsFile: string;
  tariffsFile: string;
  roadsFile: string;
  placesFile: string;
  vehiclesFile: string;
  /** Imported after the stack has started, since they take minutes. */
  cityExtractFiles: string[];
  registerFiles: RegisterFile[];
}

/** Returns the directory of the generated sample, which is generated again when its source changes. */
export function prepareSampleDirectory(): string {
  const sourceDirectory = path.join(PROJECT_DIRECTORY, "dev/seed");
  const hash = createHash("sha256");
  for (const name of readdirSync(sourceDirectory).sort())
    hash.update(readFileSync(path.join(sourceDirectory, name)));
  hash.update(
    readFileSync(path.join(PROJECT_DIRECTORY, "client/lib/geography.ts")),
  );

  const directory = path.join(
    WORK_DIRECTORY,
    `sample-${hash.digest("hex").slice(0, 12)}`,
  );
  if (!existsSync(directory)) {
    const partialDirectory = `${directory}-${process.pid}`;
    generateSeed(partialDirectory);
    // Another process may have finished first.
    if (existsSync(directory)) rmSync(partialDirectory, { recursive: true });
    else renameSync(partialDirectory, directory);
  }
  return directory;
}

export function prepareSampleFiles(): SeedFiles {
  const directory = prepareSampleDirectory();
  return {
    isSample: true,
    locationsFile: path.join(directory, "locations.json"),
    tariffsFile: path.join(directory, "tariffs.json"),
    roadsFile: path.join(directory, "roads.osm.pbf"),
    placesFile: path.join(directory, "places.txt"),
    vehiclesFile: path.join(directory, "vehicles.json"),
    cityExtractFiles: [],
    registerFiles: [],
  };
}

/** Finds the real files in `dataDirectory`, laid out as `docs/development.md` describes. */
export function findRealFiles(dataDirectory: string): SeedFiles {
  if (!existsSync(dataDirectory))
    throw new Error(`SEED_DATA_DIRECTORY ${dataDirectory} does not exist`);
  const names = readdirSync(dataDirectory, {
    recursive: true,
    encoding: "utf8",
  }).sort();
  const listFiles = (pattern: RegExp): string[] =>
    names
      .filter((name) => pattern.test(name))
      .map((name) => path.resolve(dataDirectory, name));
  const findFile = (pattern: RegExp): string => {
    const file = listFiles(pattern).at(-1);
    if (!file)
      throw new Error(
        `No file in SEED_DATA_DIRECTORY ${dataDirectory} matches ${pattern}`,
      );
    return file;
  };
  const listRegisters = (
    format: RegisterFile["format"],
    pattern: RegExp,
  ): RegisterFile[] =>
    listFiles(pattern).map((file) => ({
      format,
      file,
      source: path.basename(file).replace(/(-locations|-\d{4}).*/, ""),
    }));

  return {
    isSample: false,
    locationsFile: findFile(/nl-ndw-ocpi-locations/),
    tariffsFile: findFile(/nl-ndw-ocpi-tariffs/),
    roadsFile: findFile(/europe-motorways\.osm\.pbf$/),
    placesFile: findFile(/geonames-/),
    vehiclesFile: findFile(/open-ev-data/),
    cityExtractFiles: listFiles(/(?<!europe-motorways)\.osm\.pbf$/),
    registerFiles: [
      ...listRegisters("bnetza", /de-bnetza/),
      ...listRegisters("irve", /fr-irve-statique/),
      ...listRegisters("ocpi", /es-dgt-ocpi/),
      ...listRegisters("ocpi", /gb-ocpi.*-locations/).map((register) => ({
        ...register,
        tariffsFile: register.file.replace("-locations", "-tariffs"),
      })),
      ...listRegisters("ocm-csv", /open-charge-map/),
    ],
  };
}
