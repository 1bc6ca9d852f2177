import type { TFunction } from "i18next";

import type { RouteRequest } from "@/api/generated";
import { Stack } from "@/navigation/stack";
import NavigatorScreen from "@/screens/navigator/NavigatorScreen";
import TripPlanScreen from "@/screens/trip/TripPlanScreen";
import VehicleFormScreen from "@/screens/vehicles/VehicleFormScreen";
import VehiclesScreen from "@/screens/vehicles/VehiclesScreen";

export type TripStackParamList = {
  /** With `isResumed`, `request` is that of the last trip, whose stored plan is shown. */
  TripPlan: { request: RouteRequest; isResumed?: boolean };
  /** Shows the journey of the guidance store, or free drive if it has none. */
  Navigator: undefined;
  Vehicles: undefined;
  VehicleForm: { vehicleId: string } | undefined;
};

export function renderTripScreens(t: TFunction) {
  return (
    <Stack.Group>
      <Stack.Screen
        name="TripPlan"
        component={TripPlanScreen}
        options={{ headerShown: false }}
      />
      <Stack.Screen
        name="Navigator"
        component={NavigatorScreen}
        options={{ headerShown: false }}
      />
      <Stack.Screen
        name="Vehicles"
        component={VehiclesScreen}
        options={{ title: t("list.title", { ns: "vehicles" }) }}
      />
      <Stack.Screen
        name="VehicleForm"
        component={VehicleFormScreen}
        options={({ route }) => ({
          title: t(route.params ? "form.editTitle" : "form.addTitle", {
            ns: "vehicles",
          }),
        })}
      />
    </Stack.Group>
  );
}
