import AsyncStorage from "@react-native-async-storage/async-storage";
import type { QueryClient } from "@tanstack/react-query";

import type { TripStop } from "@/api/generated";
import { getDistanceKm } from "@/lib/geography";
import { i18n } from "@/lib/i18n";
import { reportError } from "@/lib/reportError";
import {
  activeSessionIdOptions,
  createSessionOptions,
} from "@/lib/sessionCache";
import { readStoredValue } from "@/lib/storage";
import type { DrivingService, LocationFix } from "@/platform/driving/types";

import { describePrompt, describeUnusableStop } from "./instructions";
import {
  correctSocPct,
  createBackupLeg,
  type Journey,
  journeySchema,
  replaceLeg,
} from "./journey";
import { advanceProgress, createProgress } from "./progress";
import {
  loadDirections,
  loadStopStatus,
  requestChargeNotification,
} from "./requests";
import {
  createFixState,
  createLegState,
  getRemainingDrivenKm,
  getSocPct,
  type GuidanceState,
  hasEnoughCharge,
  isAtDestination,
  isAtStop,
  isUnusable,
} from "./state";
import { createTrack, type Track } from "./track";

const JOURNEY_KEY = "journey";
const ROUTE_RETRY_INTERVAL_MS = 15_000;
const STOP_STATUS_INTERVAL_MS = 20_000;
/** A driver who is this far from the stop, and faster than a runner, has driven on. */
const DEPARTURE_DISTANCE_KM = 0.2;
const DEPARTURE_SPEED_MPS = 7;

/**
 * Runs guidance without a mounted screen. Location fixes drive all periodic work, because timers
 * stop while the phone is locked.
 */
export class GuidanceStore {
  private state: GuidanceState = {
    ...createLegState(null),
    fix: null,
    heading: null,
    hasLocationFailed: false,
    isMuted: false,
  };
  private readonly listeners = new Set<() => void>();
  /** Resolves to the function that stops the tracking, or to undefined if it failed to start. */
  private tracking: Promise<(() => Promise<void>) | undefined> | null = null;
  private trackingStopped: Promise<void> = Promise.resolve();
  private nextRouteRequestAt = 0;
  private nextStopStatusAt = 0;
  private notifiedSessionId: string | null = null;

  constructor(
    private readonly driving: DrivingService,
    private readonly queryClient: QueryClient,
  ) {
    queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === "updated") this.followCharge();
    });
  }

  readonly getState = (): GuidanceState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Loads the journey that was under way when the app last ran. It does not start the tracking. */
  async restoreJourney(): Promise<void> {
    const journey = await readStoredValue<Journey>(JOURNEY_KEY, journeySchema);
    if (journey && !this.state.journey) this.setState(createLegState(journey));
  }

  /** Replaces the journey. Null selects free drive. */
  setJourney(journey: Journey | null): void {
    this.nextRouteRequestAt = 0;
    this.nextStopStatusAt = 0;
    this.setState(createLegState(journey));
    this.saveJourney(journey);
  }

  /** Needs the location permission. Does nothing while tracking, and at the destination. */
  startTracking(): void {
    if (this.tracking || isAtDestination(this.state)) return;
    this.setState({ fix: null, heading: null, hasLocationFailed: false });
    const notice = {
      title: i18n.t("navigator:notice.title"),
      body: i18n.t("navigator:notice.body"),
    };
    const tracking = this.trackingStopped
      .then(() =>
        this.driving.startTracking((fix) => this.handleFix(fix), notice),
      )
      .catch((error: unknown) => {
        if (this.tracking === tracking) {
          this.tracking = null;
          this.setState({ hasLocationFailed: true });
        }
        return reportError(error);
      });
    this.tracking = tracking;
  }

  endGuidance(): void {
    this.stopTracking();
    this.driving.stopSpeaking();
    this.setJourney(null);
  }

  setMuted(isMuted: boolean): void {
    if (isMuted) this.driving.stopSpeaking();
    this.setState({ isMuted });
  }

  correctBattery(socPct: number): void {
    if (!this.state.journey) return;
    const journey = correctSocPct(
      this.state.journey,
      getRemainingDrivenKm(this.state),
      socPct,
    );
    this.setState({ journey });
    this.saveJourney(journey);
  }

  /** Continues after a stop or waypoint, or skips it if the car is not there yet. */
  startNextLeg(): void {
    const { journey, chargedSocPct } = this.state;
    const [leg, ...laterLegs] = journey?.laterLegs ?? [];
    if (!journey || !leg) return;
    // A station that reports no level is assumed to have charged as planned.
    const plannedSocPct = isAtStop(this.state)
      ? journey.leg.stop?.chargeToPct
      : undefined;
    const socPct = chargedSocPct ?? plannedSocPct ?? getSocPct(this.state);
    const hasArrived = this.state.progress.status === "arrived";
    const nextLeg = hasArrived ? leg : { ...leg, directions: null };
    this.setJourney(replaceLeg({ ...journey, laterLegs }, nextLeg, socPct));
  }

  acceptBackup(): void {
    const { journey, stopStatus } = this.state;
    if (!journey?.leg.stop || !stopStatus?.backup) return;
    const leg = createBackupLeg(journey.leg.stop, stopStatus.backup);
    this.setJourney(replaceLeg(journey, leg, getSocPct(this.state)));
  }

  declineBackup(): void {
    this.setState({ isBackupDeclined: true });
  }

  retryRoute(): void {
    const { journey, fix } = this.state;
    if (journey && fix) void this.requestRoute(journey, fix);
  }

  private setState(changes: Partial<GuidanceState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  private saveJourney(journey: Journey | null): void {
    const write = journey
      ? AsyncStorage.setItem(JOURNEY_KEY, JSON.stringify(journey))
      : AsyncStorage.removeItem(JOURNEY_KEY);
    write.catch(reportError);
  }

  private stopTracking(): void {
    if (!this.tracking) return;
    this.trackingStopped = this.tracking
      .then((stop) => stop?.())
      .catch(reportError);
    this.tracking = null;
  }

  private speak(text: string): void {
    if (!this.state.isMuted) this.driving.speak(text, i18n.language);
  }

  private handleFix(fix: LocationFix): void {
    if (!this.tracking || fix.timestamp <= (this.state.fix?.timestamp ?? 0))
      return;
    const { journey, track } = this.state;
    if (journey && track) this.followTrack(journey, track, fix);
    else this.setState(createFixState(this.state, fix));
    this.startDueRequests(fix);
  }

  private followTrack(journey: Journey, track: Track, fix: LocationFix): void {
    const { progress, event } = advanceProgress(
      track,
      this.state.progress,
      fix,
    );
    this.setState({ ...createFixState(this.state, fix), progress });

    if (event?.kind === "arrival") this.handleArrival(journey);
    else if (event?.kind === "deviation") this.driving.stopSpeaking();
    else if (event)
      this.speak(describePrompt(track, event, journey.leg.target.name));
    else if (isAtStop(this.state) && hasDeparted(track, fix))
      this.startNextLeg();
  }

  private handleArrival({ leg, laterLegs }: Journey): void {
    this.speak(i18n.t("navigator:speech.arrived", { name: leg.target.name }));
    if (laterLegs.length === 0) {
      this.stopTracking();
      this.saveJourney(null);
    } else if (leg.stop) {
      this.followCharge();
    } else {
      this.startNextLeg();
    }
  }

  private startDueRequests(fix: LocationFix): void {
    const { journey, track, progress } = this.state;
    if (!journey || progress.status === "arrived") return;
    const needsRoute = !track || progress.status === "offRoute";
    if (needsRoute && fix.timestamp >= this.nextRouteRequestAt)
      void this.requestRoute(journey, fix);
    if (journey.leg.stop && fix.timestamp >= this.nextStopStatusAt) {
      this.nextStopStatusAt = fix.timestamp + STOP_STATUS_INTERVAL_MS;
      void this.refreshStopStatus(journey.leg.stop);
    }
  }

  private async requestRoute(
    requested: Journey,
    fix: LocationFix,
  ): Promise<void> {
    const isObsolete = () =>
      this.state.journey?.leg !== requested.leg ||
      this.state.progress.status === "arrived";
    this.nextRouteRequestAt = fix.timestamp + ROUTE_RETRY_INTERVAL_MS;
    this.setState({ routeError: null });
    try {
      const directions = await loadDirections(requested, fix);
      if (!this.state.journey || isObsolete()) return;
      const journey = replaceLeg(
        this.state.journey,
        { ...requested.leg, directions },
        getSocPct(this.state),
      );
      this.nextRouteRequestAt = 0;
      this.setState({
        journey,
        track: createTrack(directions),
        progress: createProgress("joining"),
      });
      this.saveJourney(journey);
    } catch (error) {
      if (!isObsolete()) this.setState({ routeError: error as Error });
    }
  }

  private async refreshStopStatus(stop: TripStop): Promise<void> {
    const stopStatus = await loadStopStatus(stop).catch(reportError);
    if (this.state.journey?.leg.stop !== stop || isAtStop(this.state)) return;
    if (!stopStatus) {
      this.setState({ isStopStatusOutdated: true });
      return;
    }
    const previous = this.state.stopStatus;
    const hasBecomeUnusable =
      isUnusable(stopStatus.station) &&
      !(previous && isUnusable(previous.station));
    const isBackupDeclined = this.state.isBackupDeclined && !hasBecomeUnusable;
    this.setState({
      stopStatus,
      isStopStatusOutdated: false,
      isBackupDeclined,
    });
    if (hasBecomeUnusable) this.speak(describeUnusableStop(stopStatus));
  }

  private followCharge(): void {
    const stop = this.state.journey?.leg.stop;
    if (!stop || !isAtStop(this.state)) return;
    const sessionId = this.queryClient.getQueryData(
      activeSessionIdOptions.queryKey,
    );
    const session = this.queryClient.getQueryData(
      createSessionOptions(sessionId ?? "").queryKey,
    );
    if (session?.state !== "charging") return;

    if (this.notifiedSessionId !== session.id) {
      this.notifiedSessionId = session.id;
      requestChargeNotification(this.queryClient, session, stop).catch(
        reportError,
      );
    }
    if (session.carSocPct === this.state.chargedSocPct) return;
    const hadEnoughCharge = hasEnoughCharge(this.state);
    this.setState({ chargedSocPct: session.carSocPct });
    if (!hadEnoughCharge && hasEnoughCharge(this.state))
      this.speak(i18n.t("navigator:stop.enough"));
  }
}

function hasDeparted({ directions }: Track, fix: LocationFix): boolean {
  const { location, roadLocation } = directions.destinationAccess;
  return (
    (fix.speedMps ?? 0) >= DEPARTURE_SPEED_MPS &&
    getDistanceKm(fix, location) >=
      getDistanceKm(roadLocation, location) + DEPARTURE_DISTANCE_KM
  );
}
