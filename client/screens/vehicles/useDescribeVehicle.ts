import { useTranslation } from "react-i18next";

import type { Vehicle } from "@/api/generated";
import { useFormatter } from "@/hooks/useFormatter";
import { joinDetails } from "@/lib/joinDetails";

type VehicleFigures = Pick<Vehicle, "batteryKwh" | "consumptionKwhPer100km">;

/** Returns a function that gives "60 kWh · 18 kWh/100 km". */
export function useDescribeVehicle(): (vehicle: VehicleFigures) => string {
  const { t } = useTranslation("vehicles");
  const { formatEnergy, formatNumber } = useFormatter();

  return ({ batteryKwh, consumptionKwhPer100km }) =>
    joinDetails([
      formatEnergy(batteryKwh),
      t("consumption", { value: formatNumber(consumptionKwhPer100km, 1) }),
    ]);
}
