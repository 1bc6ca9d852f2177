import { once } from "node:events";
import { createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import { execa, type Options, type ResultPromise } from "execa";

import { LOOPBACK_HOST } from "./addresses";
import { PROJECT_DIRECTORY } from "./paths";

export type Environment = Record<string, string>;

const POLL_INTERVAL_MS = 150;
const READY_TIMEOUT_MS = 300_000;

/** Long-running programs that stop together. */
export class ProcessGroup {
  private readonly processes: ResultPromise[] = [];
  private readonly controller = new AbortController();

  /** Aborted when the group stops, or with an error when one of its programs exits by itself. */
  get signal(): AbortSignal {
    return this.controller.signal;
  }

  startProgram(
    name: string,
    file: string,
    args: string[],
    options: Options,
  ): ResultPromise {
    const subprocess = execa(file, args, {
      cwd: PROJECT_DIRECTORY,
      stdout: "inherit",
      stderr: "inherit",
      buffer: false,
      reject: false,
      cancelSignal: this.signal,
      ...options,
    });
    void subprocess.then(({ exitCode, signal }) =>
      this.controller.abort(
        new Error(`${name} exited with ${signal ?? `code ${exitCode}`}`),
      ),
    );
    this.processes.push(subprocess);
    return subprocess;
  }

  /** Starts a TypeScript program. `script` is relative to the project. */
  startScript(script: string, args: string[], options: Options): ResultPromise {
    return this.startProgram(
      script,
      process.execPath,
      ["--import", "tsx", script, ...args],
      options,
    );
  }

  async waitForUrl(url: string): Promise<void> {
    const deadline = Date.now() + READY_TIMEOUT_MS;
    while (!(await respondsWithSuccess(url))) {
      this.signal.throwIfAborted();
      if (Date.now() > deadline)
        throw new Error(`${url} did not answer within ${READY_TIMEOUT_MS} ms`);
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async stop(): Promise<void> {
    this.controller.abort(new Error("The process group was stopped"));
    await Promise.all(this.processes);
  }
}

/** Runs `start`, and keeps its programs running until SIGINT, SIGTERM or the exit of one of them. */
export async function runUntilInterrupted(
  start: (group: ProcessGroup) => Promise<void>,
): Promise<void> {
  const group = new ProcessGroup();
  let isInterrupted = false;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      isInterrupted = true;
      void group.stop();
    });
  }
  try {
    await start(group);
    if (!group.signal.aborted) await once(group.signal, "abort");
    group.signal.throwIfAborted();
  } catch (error) {
    if (!isInterrupted) {
      console.error(`\n${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  } finally {
    await group.stop();
  }
}

export async function checkPortIsFree(port: number): Promise<void> {
  const probe = createServer().listen(port, LOOPBACK_HOST);
  await once(probe, "listening").catch(() => {
    throw new Error(
      `Port ${port} is in use. Stop the program on it, or choose other ports with BASE_PORT.`,
    );
  });
  await once(probe.close(), "close");
}

function respondsWithSuccess(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
