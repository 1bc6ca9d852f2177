import type { QueryClient, QueryKey } from "@tanstack/react-query";

/** Stores a mutation's result, and cancels a request in flight, which may predate it. */
export function storeQueryData(
  queryClient: QueryClient,
  queryKey: QueryKey,
  data: unknown,
): void {
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}

/** Applies a change to the cached data, and again to a response in flight, which may predate it. */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  patch: (data: Data) => Data,
): void {
  const applyPatch = () =>
    queryClient.setQueryData<Data>(queryKey, (data) => data && patch(data));

  applyPatch();
  // The query itself reports a failed request.
  queryClient
    .getQueryCache()
    .find({ queryKey })
    ?.promise?.then(applyPatch, () => undefined);
}

/**
 * Loads the matching queries with requests that start after this call. A request in flight
 * finishes first: cancelling it would delay the first data, and restart its timeout.
 */
export async function reloadQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  const options = { cancelRefetch: false };
  await queryClient.refetchQueries(
    { queryKey, fetchStatus: "fetching" },
    options,
  );
  await queryClient.invalidateQueries({ queryKey }, options);
}
