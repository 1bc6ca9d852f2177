import type { TFunction } from "i18next";

import { HeaderCloseButton } from "@/navigation/HeaderCloseButton";
import { modalOptions, Stack } from "@/navigation/stack";
import ActiveChargingScreen from "@/screens/charging/ActiveChargingScreen";
import ReceiptScreen from "@/screens/charging/ReceiptScreen";
import StartChargeScreen from "@/screens/charging/StartChargeScreen";

export type ChargingStackParamList = {
  StartCharge: { connectorId: string };
  ActiveCharging: { sessionId: string };
  Receipt: { sessionId: string };
};

export function renderChargingScreens(t: TFunction) {
  return (
    <Stack.Group screenOptions={modalOptions}>
      <Stack.Screen
        name="StartCharge"
        component={StartChargeScreen}
        options={{ title: t("start.title", { ns: "charging" }) }}
      />
      <Stack.Screen
        name="ActiveCharging"
        component={ActiveChargingScreen}
        options={{
          title: t("active.title", { ns: "charging" }),
          headerLeft: () => <HeaderCloseButton icon="chevron-down" />,
        }}
      />
      <Stack.Screen
        name="Receipt"
        component={ReceiptScreen}
        options={{ title: t("receipt.title", { ns: "charging" }) }}
      />
    </Stack.Group>
  );
}
