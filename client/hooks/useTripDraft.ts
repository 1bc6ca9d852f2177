import { useEffect, useRef } from "react";
import { z } from "zod";

import { zTripPlace, zVehicleModel } from "@/api/generated/zod.gen";
import { useStoredValue } from "@/hooks/useStoredValue";

const draftSchema = z.object({
  /** Null stands for the device's position. */
  origin: zTripPlace.nullable(),
  destination: zTripPlace.nullable(),
  waypoints: z.array(zTripPlace),
  /** Null stands for the default vehicle. */
  car: z
    .union([
      z.object({ vehicleId: z.string() }),
      z.object({ model: zVehicleModel }),
    ])
    .nullable(),
  startSocPct: z.number(),
  minArrivalSocPct: z.number(),
  options: z.object({
    shorterStops: z.boolean(),
    startableOnly: z.boolean(),
    avoidTolls: z.boolean(),
    avoidFerries: z.boolean(),
    extraConsumptionPct: z.number(),
  }),
});

export type TripDraft = z.infer<typeof draftSchema>;

const INITIAL_DRAFT: TripDraft = {
  origin: null,
  destination: null,
  waypoints: [],
  car: null,
  startSocPct: 80,
  minArrivalSocPct: 10,
  options: {
    shorterStops: false,
    startableOnly: false,
    avoidTolls: false,
    avoidFerries: false,
    extraConsumptionPct: 0,
  },
};

/** The entries of the Trip form, which are kept across restarts. */
export function useTripDraft() {
  const [draft, setDraft, isLoaded] = useStoredValue(
    "tripDraft",
    draftSchema,
    INITIAL_DRAFT,
  );
  // A second change can arrive before the first one has been rendered.
  const latestDraft = useRef(draft);

  useEffect(() => {
    latestDraft.current = draft;
  }, [draft]);

  function updateDraft(change: Partial<TripDraft>): void {
    latestDraft.current = { ...latestDraft.current, ...change };
    setDraft(latestDraft.current);
  }

  return { draft, updateDraft, isLoaded };
}
