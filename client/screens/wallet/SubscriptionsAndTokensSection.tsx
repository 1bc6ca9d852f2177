import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SkeletonRows } from "@/components/SkeletonRows";
import { useRfidOrders } from "@/hooks/useRfidOrders";
import { useSubscriptions } from "@/hooks/useSubscriptions";
import { OrderStatusBadge } from "@/screens/wallet/rfid/OrderStatusBadge";
import { useSubscriptionSummary } from "@/screens/wallet/subscriptions/useSubscriptionSummary";

/** Leads to subscriptions and tokens. Those screens show the error states. */
export function SubscriptionsAndTokensSection() {
  const { t } = useTranslation("wallet");
  const navigation = useNavigation();
  const summarizeSubscription = useSubscriptionSummary();
  const subscriptionsQuery = useSubscriptions();
  const ordersQuery = useRfidOrders();
  const subscriptions =
    subscriptionsQuery.data?.filter(({ status }) => status === "active") ?? [];
  const orders =
    ordersQuery.data?.filter(({ blockedAt }) => blockedAt === null) ?? [];
  const openSubscriptions = () => navigation.navigate("Subscriptions");
  const openTokens = () => navigation.navigate("RfidTokens");

  if (subscriptionsQuery.isLoading && ordersQuery.isLoading)
    return <SkeletonRows rowCount={2} title={t("subscriptionsAndTokens")} />;

  return (
    <RowGroup title={t("subscriptionsAndTokens")}>
      {subscriptions.map((subscription) => (
        <ListRow
          key={subscription.id}
          icon="percent"
          tone={subscription.isPaymentOverdue ? "danger" : "accent"}
          title={subscription.planName}
          subtitle={summarizeSubscription(subscription)}
          onPress={openSubscriptions}
        />
      ))}
      {subscriptions.length === 0 && (
        <ListRow
          icon="percent"
          title={t("subscriptions.title")}
          subtitle={t("subscriptions.hint")}
          onPress={openSubscriptions}
        />
      )}
      {orders.map((order) => (
        <ListRow
          key={order.id}
          icon="key"
          tone="warning"
          title={t(`rfid.formats.${order.format}`)}
          trailing={<OrderStatusBadge order={order} />}
          onPress={openTokens}
        />
      ))}
      {orders.length === 0 && (
        <ListRow
          icon="key"
          tone="warning"
          title={t("rfid.title")}
          subtitle={t("rfid.hint")}
          onPress={openTokens}
        />
      )}
    </RowGroup>
  );
}
