import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/ActionButton";
import { ErrorBanner } from "@/components/ErrorBanner";
import { OfflineBanner } from "@/components/OfflineBanner";
import { QueryContent } from "@/components/QueryContent";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SkeletonRows } from "@/components/SkeletonRows";
import { StateMessage } from "@/components/StateMessage";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import { useSessionHistory } from "@/hooks/useSessions";
import { useShareHistory } from "@/hooks/useWallet";
import type { StackScreenProps } from "@/navigation/types";
import { HistoryList } from "@/screens/wallet/history/HistoryList";

export default function HistoryScreen({
  navigation,
}: StackScreenProps<"History">) {
  const { t } = useTranslation("wallet");
  const offlineReason = useOfflineReason();
  const query = useSessionHistory();
  const share = useShareHistory();
  const sessions = query.data ?? [];

  function loadNextPage() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderListFooter() {
    if (query.isFetchingNextPage) return <SkeletonRows rowCount={2} />;
    if (!query.isFetchNextPageError) return null;
    return <ErrorBanner error={query.error} onRetry={loadNextPage} />;
  }

  return (
    <ScreenLayout
      isScrollable={sessions.length === 0}
      footer={
        sessions.length > 0 && (
          <ActionButton
            label={t("history.export")}
            icon="download"
            variant="secondary"
            isLoading={share.isPending}
            disabledReason={offlineReason}
            onPress={share.mutate}
          />
        )
      }
    >
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={6} />}>
        {() =>
          sessions.length === 0 ? (
            <StateMessage
              icon="zap"
              title={t("history.empty.title")}
              message={t("history.empty.message")}
              actionLabel={t("history.empty.action")}
              actionIcon="map"
              onAction={() => navigation.popTo("Tabs", { screen: "Map" })}
            />
          ) : (
            <>
              <OfflineBanner />
              <HistoryList
                sessions={sessions}
                footer={renderListFooter()}
                onEndReached={loadNextPage}
              />
            </>
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}
