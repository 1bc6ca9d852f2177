import type { QueryClient } from "@tanstack/react-query";

import {
  createDirections,
  type Directions,
  listStopStatuses,
  type Session,
  setSessionLimit,
  type TripStop,
} from "@/api/generated";
import { storeSession } from "@/lib/sessionCache";
import type { LocationFix } from "@/platform/driving/types";

import type { Journey } from "./journey";
import { getReliableHeading } from "./matching";
import { isUnusable, type StopStatus } from "./state";

/** Loads the way from `fix` to the target of the current leg. */
export async function loadDirections(
  { leg: { target }, avoidTolls, avoidFerries }: Journey,
  fix: LocationFix,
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

export async function loadStopStatus({
  station,
  backup,
  connectorType,
}: TripStop): Promise<StopStatus> {
  const stations = backup ? [station, backup.station] : [station];
  const { data } = await listStopStatuses({
    body: {
      stops: stations.map(({ id }) => ({ stationId: id, connectorType })),
    },
    throwOnError: true,
  });
  const [pin, backupPin] = data;
  return {
    station: pin ?? { ...station, status: "out_of_service" },
    backup: backup && backupPin && !isUnusable(backupPin) ? backup : null,
  };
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
