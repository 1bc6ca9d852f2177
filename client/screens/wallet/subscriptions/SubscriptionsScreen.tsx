import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Subscription, SubscriptionPlan } from "@/api/generated";
import { ListRow } from "@/components/ListRow";
import { OfflineBanner } from "@/components/OfflineBanner";
import { QueryContent } from "@/components/QueryContent";
import { RowGroup } from "@/components/RowGroup";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SectionHeading } from "@/components/SectionHeading";
import { SkeletonCards } from "@/components/SkeletonCards";
import { StateMessage } from "@/components/StateMessage";
import { spacing } from "@/constants/theme";
import {
  useSubscriptionPlans,
  useSubscriptions,
} from "@/hooks/useSubscriptions";
import { PlanCard } from "@/screens/wallet/subscriptions/PlanCard";
import { SubscriptionCard } from "@/screens/wallet/subscriptions/SubscriptionCard";
import { useSubscriptionSummary } from "@/screens/wallet/subscriptions/useSubscriptionSummary";

interface SubscriptionListProps {
  subscriptions: Subscription[];
  plans: SubscriptionPlan[];
}

function SubscriptionList({ subscriptions, plans }: SubscriptionListProps) {
  const { t } = useTranslation("wallet");
  const navigation = useNavigation();
  const summarizeSubscription = useSubscriptionSummary();
  const active = subscriptions.filter(({ status }) => status === "active");
  const past = subscriptions.filter(({ status }) => status !== "active");
  const availablePlans = plans.filter(
    (plan) => !active.some(({ networkId }) => networkId === plan.networkId),
  );

  if (subscriptions.length === 0 && plans.length === 0) {
    return (
      <StateMessage
        icon="percent"
        title={t("subscriptions.empty.title")}
        message={t("subscriptions.empty.message")}
        actionLabel={t("history.empty.action")}
        actionIcon="map"
        onAction={() => navigation.navigate("Tabs", { screen: "Map" })}
      />
    );
  }

  return (
    <>
      <OfflineBanner message={t("subscriptions.offline")} />
      {active.length > 0 && (
        <View>
          <SectionHeading title={t("subscriptions.yours")} />
          <View style={styles.cards}>
            {active.map((subscription) => (
              <SubscriptionCard
                key={subscription.id}
                subscription={subscription}
              />
            ))}
          </View>
        </View>
      )}
      {availablePlans.length > 0 && (
        <View>
          <SectionHeading title={t("subscriptions.plans")} />
          <View style={styles.cards}>
            {availablePlans.map((plan) => (
              <PlanCard key={plan.id} plan={plan} />
            ))}
          </View>
        </View>
      )}
      {past.length > 0 && (
        <RowGroup title={t("subscriptions.past")}>
          {past.map((subscription) => (
            <ListRow
              key={subscription.id}
              icon="percent"
              tone="neutral"
              title={subscription.planName}
              subtitle={summarizeSubscription(subscription)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export default function SubscriptionsScreen() {
  const subscriptionsQuery = useSubscriptions();
  const plansQuery = useSubscriptionPlans();

  return (
    <ScreenLayout
      onRefresh={() =>
        Promise.all([subscriptionsQuery.refetch(), plansQuery.refetch()])
      }
    >
      <QueryContent query={subscriptionsQuery} skeleton={<SkeletonCards />}>
        {(subscriptions) => (
          <QueryContent query={plansQuery} skeleton={<SkeletonCards />}>
            {(plans) => (
              <SubscriptionList subscriptions={subscriptions} plans={plans} />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
