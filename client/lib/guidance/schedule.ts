import type { LocationFix } from "@/platform/driving/types";

const INTERVALS_MS = {
  route: 15_000,
  plan: 15_000,
  stopStatus: 20_000,
  checkpoint: 30_000,
};

type Task = keyof typeof INTERVALS_MS;

/** Decides by a fix's timestamp which periodic tasks are due. */
export class Schedule {
  /** The earliest time of each task's next run, in epoch milliseconds. */
  private dueAt: Partial<Record<Task, number>> = {};

  /** Returns whether `task` is due at `fix`, and if so schedules its next run. */
  claimTask(task: Task, { timestamp }: LocationFix): boolean {
    if (timestamp < (this.dueAt[task] ?? 0)) return false;
    this.dueAt[task] = timestamp + INTERVALS_MS[task];
    return true;
  }

  setDueTime(task: Task, timestamp: number): void {
    this.dueAt[task] = timestamp;
  }

  /** Makes every task due. */
  reset(): void {
    this.dueAt = {};
  }
}
