import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useRef } from "react";

import { isDefinitiveRefusal } from "@/api/errors";
import {
  listSessions,
  type Session,
  type StartSessionRequest,
} from "@/api/generated";
import {
  getChargeQuoteOptions,
  listSessionsInfiniteQueryKey,
  listSessionsOptions,
  setSessionLimitMutation,
  stopSessionMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { useAuth } from "@/context/AuthContext";
import { useAreSessionsLive } from "@/context/SessionUpdatesContext";
import {
  activeSessionIdOptions,
  createSessionOptions,
  isRunning,
  storeSession,
} from "@/lib/sessionCache";
import { createIdempotencyKey, sendStartRequest } from "@/lib/startRequest";

const DISCONNECTED_POLL_INTERVAL_MS = 5000;
const RECENT_SESSION_COUNT = 3;

export function useChargeQuote(connectorId: string) {
  return useQuery({
    ...getChargeQuoteOptions({ path: { connectorId } }),
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Polls a running session while the socket is down. */
export function useSession(id: string | undefined) {
  const { isSignedIn } = useAuth();
  const isLive = useAreSessionsLive();

  return useQuery({
    ...createSessionOptions(id ?? ""),
    enabled: isSignedIn && id !== undefined,
    refetchInterval: ({ state: { data } }) =>
      !isLive && data && isRunning(data)
        ? DISCONNECTED_POLL_INTERVAL_MS
        : false,
  });
}

export function useActiveSession(): Session | undefined {
  const { isSignedIn } = useAuth();
  const { data: id } = useQuery({
    ...activeSessionIdOptions,
    enabled: isSignedIn,
  });
  const { data: session } = useSession(id ?? undefined);

  return session && isRunning(session) ? session : undefined;
}

export function useRecentSessions() {
  return useQuery(
    listSessionsOptions({ query: { limit: RECENT_SESSION_COUNT } }),
  );
}

export function useSessionHistory() {
  return useInfiniteQuery({
    queryKey: listSessionsInfiniteQueryKey(),
    async queryFn({ pageParam: cursor, signal }) {
      const { data } = await listSessions({
        query: { cursor },
        signal,
        throwOnError: true,
      });
      return data;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.sessions),
  });
}

function useStoreSession(): (session: Session) => void {
  const queryClient = useQueryClient();
  return (session) => storeSession(queryClient, session);
}

export function useStartSession() {
  // The key outlives an attempt whose outcome is unknown, so that a retry cannot start twice.
  const idempotencyKey = useRef<string>(undefined);

  return useMutation({
    mutationFn(body: StartSessionRequest) {
      const key = idempotencyKey.current ?? createIdempotencyKey();
      idempotencyKey.current = key;
      return sendStartRequest(body, key);
    },
    onSuccess: useStoreSession(),
    onError(error) {
      if (isDefinitiveRefusal(error)) idempotencyKey.current = undefined;
    },
  });
}

export function useStopSession() {
  return useMutation({
    ...stopSessionMutation(),
    onSuccess: useStoreSession(),
  });
}

export function useSetSessionLimit() {
  return useMutation({
    ...setSessionLimitMutation(),
    onSuccess: useStoreSession(),
  });
}
