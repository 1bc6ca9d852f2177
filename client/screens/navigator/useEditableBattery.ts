import { useTripDraft } from "@/hooks/useTripDraft";
import { type Battery, getConsumptionPctPerKm } from "@/lib/guidance/battery";
import { getBattery } from "@/lib/guidance/estimates";
import type { GuidanceState } from "@/lib/guidance/state";
import { useTripCar } from "@/screens/trip/useTripCar";

/**
 * Returns the estimate, or else a proposal from the Trip form's car and level. Returns null if no
 * car is known.
 */
export function useEditableBattery(state: GuidanceState): Battery | null {
  const { draft } = useTripDraft();
  const car = useTripCar(draft.car);
  const proposal = car && {
    socPct: draft.startSocPct,
    pctPerKm: getConsumptionPctPerKm(car, draft.options.extraConsumptionPct),
  };
  return getBattery(state) ?? proposal ?? null;
}
