import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { CallSupportRow } from "@/components/CallSupportRow";
import { GuestState } from "@/components/GuestState";
import { QueryScreen } from "@/components/QueryScreen";
import { ScreenLayout } from "@/components/ScreenLayout";
import { Skeleton } from "@/components/Skeleton";
import { SkeletonRows } from "@/components/SkeletonRows";
import { radii } from "@/constants/theme";
import { useAuth } from "@/context/AuthContext";
import { usePaymentMethods } from "@/hooks/usePaymentMethods";
import { useChargeQuote } from "@/hooks/useSessions";
import type { StackScreenProps } from "@/navigation/types";
import { StartChargeForm } from "@/screens/charging/StartChargeForm";

function StartChargeSkeleton() {
  return (
    <>
      <Skeleton height={126} radius={radii.sheet} />
      <Skeleton height={160} radius={radii.card} />
      <SkeletonRows rowCount={2} />
    </>
  );
}

function StartChargeContent({
  navigation,
  route,
}: StackScreenProps<"StartCharge">) {
  const { connectorId } = route.params;
  const quoteQuery = useChargeQuote(connectorId);
  const cardsQuery = usePaymentMethods();
  const needsFirstCard =
    cardsQuery.isFetchedAfterMount && cardsQuery.data?.length === 0;

  useEffect(() => {
    if (needsFirstCard)
      navigation.popTo("Tabs", { screen: "Wallet", params: { connectorId } });
  }, [needsFirstCard, navigation, connectorId]);

  return (
    <QueryScreen
      query={quoteQuery}
      skeleton={<StartChargeSkeleton />}
      failureHelp={<CallSupportRow />}
    >
      {(quote) => (
        <QueryScreen query={cardsQuery} skeleton={<StartChargeSkeleton />}>
          {(cards) => {
            const defaultCard = cards.find((card) => card.isDefault);
            if (!defaultCard)
              return (
                <ScreenLayout>
                  <StartChargeSkeleton />
                </ScreenLayout>
              );
            return (
              <StartChargeForm
                quote={quote}
                cards={cards}
                defaultCard={defaultCard}
                reloadQuote={quoteQuery.refetch}
                isQuoteLoading={quoteQuery.isFetching}
              />
            );
          }}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

export default function StartChargeScreen(
  props: StackScreenProps<"StartCharge">,
) {
  const { t } = useTranslation("wallet");
  const { isSignedIn } = useAuth();

  // A link can bring a guest here.
  if (!isSignedIn)
    return (
      <ScreenLayout>
        <GuestState
          icon="zap"
          title={t("guest.title")}
          message={t("guest.message")}
        />
      </ScreenLayout>
    );

  return <StartChargeContent {...props} />;
}
