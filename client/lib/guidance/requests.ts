import type { QueryClient } from "@tanstack/react-query";

import { isDefinitiveRefusal } from "@/api/errors";
import {
  createDirections,
  type Directions,
  listStopStatuses,
  type Session,
  setSessionLimit,
  type TripStop,
} from "@/api/generated";
import type { Coordinates } from "@/lib/geography";
import { storeSession } from "@/lib/sessionCache";
import type { LocationFix } from "@/platform/driving/types";

import type { Journey } from "./journey";
import { getReliableHeading } from "./matching";
import { isUnusable, type StopStatus } from "./state";

/** Loads the way from `fix` to `target`, with the journey's options. */
export async function loadDirections(
  { avoidTolls, avoidFerries }: Journey,
  fix: LocationFix,
  target: Coordinates,
): Promise<Directions> {
  const { data } = await createDirections({
    body: {
      origin: { lat: fix.lat, lon: fix.lon },
      destination: { lat: target.lat, lon: target.lon },
      heading: getReliableHeading(fix),
      avoidTolls,
      avoidFerries,
    },
    throwOnError: true,
  });
  return data;
}

/** Loads the status of `stop` and, if it is unusable, the way from `fix` to its backup. */
export async function loadStopStatus(
  journey: Journey,
  fix: LocationFix,
  { station, backup, connectorType }: TripStop,
): Promise<StopStatus> {
  const stops = [{ stationId: station.id, connectorType }];
  if (backup)
    stops.push({
      stationId: backup.station.id,
      connectorType: backup.connectorType,
    });
  const { data } = await listStopStatuses({
    body: { stops },
    throwOnError: true,
  });
  const pin = data[0] ?? { ...station, status: "out_of_service" };
  const backupPin = data[1];
  if (!isUnusable(pin) || !backup || !backupPin || isUnusable(backupPin))
    return { station: pin, backup: null };

  try {
    const directions = await loadDirections(journey, fix, backup.station);
    return { station: pin, backup: { station: backup.station, directions } };
  } catch (error) {
    if (isDefinitiveRefusal(error)) return { station: pin, backup: null };
    throw error;
  }
}

/** Makes the server send a push notification at the stop's planned level. */
export async function requestChargeNotification(
  queryClient: QueryClient,
  session: Session,
  stop: TripStop,
): Promise<void> {
  const { data } = await setSessionLimit({
    path: { id: session.id },
    body: { ...session.limit, notifyAtSocPct: Math.ceil(stop.chargeToPct) },
    throwOnError: true,
  });
  storeSession(queryClient, data);
}
