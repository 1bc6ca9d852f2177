import type { TFunction } from "i18next";

import { modalOptions, Stack } from "@/navigation/stack";
import HistoryScreen from "@/screens/wallet/history/HistoryScreen";
import RfidOrderScreen from "@/screens/wallet/rfid/RfidOrderScreen";
import RfidTokensScreen from "@/screens/wallet/rfid/RfidTokensScreen";
import SubscriptionsScreen from "@/screens/wallet/subscriptions/SubscriptionsScreen";

export type WalletStackParamList = {
  History: undefined;
  Subscriptions: undefined;
  RfidTokens: undefined;
  RfidOrder: undefined;
};

export function renderWalletScreens(t: TFunction) {
  const ns = "wallet";

  return (
    <>
      <Stack.Screen
        name="History"
        component={HistoryScreen}
        options={{ title: t("history.title", { ns }) }}
      />
      <Stack.Screen
        name="Subscriptions"
        component={SubscriptionsScreen}
        options={{ title: t("subscriptions.title", { ns }) }}
      />
      <Stack.Screen
        name="RfidTokens"
        component={RfidTokensScreen}
        options={{ title: t("rfid.title", { ns }) }}
      />
      <Stack.Screen
        name="RfidOrder"
        component={RfidOrderScreen}
        options={{ ...modalOptions, title: t("rfid.order.title", { ns }) }}
      />
    </>
  );
}
