import path from "node:path";

import { execa, ExecaError } from "execa";

import { SERVER_DIRECTORY } from "./paths";

/** Runs Cargo in the server's directory, with its output shown. */
export async function runCargo(
  args: string[],
  env: NodeJS.ProcessEnv | Record<string, string> = {},
): Promise<void> {
  await execa("cargo", args, {
    cwd: SERVER_DIRECTORY,
    stdio: "inherit",
    env,
  }).catch((error: unknown) => {
    const isMissing = error instanceof ExecaError && error.code === "ENOENT";
    throw isMissing
      ? new Error("cargo was not found. Install Rust 1.95 or later.")
      : error;
  });
}

/** Builds `ohmward-server` and returns its path. `SERVER_BINARY` names a binary to use instead. */
export async function buildServer(
  profile: "dev" | "release" = "dev",
): Promise<string> {
  if (process.env.SERVER_BINARY) return path.resolve(process.env.SERVER_BINARY);
  await runCargo(["build", "--locked", "--profile", profile]);
  const targetDirectory = path.resolve(
    SERVER_DIRECTORY,
    process.env.CARGO_TARGET_DIR ?? "target",
  );
  return path.join(
    targetDirectory,
    profile === "dev" ? "debug" : "release",
    "ohmward-server",
  );
}
