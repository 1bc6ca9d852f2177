import type { RouteRequest, Vehicle } from "@/api/generated";
import type { TripDraft } from "@/hooks/useTripDraft";
import { useVehicles } from "@/hooks/useVehicles";

export interface TripCar extends Pick<
  Vehicle,
  "batteryKwh" | "consumptionKwhPer100km"
> {
  name: string;
  requestFields: Pick<RouteRequest, "vehicle" | "vehicleId">;
}

/** Resolves the driver's choice. A vehicle that has been deleted gives way to the default one. */
export function useTripCar(choice: TripDraft["car"]): TripCar | undefined {
  const vehicles = useVehicles().data ?? [];

  if (choice && "model" in choice) {
    const { id, name, batteryKwh, consumptionKwhPer100km, connectorTypes } =
      choice.model;
    const figures = { batteryKwh, consumptionKwhPer100km };
    return {
      ...figures,
      name,
      requestFields: { vehicle: { ...figures, modelId: id, connectorTypes } },
    };
  }
  const vehicle =
    vehicles.find(({ id }) => id === choice?.vehicleId) ??
    vehicles.find(({ isDefault }) => isDefault);
  return (
    vehicle && {
      ...vehicle,
      name: vehicle.model,
      requestFields: { vehicleId: vehicle.id },
    }
  );
}
