import type { Socket } from "socket.io-client";

import { getActiveSession, getSession, type Session } from "@/api/generated";
import type { CarStore } from "@/car/state";
import { reportError } from "@/lib/reportError";
import type { Runtime } from "@/lib/runtime";
import { isRunning } from "@/lib/sessionCache";
import { createSocket, reconnectSocket } from "@/lib/socket";

/** Applies a session from a socket event or a response, which can arrive in any order. */
export function applySession(
  { getState, update }: CarStore,
  session: Session,
): void {
  const { session: held, views } = getState();
  const isNewer =
    held?.id === session.id
      ? session.revision >= held.revision
      : isRunning(session);
  if (!isNewer) return;
  update({
    session,
    views: isRunning(session)
      ? views
      : views.filter(({ kind }) => kind !== "stopConfirmation"),
  });
}

export interface SessionFeed {
  /** Restores the socket and reloads the session. */
  refresh: () => void;
  stop: () => void;
}

/** Keeps the session of whoever is signed in current in `store`. */
export function createSessionFeed(
  { apiUrl, authStore }: Runtime,
  store: CarStore,
): SessionFeed {
  let token: string | undefined;
  let socket: Socket | undefined;

  async function loadSession(): Promise<void> {
    const requestToken = token;
    const held = store.getState().session;
    // The active session omits one that ended while the socket was down.
    const session =
      held && isRunning(held)
        ? (await getSession({ path: { id: held.id }, throwOnError: true })).data
        : (await getActiveSession({ throwOnError: true })).data.session;
    if (session && token === requestToken) applySession(store, session);
  }

  function reloadSession(): void {
    loadSession().catch(reportError);
  }

  function createSessionSocket(): Socket {
    return createSocket(apiUrl, "/sessions", token)
      .on("session", (session: Session) => applySession(store, session))
      .on("resync", reloadSession)
      .on("disconnect", () => store.update({ isSessionLive: false }))
      .on("connect", () => {
        store.update({ isSessionLive: true });
        reloadSession();
      });
  }

  function refresh(): void {
    const authState = authStore.getState();
    const currentToken =
      authState.status === "signedIn" ? authState.token : undefined;
    if (currentToken !== token) {
      socket?.disconnect();
      // The views may show the previous driver's card and prices.
      if (token) store.update({ session: undefined, views: [] });
      token = currentToken;
      socket = token ? createSessionSocket() : undefined;
    }
    if (!socket || !store.getState().isOnline) return;
    reloadSession();
    reconnectSocket(socket);
  }

  const unsubscribe = authStore.subscribe(refresh);

  return {
    refresh,
    stop() {
      unsubscribe();
      socket?.disconnect();
    },
  };
}
