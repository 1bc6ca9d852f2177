import type { TripStop } from "@/api/generated";
import { reportError } from "@/lib/reportError";
import type { LocationFix } from "@/platform/driving/types";

import type { Announcer } from "./announcer";
import type { Journey } from "./journey";
import { loadReplannedLegs } from "./replanning";
import { loadDirections, loadStopStatus } from "./requests";
import { getCarPosition, isUnusable, type StateAccess } from "./state";
import { acceptEstimate, applyDirections, applyPlan } from "./transitions";

/** Requests routes, plans and stop statuses, and applies each response unless it is obsolete. */
export class JourneyUpdater {
  /** Incremented whenever the response to a pending plan request becomes obsolete. */
  private planRevision = 0;
  private pendingPlanRevision: number | null = null;

  constructor(
    private readonly store: StateAccess,
    private readonly announcer: Announcer,
  ) {}

  discardPendingPlan(): void {
    this.planRevision++;
  }

  async requestRoute(requested: Journey, fix: LocationFix): Promise<void> {
    const { getState, setState, setJourneyState } = this.store;
    const { target } = requested.leg;
    const isObsolete = () =>
      getState().journey?.leg.target !== target ||
      getState().progress.status === "arrived";
    setState({ routeError: null });
    try {
      const directions = await loadDirections(requested, fix, target);
      const { journey } = getState();
      if (journey && !isObsolete())
        setJourneyState(applyDirections(getState(), journey, directions));
    } catch (error) {
      if (!isObsolete()) setState({ routeError: error as Error });
    }
  }

  async requestPlan(): Promise<void> {
    const { getState, setState, setJourneyState } = this.store;
    const { journey, battery } = getState();
    const position = getCarPosition(getState());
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
      setJourneyState(
        legs
          ? applyPlan(getState(), journey, legs)
          : acceptEstimate(getState()),
      );
      const { journey: newJourney, hasNewStops } = getState();
      if (legs && newJourney && hasNewStops)
        this.announcer.announceNewStops(newJourney);
    } catch (error) {
      if (revision === this.planRevision)
        setState({ planError: error as Error });
    } finally {
      if (this.pendingPlanRevision === revision)
        this.pendingPlanRevision = null;
    }
  }

  async requestStopStatus(
    journey: Journey,
    fix: LocationFix,
    stop: TripStop,
  ): Promise<void> {
    const stopStatus = await loadStopStatus(journey, fix, stop).catch(
      reportError,
    );
    const state = this.store.getState();
    if (state.journey?.leg.stop !== stop || state.visit) return;
    if (!stopStatus) {
      this.store.setState({ isStopStatusOutdated: true });
      return;
    }
    const hasBecomeUnusable =
      isUnusable(stopStatus.station) &&
      !(state.stopStatus && isUnusable(state.stopStatus.station));
    this.store.setState({
      stopStatus,
      isStopStatusOutdated: false,
      isBackupDeclined: state.isBackupDeclined && !hasBecomeUnusable,
    });
    if (hasBecomeUnusable)
      this.announcer.announceUnusableStop(stop.station.name);
  }
}
