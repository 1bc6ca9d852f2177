import type {
  Directions,
  RouteRequest,
  StationPin,
  StationSummary,
  TripPlace,
  TripPlan,
  TripStop,
} from "@/api/generated";
import type { Coordinates } from "@/lib/geography";

import type { Remainder } from "./track";

/** The time for parking and plugging in that a plan adds to each stop. */
const STOP_OVERHEAD_MIN = 5;

export interface Target extends Coordinates {
  name: string;
  stationId?: string;
}

export interface JourneyLeg {
  target: Target;
  /** Null until the server has computed the way. */
  directions: Directions | null;
  /** The planned charge at `target`. */
  stop: TripStop | null;
  /** Whether the driver chose `stop` in place of an unusable one. */
  isBackup?: boolean;
}

/** What is needed to plan the rest of a trip again. */
export interface Planning {
  /** The trip's first request, which supplies the car and the options. */
  request: RouteRequest;
  /** The planned level at the next stop or the destination. Null once the driver has changed the stops. */
  expectedSocPct: number | null;
  /** The stations that the driver has just left, skipped or replaced. */
  avoidedStationIds: string[];
}

/** What is left of a trip. */
export interface Journey {
  leg: JourneyLeg;
  laterLegs: JourneyLeg[];
  avoidTolls: boolean;
  avoidFerries: boolean;
  /** The estimate with which guidance begins. Null on the way to a single station. */
  battery: { startSocPct: number; pctPerKm: number } | null;
  /** Null if the journey cannot be planned again. */
  planning: Planning | null;
}

export type StationPlace = Pick<StationPin, "id" | "name" | "lat" | "lon">;

function createTarget({ id, name, lat, lon }: StationPlace): Target {
  return { stationId: id, name, lat, lon };
}

export function getDrivenKm(directions: Directions | null): number {
  return directions ? directions.distanceKm - directions.ferryDistanceKm : 0;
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
    planning: null,
  };
}

/** `places` are the waypoints of `plan` and then its destination. */
export function createLegs(
  plan: TripPlan,
  places: Target[],
): Pick<Journey, "leg" | "laterLegs"> {
  let placeIndex = 0;
  const legs = plan.legs.map((directions, index): JourneyLeg => {
    const stop = plan.stops.find(({ legIndex }) => legIndex === index) ?? null;
    const target = stop ? createTarget(stop.station) : places[placeIndex++]!;
    return { target, directions, stop };
  });
  return { leg: legs[0]!, laterLegs: legs.slice(1) };
}

/** `unnamedPlace` is the name of a waypoint or destination that has none. */
export function createTripJourney(
  request: RouteRequest,
  plan: TripPlan,
  unnamedPlace: string,
): Journey {
  const places = [...(request.waypoints ?? []), request.destination].map(
    ({ lat, lon, name }: TripPlace) => ({
      lat,
      lon,
      name: name ?? unnamedPlace,
    }),
  );
  const chargedPct = sumValues(
    plan.stops.map((stop) => stop.chargeToPct - stop.arrivalSocPct),
  );
  const usedPct = plan.startSocPct + chargedPct - plan.arrivalSocPct;
  const drivenKm = sumValues(plan.legs.map(getDrivenKm));
  return {
    ...createLegs(plan, places),
    avoidTolls: request.avoidTolls ?? false,
    avoidFerries: request.avoidFerries ?? false,
    battery: {
      startSocPct: plan.startSocPct,
      pctPerKm: drivenKm > 0 ? usedPct / drivenKm : 0,
    },
    planning: {
      request: { ...request, minArrivalSocPct: plan.minArrivalSocPct },
      expectedSocPct: (plan.stops[0] ?? plan).arrivalSocPct,
      avoidedStationIds: [],
    },
  };
}

export function listLegs({ leg, laterLegs }: Journey): JourneyLeg[] {
  return [leg, ...laterLegs];
}

export function listStops(journey: Journey): TripStop[] {
  return listLegs(journey).flatMap(({ stop }) => stop ?? []);
}

export function getDestination({ leg, laterLegs }: Journey): Target {
  return (laterLegs.at(-1) ?? leg).target;
}

/** Returns the next stop, or else the destination, and its distance beyond the current leg. */
export function findNextCharge(journey: Journey): {
  target: Target;
  laterDrivenKm: number;
} {
  const legs = listLegs(journey);
  const index = legs.findIndex(
    ({ stop }, legIndex) => stop || legIndex === legs.length - 1,
  );
  return {
    target: legs[index]!.target,
    laterDrivenKm: sumValues(
      legs.slice(1, index + 1).map(({ directions }) => getDrivenKm(directions)),
    ),
  };
}

export function updatePlanning(
  journey: Journey,
  changes: Partial<Planning>,
): Journey {
  const { planning } = journey;
  return { ...journey, planning: planning && { ...planning, ...changes } };
}

/** Marks the plan as outdated, because the driver will not go to the current leg's target. */
function rejectTarget(journey: Journey): Journey {
  const { planning, leg } = journey;
  const stationIds = leg.stop ? [leg.stop.stationId] : [];
  return updatePlanning(journey, {
    expectedSocPct: null,
    avoidedStationIds: [...(planning?.avoidedStationIds ?? []), ...stationIds],
  });
}

/** Returns null if the current leg is the last. */
export function removeLeg(journey: Journey): Journey | null {
  const [leg, ...laterLegs] = journey.laterLegs;
  return leg ? { ...journey, leg, laterLegs } : null;
}

export function skipLeg(journey: Journey): Journey | null {
  return removeLeg(rejectTarget(journey));
}

/** Replaces `stop`, at which the current leg ends, with `station`. */
export function replaceStop(
  journey: Journey,
  stop: TripStop,
  station: StationSummary,
  directions: Directions,
): Journey {
  return {
    ...rejectTarget(journey),
    leg: {
      target: createTarget(station),
      directions,
      stop: {
        ...stop,
        station,
        stationId: station.id,
        connectorType: stop.backup?.connectorType ?? null,
        backup: null,
      },
      isBackup: true,
    },
  };
}

function getRemainingStopMin(
  stop: TripStop | null,
  chargedSocPct: number | null,
): number {
  if (!stop) return 0;
  if (chargedSocPct === null) return stop.chargeMin + STOP_OVERHEAD_MIN;
  const missingPct = stop.chargeToPct - chargedSocPct;
  if (missingPct <= 0) return 0;
  return (
    stop.chargeMin *
    Math.min(missingPct / (stop.chargeToPct - stop.arrivalSocPct), 1)
  );
}

/**
 * Adds the later legs and the stops to `legRemainder`, which is what is left of the current leg.
 * `chargedSocPct` is the level of a charge that has begun at the current leg's stop.
 */
export function getJourneyRemainder(
  { leg, laterLegs }: Journey,
  legRemainder: Remainder,
  chargedSocPct: number | null,
): Pick<Remainder, "distanceKm" | "durationMin"> {
  const parts = [
    legRemainder,
    ...laterLegs.flatMap(({ directions }) => directions ?? []),
  ];
  return {
    distanceKm: sumValues(parts.map((part) => part.distanceKm)),
    durationMin: sumValues([
      ...parts.map((part) => part.durationMin),
      getRemainingStopMin(leg.stop, chargedSocPct),
      ...laterLegs.map(({ stop }) => getRemainingStopMin(stop, null)),
    ]),
  };
}
