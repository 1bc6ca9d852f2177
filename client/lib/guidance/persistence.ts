import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { zDirections, zRouteRequest, zTripStop } from "@/api/generated/zod.gen";
import { reportError } from "@/lib/reportError";
import { readStoredValue } from "@/lib/storage";

import type { Journey } from "./journey";
import { createProgress, moveProgress } from "./progress";
import {
  createLegState,
  createStartBattery,
  type GuidanceState,
  isAtDestination,
} from "./state";

const JOURNEY_KEY = "journey";
/** Apart from the journey, which is large and rarely changes. */
const CHECKPOINT_KEY = "journeyCheckpoint";
const MUTED_KEY = "isGuidanceMuted";

const legSchema = z.object({
  target: z.object({
    lat: z.number(),
    lon: z.number(),
    name: z.string(),
    stationId: z.string().optional(),
  }),
  directions: zDirections.nullable(),
  stop: zTripStop.nullable(),
  isBackup: z.boolean().optional(),
});

const journeySchema = z.object({
  leg: legSchema,
  laterLegs: z.array(legSchema),
  avoidTolls: z.boolean(),
  avoidFerries: z.boolean(),
  battery: z
    .object({ startSocPct: z.number(), pctPerKm: z.number() })
    .nullable(),
  planning: z
    .object({
      request: zRouteRequest,
      expectedSocPct: z.number().nullable(),
      avoidedStationIds: z.array(z.string()),
    })
    .nullable()
    .default(null),
});

const checkpointSchema = z.object({
  offsetM: z.number(),
  battery: z.object({ socPct: z.number(), pctPerKm: z.number() }).nullable(),
  visit: z
    .object({
      estimatedAt: z.number(),
      chargedSocPct: z.number().nullable(),
      sessionId: z.string().optional(),
    })
    .nullable(),
});

function serializeCheckpoint({
  progress,
  battery,
  visit,
}: GuidanceState): string {
  return JSON.stringify({ offsetM: progress.offsetM, battery, visit });
}

/** Stores the position along the leg, the battery estimate and the stay at a stop. */
export function saveCheckpoint(state: GuidanceState): void {
  if (state.journey && !isAtDestination(state))
    AsyncStorage.setItem(CHECKPOINT_KEY, serializeCheckpoint(state)).catch(
      reportError,
    );
}

/** Stores the journey with its checkpoint, or deletes both if it has ended. */
export function saveJourney(state: GuidanceState): void {
  const write =
    state.journey && !isAtDestination(state)
      ? AsyncStorage.multiSet([
          [JOURNEY_KEY, JSON.stringify(state.journey)],
          [CHECKPOINT_KEY, serializeCheckpoint(state)],
        ])
      : AsyncStorage.multiRemove([JOURNEY_KEY, CHECKPOINT_KEY]);
  write.catch(reportError);
}

/** Returns the stored part of the state, or undefined if no journey is under way. */
export async function loadJourneyState(): Promise<
  Partial<GuidanceState> | undefined
> {
  const [journey, checkpoint] = await Promise.all([
    readStoredValue<Journey>(JOURNEY_KEY, journeySchema),
    readStoredValue(CHECKPOINT_KEY, checkpointSchema),
  ]);
  if (!journey) return undefined;
  const legState = createLegState(journey);
  if (!checkpoint) return { ...legState, battery: createStartBattery(journey) };

  const { offsetM, battery, visit } = checkpoint;
  const progress = legState.track
    ? moveProgress(
        legState.track,
        createProgress(visit ? "arrived" : "onRoute"),
        offsetM,
      )
    : legState.progress;
  return { ...legState, progress, battery, visit };
}

export function saveIsMuted(isMuted: boolean): void {
  AsyncStorage.setItem(MUTED_KEY, JSON.stringify(isMuted)).catch(reportError);
}

export async function loadIsMuted(): Promise<boolean> {
  return (await readStoredValue(MUTED_KEY, z.boolean())) ?? false;
}
