import type { TFunction } from "i18next";

export type ChargingStackParamList = {
  StartCharge: { connectorId: string };
  ActiveCharging: { sessionId: string };
};

export function renderChargingScreens(_t: TFunction) {
  return null;
}
