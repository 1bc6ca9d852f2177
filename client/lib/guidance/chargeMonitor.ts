import type { QueryClient } from "@tanstack/react-query";

import type { Session, TripStop } from "@/api/generated";
import { reportError } from "@/lib/reportError";
import {
  activeSessionIdOptions,
  createSessionOptions,
} from "@/lib/sessionCache";

import type { Announcer } from "./announcer";
import { getSessionSocPct } from "./battery";
import { saveCheckpoint } from "./persistence";
import { requestChargeNotification } from "./requests";
import { hasEnoughCharge, type StateAccess } from "./state";

/** Applies the battery level of a session in the query cache to the stay at a charging stop. */
export class ChargeMonitor {
  /** The last session whose level was applied. Applying it again would undo a correction. */
  private appliedSession: Session | null = null;
  private notifiedSessionId: string | null = null;

  constructor(
    private readonly store: StateAccess,
    private readonly announcer: Announcer,
    private readonly queryClient: QueryClient,
  ) {
    queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === "updated") this.applySession();
    });
  }

  /** Loads the session of a restored stay, which may have ended while the app was closed. */
  async reloadSession(): Promise<void> {
    const sessionId = this.store.getState().visit?.sessionId;
    if (sessionId)
      await this.queryClient.prefetchQuery(createSessionOptions(sessionId));
  }

  applySession(): void {
    const { getState, setState } = this.store;
    const { journey, visit, battery } = getState();
    const stop = journey?.leg.stop;
    const session = stop && visit && this.findSession(stop);
    if (!session || !battery || session === this.appliedSession) return;
    this.appliedSession = session;

    if (session.state === "charging") this.requestNotification(session, stop);
    const chargedSocPct = getSessionSocPct(session, stop, battery.socPct);
    const hadEnoughCharge = hasEnoughCharge(getState());
    setState({ visit: { ...visit, chargedSocPct, sessionId: session.id } });
    saveCheckpoint(getState());
    if (!hadEnoughCharge && hasEnoughCharge(getState()))
      this.announcer.announceEnoughCharge();
  }

  /** Returns the driver's latest session if it is charging, or has been completed at `stop`. */
  private findSession(stop: TripStop): Session | undefined {
    const id =
      this.queryClient.getQueryData(activeSessionIdOptions.queryKey) ??
      this.store.getState().visit?.sessionId;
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

  private requestNotification(session: Session, stop: TripStop): void {
    if (this.notifiedSessionId === session.id) return;
    this.notifiedSessionId = session.id;
    requestChargeNotification(this.queryClient, session, stop).catch(
      (error: unknown) => {
        // The next meter value repeats the request.
        this.notifiedSessionId = null;
        reportError(error);
      },
    );
  }
}
