import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/ErrorBanner";
import { GuestState } from "@/components/GuestState";
import { OfflineBanner } from "@/components/OfflineBanner";
import { QueryContent } from "@/components/QueryContent";
import { ScreenLayout } from "@/components/ScreenLayout";
import { Skeleton } from "@/components/Skeleton";
import { radii } from "@/constants/theme";
import { useAuth } from "@/context/AuthContext";
import { usePaymentMethods } from "@/hooks/usePaymentMethods";
import { useRecentSessions } from "@/hooks/useSessions";
import { useWalletSummary } from "@/hooks/useWallet";
import type { TabScreenProps } from "@/navigation/types";
import { BalanceCard } from "@/screens/wallet/BalanceCard";
import { CardsSection } from "@/screens/wallet/cards/CardsSection";
import { FirstCardPrompt } from "@/screens/wallet/cards/FirstCardPrompt";
import { HistorySection } from "@/screens/wallet/history/HistorySection";
import { MonthSummary } from "@/screens/wallet/MonthSummary";
import { SubscriptionsAndTokensSection } from "@/screens/wallet/SubscriptionsAndTokensSection";

function WalletSummary() {
  const {
    data: summary,
    dataUpdatedAt,
    error,
    isPaused,
    refetch,
  } = useWalletSummary();

  if (summary) {
    return (
      <>
        {summary.balance.outstandingEur > 0 && (
          <BalanceCard balance={summary.balance} />
        )}
        <MonthSummary totals={summary.month} receivedAt={dataUpdatedAt} />
      </>
    );
  }
  if (isPaused) return null;
  if (!error) return <Skeleton height={138} radius={radii.sheet} />;
  return <ErrorBanner error={error} onRetry={refetch} />;
}

/** Shows one error or offline state in place of the sections when none of them can load. */
function WalletSections({ onRetry }: { onRetry: () => void }) {
  const summaryQuery = useWalletSummary();
  const queries = [summaryQuery, usePaymentMethods(), useRecentSessions()];
  const hasNothingToShow = queries.every(
    ({ data, isPaused, errorUpdateCount }) =>
      data === undefined && (isPaused || errorUpdateCount > 0),
  );

  if (hasNothingToShow) {
    return (
      <QueryContent query={{ ...summaryQuery, refetch: onRetry }}>
        {() => null}
      </QueryContent>
    );
  }

  return (
    <>
      <OfflineBanner />
      <WalletSummary />
      <CardsSection />
      <SubscriptionsAndTokensSection />
      <HistorySection />
    </>
  );
}

export default function WalletScreen({
  navigation,
  route,
}: TabScreenProps<"Wallet">) {
  const { t } = useTranslation(["wallet", "common"]);
  const { isSignedIn } = useAuth();
  const queryClient = useQueryClient();
  const hasCard = Boolean(usePaymentMethods().data?.length);
  const refetchAll = () => queryClient.refetchQueries({ type: "active" });
  const connectorId = route.params?.connectorId;

  useEffect(() => {
    if (connectorId === undefined) return;
    const clearConnectorId = () =>
      navigation.setParams({ connectorId: undefined });
    if (!hasCard) return navigation.addListener("blur", clearConnectorId);
    clearConnectorId();
    navigation.navigate("StartCharge", { connectorId });
  }, [connectorId, hasCard, navigation]);

  if (!isSignedIn) {
    return (
      <ScreenLayout title={t("common:tabs.wallet")}>
        <GuestState
          icon="credit-card"
          title={t("guest.title")}
          message={t("guest.message")}
        />
      </ScreenLayout>
    );
  }

  if (connectorId !== undefined) return <FirstCardPrompt />;

  return (
    <ScreenLayout title={t("common:tabs.wallet")} onRefresh={refetchAll}>
      <WalletSections onRetry={refetchAll} />
    </ScreenLayout>
  );
}
