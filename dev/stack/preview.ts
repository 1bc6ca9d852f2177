// Expo's development server, which serves both the phone bundle and the browser preview.
import { copyFileSync, mkdirSync } from "node:fs";
import path from "node:path";

import type { Options } from "execa";

import { PREVIEW_PUBLIC_DIRECTORY, PROJECT_DIRECTORY } from "./paths";
import type { Environment, ProcessGroup } from "./processes";

/** Gives the preview's map stand-in the roads and cities of `basemapFile`. */
export function installBasemap(basemapFile: string): void {
  const directory = path.join(PREVIEW_PUBLIC_DIRECTORY, "generated");
  mkdirSync(directory, { recursive: true });
  copyFileSync(basemapFile, path.join(directory, "basemap.json"));
}

export function startExpo(
  group: ProcessGroup,
  args: string[],
  env: Environment,
  stdin: Options["stdin"] = "ignore",
): void {
  group.startProgram(
    "Expo",
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", ...args],
    {
      stdin,
      env: {
        EXPO_PUBLIC_FOLDER: path.relative(
          PROJECT_DIRECTORY,
          PREVIEW_PUBLIC_DIRECTORY,
        ),
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        ...env,
      },
    },
  );
}
