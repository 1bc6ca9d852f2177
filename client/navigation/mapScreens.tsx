import type { TFunction } from "i18next";

import { modalOptions, Stack } from "@/navigation/stack";
import AlertsScreen from "@/screens/alerts/AlertsScreen";
import ScanCodeScreen from "@/screens/map/ScanCodeScreen";
import ReportProblemScreen from "@/screens/station/ReportProblemScreen";
import StationScreen from "@/screens/station/StationScreen";

export type MapStackParamList = {
  Station: { stationId: string };
  ScanCode: undefined;
  ReportProblem: { stationId: string; stationName: string };
  Alerts: undefined;
};

export function renderMapScreens(t: TFunction) {
  return (
    <>
      <Stack.Screen
        name="Station"
        component={StationScreen}
        options={{
          presentation: "transparentModal",
          animation: "fade",
          headerShown: false,
        }}
      />
      <Stack.Group screenOptions={modalOptions}>
        <Stack.Screen
          name="ScanCode"
          component={ScanCodeScreen}
          options={{ title: t("scan.title", { ns: "map" }) }}
        />
        <Stack.Screen
          name="ReportProblem"
          component={ReportProblemScreen}
          options={{ title: t("report.title", { ns: "station" }) }}
        />
      </Stack.Group>
      <Stack.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{ title: t("title", { ns: "alerts" }) }}
      />
    </>
  );
}
