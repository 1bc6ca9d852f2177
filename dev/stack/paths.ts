import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, "server");
/** Holds everything that development and tests generate. It is safe to delete. */
export const WORK_DIRECTORY = path.join(PROJECT_DIRECTORY, ".dev");
export const PREVIEW_PUBLIC_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  "dev/preview/public",
);
