import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { z } from "zod";

import {
  planRoute,
  reverseGeocode,
  type RouteRequest,
  type TripPlace,
  type TripPlan,
} from "@/api/generated";
import { zRouteRequest, zTripPlan } from "@/api/generated/zod.gen";
import { useStoredValue } from "@/hooks/useStoredValue";

export interface PlannedTrip {
  request: RouteRequest;
  plan: TripPlan;
}

const lastTripSchema = z
  .object({ request: zRouteRequest, plan: zTripPlan })
  .nullable();

/** Names the device's position, since "Your location" is wrong once a plan is saved or shared. */
async function addPlaceName(
  place: TripPlace,
  signal: AbortSignal,
): Promise<TripPlace> {
  if (place.name) return place;
  // Without a result the place stays unnamed, which the plan does not depend on.
  const { data } = await reverseGeocode({
    query: { lat: place.lat, lon: place.lon },
    signal,
  });
  return data ? { ...place, name: data.name } : place;
}

/** The most recent plan, kept on the device so that it stays readable offline. */
export function useLastTrip() {
  return useStoredValue<PlannedTrip | null>("lastTrip", lastTripSchema, null);
}

/**
 * Plans `request` once and stores the result as the last trip. A plan never changes by itself, as
 * the driver may be following it. With `isResumed`, the stored plan is shown without a request.
 */
export function useTripPlan(request: RouteRequest, isResumed: boolean) {
  const [lastTrip, setLastTrip] = useLastTrip();
  const query = useQuery({
    queryKey: ["tripPlan", request],
    queryFn: async ({ signal }): Promise<PlannedTrip> => {
      const [{ data: plan }, origin, destination] = await Promise.all([
        planRoute({ body: request, signal, throwOnError: true }),
        addPlaceName(request.origin, signal),
        addPlaceName(request.destination, signal),
      ]);
      return { request: { ...request, origin, destination }, plan };
    },
    initialData: isResumed && lastTrip ? lastTrip : undefined,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
  const storeTrip = useEffectEvent(setLastTrip);

  useEffect(() => {
    if (query.data) storeTrip(query.data);
  }, [query.data]);

  return query;
}
