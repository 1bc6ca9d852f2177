import { i18n } from "@/lib/i18n";
import type { DrivingService } from "@/platform/driving/types";

import { findReachableBackup, isBatteryLow, needsPlan } from "./estimates";
import {
  describeNewStops,
  describePrompt,
  describeUnusableStop,
} from "./instructions";
import { findNextCharge, type Journey } from "./journey";
import type { GuidanceEvent } from "./progress";
import type { GuidanceState } from "./state";

const t = i18n.getFixedT(null, "navigator");

/** Speaks to the driver, unless guidance is muted. */
export class Announcer {
  private hasWarnedOfLowBattery = false;

  constructor(
    private readonly driving: DrivingService,
    private readonly getState: () => GuidanceState,
  ) {}

  announceEvent(event: GuidanceEvent): void {
    const { journey, track } = this.getState();
    if (!journey || !track) return;
    const { name } = journey.leg.target;
    if (event.kind === "arrival") this.speak(t("speech.arrived", { name }));
    else if (event.kind === "deviation") this.driving.stopSpeaking();
    else this.speak(describePrompt(t, track, event, name));
  }

  announceNewStops(journey: Journey): void {
    this.speak(describeNewStops(t, journey));
  }

  announceUnusableStop(stationName: string): void {
    const backup = findReachableBackup(this.getState());
    this.speak(describeUnusableStop(t, stationName, backup?.station.name));
  }

  announceEnoughCharge(): void {
    this.speak(t("stop.enough"));
  }

  /** Speaks once each time the level becomes too low and no new plan is about to help. */
  warnOfLowBattery(journey: Journey): void {
    const state = this.getState();
    const isLow = isBatteryLow(state);
    const isPlanPending = needsPlan(state) && !state.planError;
    if (isLow && isPlanPending) return;
    if (isLow && !this.hasWarnedOfLowBattery)
      this.speak(
        t("battery.low", { name: findNextCharge(journey).target.name }),
      );
    this.hasWarnedOfLowBattery = isLow;
  }

  private speak(text: string): void {
    if (!this.getState().isMuted) this.driving.speak(text, i18n.language);
  }
}
