import type { Coordinates } from "@/lib/geography";

export interface LocationFix extends Coordinates {
  /** Epoch milliseconds. */
  timestamp: number;
  accuracyM: number | null;
  /** Direction of travel in degrees clockwise from north. */
  heading: number | null;
  speedMps: number | null;
}

/** The notification that Android shows while it tracks the car in the background. */
export interface TrackingNotice {
  title: string;
  body: string;
}

export interface DrivingService {
  /**
   * Reports a fix about once a second, also while the phone is locked, and keeps the screen awake.
   * A fix may be reported twice. Resolves to the function that stops both. Rejects if location is
   * turned off.
   */
  startTracking(
    onFix: (fix: LocationFix) => void,
    notice: TrackingNotice,
  ): Promise<() => Promise<void>>;
  /** Queues `text` behind what is being spoken. */
  speak(text: string, language: string): void;
  stopSpeaking(): void;
}
