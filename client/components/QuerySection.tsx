import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import type { QueryState } from "@/components/QueryContent";
import { RowGroup } from "@/components/RowGroup";
import { SkeletonRows } from "@/components/SkeletonRows";
import { useErrorMessage } from "@/hooks/useErrorMessage";

interface QuerySectionProps<Data> {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** `QueryContent` for one of several groups on a screen: its other states take a single row. */
export function QuerySection<Data>({
  title,
  query,
  children,
}: QuerySectionProps<Data>) {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage(query.error);

  if (query.data !== undefined) return children(query.data);
  if (!query.isPaused && !query.isError)
    return <SkeletonRows title={title} rowCount={2} />;

  return (
    <RowGroup title={title}>
      {query.isPaused ? (
        <ListRow
          icon="wifi-off"
          tone="neutral"
          title={t("offline.title")}
          subtitle={t("offline.message")}
        />
      ) : (
        <ListRow
          icon="alert-triangle"
          tone="danger"
          title={t("loadFailed")}
          subtitle={errorMessage}
          trailing={
            <IconButton
              icon="refresh-cw"
              label={t("actions.retry")}
              onPress={query.refetch}
            />
          }
        />
      )}
    </RowGroup>
  );
}
