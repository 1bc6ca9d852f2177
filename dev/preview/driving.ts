import { moveBy } from "@/lib/geography";
import type { GuidanceStore } from "@/lib/guidance/guidanceStore";
import {
  getTrackPosition,
  type Track,
  type TrackPosition,
} from "@/lib/guidance/track";
import type { DrivingService, LocationFix } from "@/platform/driving/types";

import { launchParameters } from "./map/launchParameters";
import { getPosition } from "./map/previewLocation";

const FIX_INTERVAL_MS = 1_000;
const DEFAULT_SPEED_KMH = 90;
const DETOUR_DISTANCE_M = 250;

/** A car that follows the navigator's current route, and stands still without one. */
class SimulatedCar {
  /** Everything that the navigator has said. */
  readonly spokenTexts: string[] = [];
  private speedKmh = Number(launchParameters.get("speed") ?? DEFAULT_SPEED_KMH);
  private position: TrackPosition = { ...getPosition(), heading: 0 };
  private track: Track | null = null;
  /** Null while the car is off the route. */
  private offsetM: number | null = 0;
  private remainingDetourM = 0;
  private signalLostUntil = 0;

  setSpeed(speedKmh: number): void {
    this.speedKmh = speedKmh;
  }

  /** Turns right, and stays off the route until the navigator has a new one. */
  leaveRoute(): void {
    this.remainingDetourM = DETOUR_DISTANCE_M;
    this.offsetM = null;
    this.position = {
      ...this.position,
      heading: (this.position.heading + 90) % 360,
    };
  }

  /** The car drives on meanwhile. */
  loseSignal(seconds: number): void {
    this.signalLostUntil = Date.now() + seconds * 1000;
  }

  /** Moves the car by one fix interval. Returns nothing while the signal is lost. */
  advance(track: Track | null): LocationFix | undefined {
    if (track !== this.track) {
      this.track = track;
      this.offsetM = 0;
    }
    const movedM = this.move((this.speedKmh / 3600) * FIX_INTERVAL_MS);
    const timestamp = Date.now();
    if (timestamp < this.signalLostUntil) return undefined;
    return {
      ...this.position,
      timestamp,
      accuracyM: 5,
      speedMps: (movedM * 1000) / FIX_INTERVAL_MS,
    };
  }

  /** Returns the distance that the car could move. */
  private move(distanceM: number): number {
    if (!this.track) return 0;
    if (this.offsetM === null) {
      const movedM = Math.min(distanceM, this.remainingDetourM);
      const { heading } = this.position;
      this.remainingDetourM -= movedM;
      this.position = {
        ...moveBy(this.position, heading, movedM / 1000),
        heading,
      };
      return movedM;
    }
    const movedM = Math.min(distanceM, this.track.lengthM - this.offsetM);
    this.offsetM += movedM;
    this.position = getTrackPosition(this.track, this.offsetM);
    return movedM;
  }
}

/** Also exposes the car's controls to the browser console and to tests, as `simulatedCar`. */
export function createPreviewDriving(
  getGuidance: () => GuidanceStore,
): DrivingService {
  const simulatedCar = new SimulatedCar();
  Object.assign(window, { simulatedCar });

  return {
    async startTracking(onFix) {
      const timer = setInterval(() => {
        const fix = simulatedCar.advance(getGuidance().getState().track);
        if (fix) onFix(fix);
      }, FIX_INTERVAL_MS);
      return async () => clearInterval(timer);
    },
    speak(text, language) {
      simulatedCar.spokenTexts.push(text);
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(text), { lang: language }),
      );
    },
    stopSpeaking: () => speechSynthesis.cancel(),
  };
}
