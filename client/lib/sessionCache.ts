import { type QueryClient, queryOptions } from "@tanstack/react-query";

import { getActiveSession, getSession, type Session } from "@/api/generated";
import {
  getWalletSummaryQueryKey,
  listSessionsQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { storeQueryData } from "@/lib/queryCache";

const SESSIONS_KEY = "sessions";

export function isRunning({ state }: Pick<Session, "state">): boolean {
  return state === "pending" || state === "charging" || state === "stopping";
}

/** Responses and socket events can arrive in any order. */
function selectNewest(cached: Session | undefined, received: Session): Session {
  return cached && cached.revision > received.revision ? cached : received;
}

export function createSessionOptions(id: string) {
  return queryOptions({
    queryKey: [SESSIONS_KEY, id],
    async queryFn({ client, queryKey, signal }): Promise<Session> {
      const { data } = await getSession({
        path: { id },
        signal,
        throwOnError: true,
      });
      return selectNewest(client.getQueryData<Session>(queryKey), data);
    },
  });
}

function writeSession(queryClient: QueryClient, session: Session): void {
  queryClient.setQueryData(
    createSessionOptions(session.id).queryKey,
    (cached) => selectNewest(cached, session),
  );
}

/** The id of the latest running session. The session itself is cached once, under that id. */
export const activeSessionIdOptions = queryOptions({
  queryKey: [SESSIONS_KEY, "activeId"],
  async queryFn({ client, signal }) {
    const { data } = await getActiveSession({ signal, throwOnError: true });
    if (data.session) writeSession(client, data.session);
    return data.session?.id ?? null;
  },
});

function refreshWallet(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: getWalletSummaryQueryKey() });
  void queryClient.invalidateQueries({ queryKey: listSessionsQueryKey() });
}

/** Applies a session from a socket event or from the response to a command. */
export function storeSession(queryClient: QueryClient, session: Session): void {
  writeSession(queryClient, session);
  if (!isRunning(session)) {
    refreshWallet(queryClient);
    return;
  }
  storeQueryData(queryClient, activeSessionIdOptions.queryKey, session.id);
}

/** Refetches everything that a missed event may have changed. */
export function refreshSessions(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [SESSIONS_KEY] });
  refreshWallet(queryClient);
}
