import { i18n } from "@/lib/i18n";
import { reportError } from "@/lib/reportError";
import type { DrivingService, LocationFix } from "@/platform/driving/types";

/** Starts and stops the location updates, one change at a time. */
export class Tracker {
  /** Resolves to the function that stops the updates, or to undefined if they failed to start. */
  private started: Promise<(() => Promise<void>) | undefined> | null = null;
  private stopped: Promise<void> = Promise.resolve();

  constructor(private readonly driving: DrivingService) {}

  get isActive(): boolean {
    return this.started !== null;
  }

  start(onFix: (fix: LocationFix) => void, onFailure: () => void): void {
    const notice = {
      title: i18n.t("navigator:notice.title"),
      body: i18n.t("navigator:notice.body"),
    };
    const started = this.stopped
      .then(() => this.driving.startTracking(onFix, notice))
      .catch((error: unknown) => {
        if (this.started === started) {
          this.started = null;
          onFailure();
        }
        return reportError(error);
      });
    this.started = started;
  }

  stop(): void {
    if (!this.started) return;
    this.stopped = this.started.then((stop) => stop?.()).catch(reportError);
    this.started = null;
  }
}
