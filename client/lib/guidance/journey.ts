import { z } from "zod";

import type {
  BackupStation,
  Directions,
  RouteRequest,
  StationPin,
  TripPlan,
  TripStop,
} from "@/api/generated";
import { zDirections, zTripStop } from "@/api/generated/zod.gen";
import type { Coordinates } from "@/lib/geography";
import { listVisits } from "@/lib/tripPlan";

import type { Remainder } from "./track";

/** The time for parking and plugging in that a plan adds to each stop. */
const STOP_OVERHEAD_MIN = 5;

export interface JourneyLeg {
  target: Coordinates & { name: string; stationId?: string };
  /** Null until the server has computed the way. */
  directions: Directions | null;
  /** The planned charge at `target`. */
  stop: TripStop | null;
}

/** What is left of a trip. */
export interface Journey {
  leg: JourneyLeg;
  laterLegs: JourneyLeg[];
  avoidTolls: boolean;
  avoidFerries: boolean;
  /** `startSocPct` is the level at the start of `leg.directions`. Null without a plan. */
  battery: { startSocPct: number; pctPerKm: number } | null;
}

const legSchema = z.object({
  target: z.object({
    lat: z.number(),
    lon: z.number(),
    name: z.string(),
    stationId: z.string().optional(),
  }),
  directions: zDirections.nullable(),
  stop: zTripStop.nullable(),
});

export const journeySchema = z.object({
  leg: legSchema,
  laterLegs: z.array(legSchema),
  avoidTolls: z.boolean(),
  avoidFerries: z.boolean(),
  battery: z
    .object({ startSocPct: z.number(), pctPerKm: z.number() })
    .nullable(),
});

export type StationPlace = Pick<StationPin, "id" | "name" | "lat" | "lon">;

function createTarget({
  id,
  name,
  lat,
  lon,
}: StationPlace): JourneyLeg["target"] {
  return { stationId: id, name, lat, lon };
}

function getDrivenKm({ distanceKm, ferryDistanceKm }: Directions): number {
  return distanceKm - ferryDistanceKm;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function createStationJourney(station: StationPlace): Journey {
  return {
    leg: { target: createTarget(station), directions: null, stop: null },
    laterLegs: [],
    avoidTolls: false,
    avoidFerries: false,
    battery: null,
  };
}

/** `unnamedPlace` is the name of a waypoint or destination that has none. */
export function createTripJourney(
  request: RouteRequest,
  plan: TripPlan,
  unnamedPlace: string,
): Journey {
  const visits = listVisits(plan, request.waypoints);
  const legs = plan.legs.map((directions, index): JourneyLeg => {
    const visit = visits.find(({ legIndex }) => legIndex === index);
    if (visit?.kind === "stop")
      return {
        target: createTarget(visit.stop.station),
        directions,
        stop: visit.stop,
      };
    const { lat, lon, name } = visit?.place ?? request.destination;
    return {
      target: { lat, lon, name: name ?? unnamedPlace },
      directions,
      stop: null,
    };
  });
  const chargedPct = sumValues(
    plan.stops.map((stop) => stop.chargeToPct - stop.arrivalSocPct),
  );
  const usedPct = plan.startSocPct + chargedPct - plan.arrivalSocPct;
  const drivenKm = sumValues(plan.legs.map(getDrivenKm));
  return {
    leg: legs[0]!,
    laterLegs: legs.slice(1),
    avoidTolls: request.avoidTolls ?? false,
    avoidFerries: request.avoidFerries ?? false,
    battery: {
      startSocPct: plan.startSocPct,
      pctPerKm: drivenKm > 0 ? usedPct / drivenKm : 0,
    },
  };
}

export function getDestination({
  leg,
  laterLegs,
}: Journey): JourneyLeg["target"] {
  return (laterLegs.at(-1) ?? leg).target;
}

/** Returns the battery level with `remainingKm` of the current leg to drive. It can be negative. */
export function estimateSocPct(
  { leg, battery }: Journey,
  remainingKm: number,
): number | null {
  if (!battery) return null;
  const drivenKm = leg.directions
    ? getDrivenKm(leg.directions) - remainingKm
    : 0;
  return battery.startSocPct - battery.pctPerKm * drivenKm;
}

/** Shifts the estimate so that it is `socPct` with `remainingKm` of the current leg to drive. */
export function correctSocPct(
  journey: Journey,
  remainingKm: number,
  socPct: number,
): Journey {
  const { battery } = journey;
  const estimatePct = estimateSocPct(journey, remainingKm);
  if (!battery || estimatePct === null) return journey;
  const startSocPct = battery.startSocPct + socPct - estimatePct;
  return { ...journey, battery: { ...battery, startSocPct } };
}

/** Makes `leg` the current one, starting with `socPct`. */
export function replaceLeg(
  journey: Journey,
  leg: JourneyLeg,
  socPct: number | null,
): Journey {
  const battery =
    journey.battery && socPct !== null
      ? { ...journey.battery, startSocPct: socPct }
      : null;
  return { ...journey, leg, battery };
}

export function createBackupLeg(
  stop: TripStop,
  { station }: BackupStation,
): JourneyLeg {
  return {
    target: createTarget(station),
    directions: null,
    stop: { ...stop, station, stationId: station.id, backup: null },
  };
}

/** Adds the later legs and the stops to `legRemainder`, which is what is left of the current leg. */
export function getJourneyRemainder(
  { leg, laterLegs }: Journey,
  legRemainder: Remainder,
): Pick<Remainder, "distanceKm" | "durationMin"> {
  const laterDirections = laterLegs.flatMap(
    ({ directions }) => directions ?? [],
  );
  const stopMinutes = [leg, ...laterLegs].map(({ stop }) =>
    stop ? stop.chargeMin + STOP_OVERHEAD_MIN : 0,
  );
  const parts = [legRemainder, ...laterDirections];
  return {
    distanceKm: sumValues(parts.map((part) => part.distanceKm)),
    durationMin: sumValues([
      ...parts.map((part) => part.durationMin),
      ...stopMinutes,
    ]),
  };
}
