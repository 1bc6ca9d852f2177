import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { GuestState } from "@/components/GuestState";
import { QueryContent } from "@/components/QueryContent";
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
    <ScreenLayout>
      <Skeleton height={126} radius={radii.sheet} />
      <Skeleton height={160} radius={radii.card} />
      <SkeletonRows rowCount={2} />
    </ScreenLayout>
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
    <QueryContent query={quoteQuery} skeleton={<StartChargeSkeleton />}>
      {(quote) => (
        <QueryContent query={cardsQuery} skeleton={<StartChargeSkeleton />}>
          {(cards) => {
            const defaultCard = cards.find((card) => card.isDefault);
            if (!defaultCard) return <StartChargeSkeleton />;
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
        </QueryContent>
      )}
    </QueryContent>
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
      <GuestState
        icon="zap"
        title={t("guest.title")}
        message={t("guest.message")}
      />
    );

  return <StartChargeContent {...props} />;
}
