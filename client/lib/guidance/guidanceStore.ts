import type { QueryClient } from "@tanstack/react-query";

import type { Session, TripStop } from "@/api/generated";
import { i18n } from "@/lib/i18n";
import { reportError } from "@/lib/reportError";
import {
  activeSessionIdOptions,
  createSessionOptions,
} from "@/lib/sessionCache";
import type { DrivingService, LocationFix } from "@/platform/driving/types";

import { type Battery, getSessionSocPct } from "./battery";
import {
  dischargeBattery,
  findReachableBackup,
  getBattery,
  isBatteryLow,
  needsPlan,
} from "./estimates";
import {
  describeNewStops,
  describePrompt,
  describeUnusableStop,
} from "./instructions";
import { findNextCharge, type Journey, replaceStop } from "./journey";
import {
  loadIsMuted,
  loadJourneyState,
  saveCheckpoint,
  saveIsMuted,
  saveJourney,
} from "./persistence";
import {
  advanceProgress,
  createProgress,
  type GuidanceEvent,
} from "./progress";
import { loadReplannedLegs } from "./replanning";
import {
  loadDirections,
  loadStopStatus,
  requestChargeNotification,
} from "./requests";
import {
  createInitialState,
  createLegState,
  createStartBattery,
  getCarPosition,
  getHeading,
  type GuidanceState,
  hasEnoughCharge,
  isAtDestination,
  isUnusable,
  needsRoute,
} from "./state";
import { Tracker } from "./tracker";
import {
  acceptEstimate,
  applyDirections,
  applyPlan,
  correctBattery,
  hasDeparted,
  skipTarget,
  startNextLeg,
} from "./transitions";

const INTERVALS_MS = {
  route: 15_000,
  plan: 15_000,
  stopStatus: 20_000,
  checkpoint: 30_000,
};
/** A new plan waits this long after a correction, which may be one of several. */
const CORRECTION_DEBOUNCE_MS = 3_000;

const t = i18n.getFixedT(null, "navigator");

type Task = keyof typeof INTERVALS_MS;

/**
 * Runs guidance without a mounted screen. Location fixes drive all periodic work, because timers
 * stop while the phone is locked.
 */
export class GuidanceStore {
  private state = createInitialState();
  private readonly listeners = new Set<() => void>();
  private readonly tracker: Tracker;
  /** The earliest time of each task's next run, in epoch milliseconds. */
  private dueAt: Partial<Record<Task, number>> = {};
  /** Incremented whenever the response to a pending plan request becomes obsolete. */
  private planRevision = 0;
  private pendingPlanRevision: number | null = null;
  private hasWarnedOfLowBattery = false;
  /** The last session whose level was applied. Applying it again would undo a correction. */
  private appliedSession: Session | null = null;
  private notifiedSessionId: string | null = null;

  constructor(
    private readonly driving: DrivingService,
    private readonly queryClient: QueryClient,
  ) {
    this.tracker = new Tracker(driving);
    queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === "updated") this.followCharge();
    });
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
    // The charge may have ended while the app was closed.
    const sessionId = this.state.visit?.sessionId;
    if (sessionId)
      await this.queryClient.prefetchQuery(createSessionOptions(sessionId));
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
    this.planRevision++;
    this.dueAt.plan = this.getTime() + CORRECTION_DEBOUNCE_MS;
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
    if (journey && fix) void this.requestRoute(journey, fix);
  }

  private getTime(): number {
    return Math.max(this.state.fix?.timestamp ?? 0, Date.now());
  }

  private setState(changes: Partial<GuidanceState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  /** Applies and stores a change of the journey, after which all tasks are due. */
  private setJourneyState(changes: Partial<GuidanceState>): void {
    this.dueAt = {};
    this.planRevision++;
    this.setState(changes);
    saveJourney(this.state);
  }

  private speak(text: string): void {
    if (!this.state.isMuted) this.driving.speak(text, i18n.language);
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

    if (event) this.handleEvent(event, fix);
    else if (hasDeparted(state, fix)) this.startNextLeg();
    this.runDueTasks(fix);
  }

  private handleEvent(event: GuidanceEvent, fix: LocationFix): void {
    const { journey, track } = this.state;
    if (!journey || !track) return;
    if (event.kind === "arrival") this.handleArrival(journey, fix);
    else if (event.kind === "deviation") this.driving.stopSpeaking();
    else this.speak(describePrompt(t, track, event, journey.leg.target.name));
  }

  private handleArrival({ leg, laterLegs }: Journey, fix: LocationFix): void {
    this.speak(t("speech.arrived", { name: leg.target.name }));
    if (laterLegs.length === 0) {
      this.tracker.stop();
      // The car may be charged here, so the estimate does not carry over to another journey.
      this.setJourneyState({ battery: null });
    } else if (leg.stop) {
      this.setJourneyState({
        visit: { estimatedAt: fix.timestamp, chargedSocPct: null },
      });
      this.followCharge();
    } else {
      this.startNextLeg();
    }
  }

  /** Returns whether `task` is due at `fix`, and if so schedules its next run. */
  private claimTask(task: Task, { timestamp }: LocationFix): boolean {
    if (timestamp < (this.dueAt[task] ?? 0)) return false;
    this.dueAt[task] = timestamp + INTERVALS_MS[task];
    return true;
  }

  private runDueTasks(fix: LocationFix): void {
    const { state } = this;
    const { journey } = state;
    if (!journey || state.progress.status === "arrived") return;
    if (needsRoute(state)) {
      if (this.claimTask("route", fix)) void this.requestRoute(journey, fix);
    } else if (needsPlan(state) && this.claimTask("plan", fix)) {
      void this.requestPlan();
    }
    if (journey.leg.stop && this.claimTask("stopStatus", fix))
      void this.refreshStopStatus(journey, fix, journey.leg.stop);
    if (this.claimTask("checkpoint", fix)) saveCheckpoint(state);
    this.warnOfLowBattery(journey);
  }

  private async requestRoute(
    requested: Journey,
    fix: LocationFix,
  ): Promise<void> {
    const { target } = requested.leg;
    const isObsolete = () =>
      this.state.journey?.leg.target !== target ||
      this.state.progress.status === "arrived";
    this.setState({ routeError: null });
    try {
      const directions = await loadDirections(requested, fix, target);
      const { journey } = this.state;
      if (journey && !isObsolete())
        this.setJourneyState(applyDirections(this.state, journey, directions));
    } catch (error) {
      if (!isObsolete()) this.setState({ routeError: error as Error });
    }
  }

  private async requestPlan(): Promise<void> {
    const { journey, battery } = this.state;
    const position = getCarPosition(this.state);
    if (!journey?.planning || !battery || !position) return;
    const revision = this.planRevision;
    if (this.pendingPlanRevision === revision) return;
    this.pendingPlanRevision = revision;
    try {
      const legs = await loadReplannedLegs(
        journey,
        journey.planning,
        position,
        battery.socPct,
      );
      if (revision !== this.planRevision) return;
      this.setJourneyState(
        legs
          ? applyPlan(this.state, journey, legs)
          : acceptEstimate(this.state),
      );
      if (legs && this.state.journey && this.state.hasNewStops)
        this.speak(describeNewStops(t, this.state.journey));
    } catch (error) {
      if (revision !== this.planRevision) return;
      this.setState({ planError: error as Error });
    } finally {
      if (this.pendingPlanRevision === revision)
        this.pendingPlanRevision = null;
    }
  }

  /** Speaks once each time the level becomes too low and no new plan is about to help. */
  private warnOfLowBattery(journey: Journey): void {
    const isLow = isBatteryLow(this.state);
    const isPlanPending = needsPlan(this.state) && !this.state.planError;
    if (isLow && isPlanPending) return;
    if (isLow && !this.hasWarnedOfLowBattery)
      this.speak(
        t("battery.low", { name: findNextCharge(journey).target.name }),
      );
    this.hasWarnedOfLowBattery = isLow;
  }

  private async refreshStopStatus(
    journey: Journey,
    fix: LocationFix,
    stop: TripStop,
  ): Promise<void> {
    const stopStatus = await loadStopStatus(journey, fix, stop).catch(
      reportError,
    );
    if (this.state.journey?.leg.stop !== stop || this.state.visit) return;
    if (!stopStatus) {
      this.setState({ isStopStatusOutdated: true });
      return;
    }
    const previous = this.state.stopStatus;
    const hasBecomeUnusable =
      isUnusable(stopStatus.station) &&
      !(previous && isUnusable(previous.station));
    this.setState({
      stopStatus,
      isStopStatusOutdated: false,
      isBackupDeclined: this.state.isBackupDeclined && !hasBecomeUnusable,
    });
    if (!hasBecomeUnusable) return;
    const backup = findReachableBackup(this.state);
    this.speak(
      describeUnusableStop(t, stop.station.name, backup?.station.name),
    );
  }

  /** Returns the driver's latest session if it is charging, or has been completed at `stop`. */
  private findSession(stop: TripStop): Session | undefined {
    const id =
      this.queryClient.getQueryData(activeSessionIdOptions.queryKey) ??
      this.state.visit?.sessionId;
    const session = this.queryClient.getQueryData(
      createSessionOptions(id ?? "").queryKey,
    );
    const isCompletedAtStop =
      session?.state === "completed" &&
      session.location.stationId === stop.stationId;
    return session?.state === "charging" || isCompletedAtStop
      ? session
      : undefined;
  }

  private followCharge(): void {
    const { journey, visit, battery } = this.state;
    const stop = journey?.leg.stop;
    const session = stop && visit && this.findSession(stop);
    if (!session || !battery || session === this.appliedSession) return;
    this.appliedSession = session;

    if (session.state === "charging" && this.notifiedSessionId !== session.id) {
      this.notifiedSessionId = session.id;
      requestChargeNotification(this.queryClient, session, stop).catch(
        (error: unknown) => {
          // The next meter value repeats the request.
          this.notifiedSessionId = null;
          reportError(error);
        },
      );
    }
    const chargedSocPct = getSessionSocPct(session, stop, battery.socPct);
    const hadEnoughCharge = hasEnoughCharge(this.state);
    this.setState({
      visit: { ...visit, chargedSocPct, sessionId: session.id },
    });
    saveCheckpoint(this.state);
    if (!hadEnoughCharge && hasEnoughCharge(this.state))
      this.speak(t("stop.enough"));
  }
}
