import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  focusManager,
  onlineManager,
  QueryClient,
} from "@tanstack/react-query";
import {
  type PersistedClient,
  type PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import { AppState } from "react-native";

import { isTransientError } from "@/api/errors";

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** A new value discards stored caches. Change it only when an earlier release's cache can no longer be read. */
const CACHE_VERSION = "1";

/** Android cannot read back an AsyncStorage value of 2 MB or more. */
const MAX_CACHE_LENGTH = 1_000_000;

export type PersistOptions = Omit<PersistQueryClientOptions, "queryClient">;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && isTransientError(error),
      },
      // By default a mutation waits for the network, which would start a charge much later.
      mutations: { networkMode: "always" },
    },
  });
}

/** Leaves out the least recently updated queries that do not fit in `MAX_CACHE_LENGTH`. */
function serializeNewestQueries(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(query);
  }
  return JSON.stringify({
    ...client,
    clientState: { ...client.clientState, queries },
  });
}

/** Persists every query that has data, except those with `meta: { persist: false }`. */
export function createPersistOptions(
  storage: Pick<
    typeof AsyncStorage,
    "getItem" | "setItem" | "removeItem"
  > = AsyncStorage,
): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      storage,
      serialize: serializeNewestQueries,
    }),
    maxAge: CACHE_LIFETIME_MS,
    buster: CACHE_VERSION,
    hydrateOptions: {
      defaultOptions: { queries: { gcTime: CACHE_LIFETIME_MS } },
    },
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persist !== false,
      shouldDehydrateMutation: () => false,
    },
  };
}

/** Makes queries pause while offline, and refetch on reconnection and on return to the app. */
export function observeDeviceState(): void {
  // The reachability check polls a third-party server, and only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) =>
      setOnline(isConnected !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (appState) =>
      setFocused(appState === "active"),
    );
    return () => subscription.remove();
  });
}
