import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "@/components/ErrorState";
import { SkeletonRows } from "@/components/SkeletonRows";
import { StateMessage } from "@/components/StateMessage";

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isError: boolean;
  isPaused: boolean;
  refetch: () => unknown;
}

export interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, cached data included, or else its offline, error or loading state. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>) {
  const { t } = useTranslation();

  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <StateMessage
        icon="wifi-off"
        tone="warning"
        title={t("offline.title")}
        message={t("offline.message")}
      />
    );
  }
  if (query.isError)
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return skeleton ?? <SkeletonRows />;
}
