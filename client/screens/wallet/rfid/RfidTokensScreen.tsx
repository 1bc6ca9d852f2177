import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/ActionButton";
import { OfflineBanner } from "@/components/OfflineBanner";
import { QueryContent } from "@/components/QueryContent";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SkeletonCards } from "@/components/SkeletonCards";
import { StateMessage } from "@/components/StateMessage";
import { useRfidOrders } from "@/hooks/useRfidOrders";
import type { StackScreenProps } from "@/navigation/types";
import { OrderCard } from "@/screens/wallet/rfid/OrderCard";

export default function RfidTokensScreen({
  navigation,
}: StackScreenProps<"RfidTokens">) {
  const { t } = useTranslation("wallet");
  const query = useRfidOrders();
  const openOrderForm = () => navigation.navigate("RfidOrder");

  return (
    <ScreenLayout
      onRefresh={query.refetch}
      footer={
        Boolean(query.data?.length) && (
          <ActionButton
            label={t("rfid.orderAnother")}
            icon="plus"
            variant="secondary"
            onPress={openOrderForm}
          />
        )
      }
    >
      <QueryContent query={query} skeleton={<SkeletonCards />}>
        {(orders) =>
          orders.length === 0 ? (
            <StateMessage
              icon="key"
              title={t("rfid.empty.title")}
              message={t("rfid.empty.message")}
              actionLabel={t("rfid.empty.action")}
              actionIcon="plus"
              onAction={openOrderForm}
            />
          ) : (
            <>
              <OfflineBanner message={t("rfid.offline")} />
              {orders.map((order) => (
                <OrderCard key={order.id} order={order} />
              ))}
            </>
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}
