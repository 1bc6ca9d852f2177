import type { UseQueryResult } from "@tanstack/react-query";

/** Unlike `isError`, this stays true while a retry is in flight, so a banner does not flicker. */
export function hasLastFetchFailed(
  query: Pick<UseQueryResult, "errorUpdatedAt" | "dataUpdatedAt">,
): boolean {
  return query.errorUpdatedAt > query.dataUpdatedAt;
}
