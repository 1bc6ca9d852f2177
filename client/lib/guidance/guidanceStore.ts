import type { QueryClient } from "@tanstack/react-query";

import type { DrivingService, LocationFix } from "@/platform/driving/types";

import { Announcer } from "./announcer";
import type { Battery } from "./battery";
import { ChargeMonitor } from "./chargeMonitor";
import {
  dischargeBattery,
  findReachableBackup,
  getBattery,
  needsPlan,
} from "./estimates";
import { type Journey, replaceStop } from "./journey";
import { JourneyUpdater } from "./journeyUpdater";
import {
  loadIsMuted,
  loadJourneyState,
  saveCheckpoint,
  saveIsMuted,
  saveJourney,
} from "./persistence";
import { advanceProgress, createProgress } from "./progress";
import { Schedule } from "./schedule";
import {
  createInitialState,
  createLegState,
  createStartBattery,
  getHeading,
  type GuidanceState,
  isAtDestination,
  needsRoute,
  type StateAccess,
} from "./state";
import { Tracker } from "./tracker";
import {
  correctBattery,
  hasDeparted,
  skipTarget,
  startNextLeg,
} from "./transitions";

/** A new plan waits this long after a correction, which may be one of several. */
const CORRECTION_DEBOUNCE_MS = 3_000;

/**
 * Runs guidance without a mounted screen. Location fixes drive all periodic work, because timers
 * stop while the phone is locked.
 */
export class GuidanceStore {
  private state = createInitialState();
  private readonly listeners = new Set<() => void>();
  private readonly schedule = new Schedule();
  private readonly tracker: Tracker;
  private readonly announcer: Announcer;
  private readonly journeyUpdater: JourneyUpdater;
  private readonly chargeMonitor: ChargeMonitor;

  constructor(
    private readonly driving: DrivingService,
    queryClient: QueryClient,
  ) {
    const access: StateAccess = {
      getState: this.getState,
      setState: (changes) => this.setState(changes),
      setJourneyState: (changes) => this.setJourneyState(changes),
    };
    this.tracker = new Tracker(driving);
    this.announcer = new Announcer(driving, this.getState);
    this.journeyUpdater = new JourneyUpdater(access, this.announcer);
    this.chargeMonitor = new ChargeMonitor(access, this.announcer, queryClient);
  }

  readonly getState = (): GuidanceState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Loads the mute setting and the journey that was under way. It does not start the tracking. */
  async restoreJourney(): Promise<void> {
    const [isMuted, journeyState] = await Promise.all([
      loadIsMuted(),
      loadJourneyState(),
    ]);
    this.setState(
      this.state.journey ? { isMuted } : { ...journeyState, isMuted },
    );
    await this.chargeMonitor.reloadSession();
  }

  /** Replaces the journey. Null selects free drive. */
  setJourney(journey: Journey | null): void {
    const startBattery = journey && createStartBattery(journey);
    this.setJourneyState({
      ...createLegState(journey),
      battery: startBattery ?? getBattery(this.state),
    });
  }

  /** Needs the location permission. Does nothing while tracking, and at the destination. */
  startTracking(): void {
    if (this.tracker.isActive || isAtDestination(this.state)) return;
    this.setState({ fix: null, heading: null, hasLocationFailed: false });
    this.tracker.start(
      (fix) => this.handleFix(fix),
      () => this.setState({ hasLocationFailed: true }),
    );
  }

  endGuidance(): void {
    this.tracker.stop();
    this.driving.stopSpeaking();
    this.setJourneyState({ ...createLegState(null), battery: null });
  }

  setMuted(isMuted: boolean): void {
    if (isMuted) this.driving.stopSpeaking();
    this.setState({ isMuted });
    saveIsMuted(isMuted);
  }

  correctBattery(battery: Battery): void {
    this.journeyUpdater.discardPendingPlan();
    this.schedule.setDueTime("plan", this.getTime() + CORRECTION_DEBOUNCE_MS);
    this.setState(correctBattery(this.state, battery, this.getTime()));
    saveCheckpoint(this.state);
  }

  skipTarget(): void {
    this.setJourneyState(skipTarget(this.state));
  }

  startNextLeg(): void {
    this.setJourneyState(startNextLeg(this.state, this.getTime()));
  }

  acceptBackup(): void {
    const { journey } = this.state;
    const backup = findReachableBackup(this.state);
    if (!journey?.leg.stop || !backup) return;
    const { station, directions } = backup;
    this.setJourneyState(
      createLegState(
        replaceStop(journey, journey.leg.stop, station, directions),
        createProgress("joining"),
      ),
    );
  }

  declineBackup(): void {
    this.setState({ isBackupDeclined: true });
  }

  dismissNewStops(): void {
    this.setState({ hasNewStops: false });
  }

  retryRoute(): void {
    const { journey, fix } = this.state;
    if (journey && fix) void this.journeyUpdater.requestRoute(journey, fix);
  }

  private getTime(): number {
    return Math.max(this.state.fix?.timestamp ?? 0, Date.now());
  }

  private setState(changes: Partial<GuidanceState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  private setJourneyState(changes: Partial<GuidanceState>): void {
    this.schedule.reset();
    this.journeyUpdater.discardPendingPlan();
    this.setState(changes);
    saveJourney(this.state);
  }

  private handleFix(fix: LocationFix): void {
    const { state } = this;
    if (!this.tracker.isActive || fix.timestamp <= (state.fix?.timestamp ?? 0))
      return;
    const { progress, event } = state.track
      ? advanceProgress(state.track, state.progress, fix)
      : { progress: state.progress, event: undefined };
    this.setState({
      fix,
      heading: getHeading(state, fix),
      progress,
      battery: dischargeBattery(state, fix, progress),
    });

    if (event) this.announcer.announceEvent(event);
    if (event?.kind === "arrival" && state.journey)
      this.handleArrival(state.journey, fix);
    else if (!event && hasDeparted(state, fix)) this.startNextLeg();
    this.runDueTasks(fix);
  }

  private handleArrival({ leg, laterLegs }: Journey, fix: LocationFix): void {
    if (laterLegs.length === 0) {
      this.tracker.stop();
      // The car may be charged here, so the estimate does not carry over to another journey.
      this.setJourneyState({
        battery: null,
        finalSocPct: this.state.battery?.socPct ?? null,
      });
    } else if (leg.stop) {
      this.setJourneyState({
        visit: { estimatedAt: fix.timestamp, chargedSocPct: null },
      });
      this.chargeMonitor.applySession();
    } else {
      this.startNextLeg();
    }
  }

  private runDueTasks(fix: LocationFix): void {
    const { state, schedule, journeyUpdater } = this;
    const { journey } = state;
    if (!journey || state.progress.status === "arrived") return;
    if (needsRoute(state)) {
      if (schedule.claimTask("route", fix))
        void journeyUpdater.requestRoute(journey, fix);
    } else if (needsPlan(state) && schedule.claimTask("plan", fix)) {
      void journeyUpdater.requestPlan();
    }
    if (journey.leg.stop && schedule.claimTask("stopStatus", fix))
      void journeyUpdater.requestStopStatus(journey, fix, journey.leg.stop);
    if (schedule.claimTask("checkpoint", fix)) saveCheckpoint(state);
    this.announcer.warnOfLowBattery(journey);
  }
}
