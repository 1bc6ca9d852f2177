import type { Session, TripStop, Vehicle } from "@/api/generated";

/** The planner's minimum at a backup station. A lower arrival level gets a warning. */
export const RESERVE_SOC_PCT = 3;
/** The time between the arrival at a stop and the start of its charge. */
const PLUG_IN_MIN = 2;

export interface Battery {
  /** The estimate of the current level. It can be negative. */
  socPct: number;
  pctPerKm: number;
}

export function getConsumptionPctPerKm(
  car: Pick<Vehicle, "batteryKwh" | "consumptionKwhPer100km">,
  extraConsumptionPct: number,
): number {
  return (
    (car.consumptionKwhPer100km / car.batteryKwh) *
    (1 + extraConsumptionPct / 100)
  );
}

export function estimateSocPct(battery: Battery, drivenKm: number): number {
  return battery.socPct - battery.pctPerKm * drivenKm;
}

export function roundSocPct(socPct: number): number {
  return Math.round(Math.min(Math.max(socPct, 0), 100));
}

/** Returns the level that `session` reports, or else `startSocPct` plus its energy. */
export function getSessionSocPct(
  { carSocPct, kwh }: Session,
  stop: TripStop,
  startSocPct: number,
): number {
  if (carSocPct !== null) return carSocPct;
  const plannedPct = stop.chargeToPct - stop.arrivalSocPct;
  const chargedPct =
    stop.energyKwh > 0 ? (plannedPct * kwh) / stop.energyKwh : 0;
  return Math.min(startSocPct + chargedPct, 100);
}

/** Estimates the level after `elapsedMin` at `stop`, for a charge that has no session in the app. */
export function estimateChargedSocPct(
  stop: TripStop,
  startSocPct: number,
  elapsedMin: number,
): number {
  if (elapsedMin <= PLUG_IN_MIN) return startSocPct;
  const fraction = Math.min((elapsedMin - PLUG_IN_MIN) / stop.chargeMin, 1);
  return startSocPct + Math.max(stop.chargeToPct - startSocPct, 0) * fraction;
}
