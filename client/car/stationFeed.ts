import { focusManager } from "@tanstack/react-query";

import {
  getStation,
  listNearbyStations,
  type StationChanges,
  type StationDetail,
} from "@/api/generated";
import type { CarStore } from "@/car/state";
import { type Coordinates, getDistanceKm } from "@/lib/geography";
import { reportError } from "@/lib/reportError";
import type { Runtime } from "@/lib/runtime";
import { createSocket, reconnectSocket, sendWatch } from "@/lib/socket";
import { applyDetailChanges, mergePins } from "@/lib/stationChanges";

const RADIUS_KM = 30;
/** Some cars show no more rows than this. */
const STATION_COUNT = 12;
const RELOAD_DISTANCE_KM = 1;

export interface StationFeed {
  /** Checks the location permission, restores the socket and reloads the stations. */
  refresh: () => void;
  /** Loads a station, with the changes that arrive meanwhile. */
  loadStation: (id: string) => Promise<StationDetail>;
  stop: () => void;
}

/** Keeps the position, the nearby stations and the open station in `store` current. */
export function createStationFeed(
  { apiUrl, services: { location } }: Runtime,
  { getState, update }: CarStore,
): StationFeed {
  const socket = createSocket(apiUrl, "/stations");
  let requestPosition: Coordinates | undefined;
  let requestCount = 0;
  let watchedIdsKey: string | undefined;
  let positionWatch: Promise<(() => void) | undefined> | undefined;
  let isStopped = false;

  /** Reloads once a new watch is in place, because the changes before it send no event. */
  function watchStations(): void {
    const { stations = [], station } = getState();
    const stationIds = new Set(stations.map(({ id }) => id));
    if (station) stationIds.add(station.id);
    const idsKey = [...stationIds].sort().join();
    if (!socket.connected || idsKey === watchedIdsKey) return;
    watchedIdsKey = idsKey;
    sendWatch(socket, { stationIds: [...stationIds] }, reloadAll);
  }

  /** Also returns the changes that overtake the response, which may predate them. */
  async function awaitWithChanges<Result>(
    request: Promise<Result>,
  ): Promise<[Result, StationChanges[]]> {
    const changesList: StationChanges[] = [];
    const addChanges = (changes: StationChanges) => changesList.push(changes);
    socket.on("changes", addChanges);
    try {
      return [await request, changesList];
    } finally {
      socket.off("changes", addChanges);
    }
  }

  async function loadStations(): Promise<void> {
    const { position, isOnline } = getState();
    if (typeof position !== "object" || !isOnline || isStopped) return;
    requestPosition = position;
    const requestNumber = ++requestCount;
    const { lat, lon } = position;
    const [{ data }, changesList] = await awaitWithChanges(
      listNearbyStations({
        query: { lat, lon, radiusKm: RADIUS_KM, limit: STATION_COUNT },
      }),
    );
    if (requestNumber !== requestCount) return;
    const changedPins = changesList.flatMap(({ stations }) => stations);
    update({
      stations: data
        ? mergePins(data.stations, changedPins)
        : getState().stations,
      hasStationsRequestFailed: !data,
    });
    watchStations();
  }

  async function loadStation(id: string): Promise<StationDetail> {
    const [{ data }, changesList] = await awaitWithChanges(
      getStation({ path: { id }, throwOnError: true }),
    );
    return changesList.reduce(applyDetailChanges, data);
  }

  async function reloadOpenStation(): Promise<void> {
    const id = getState().station?.id;
    if (id === undefined) return;
    const station = await loadStation(id);
    if (getState().station?.id === id) update({ station });
  }

  function reloadAll(): void {
    loadStations().catch(reportError);
    reloadOpenStation().catch(reportError);
  }

  function handlePosition(position: Coordinates): void {
    update({ position });
    const isNearRequest =
      requestPosition &&
      getDistanceKm(requestPosition, position) < RELOAD_DISTANCE_KM;
    if (!isNearRequest) loadStations().catch(reportError);
  }

  /** The permission prompt appears only on the phone, so the car never requests it. */
  async function watchPosition(): Promise<(() => void) | undefined> {
    const permissionState = await location.permission.getState();
    const stopWatching =
      permissionState === "granted"
        ? await location.watchPosition(handlePosition).catch(reportError)
        : undefined;
    if (!stopWatching) {
      positionWatch = undefined;
      update({ position: "unavailable" });
    }
    return stopWatching;
  }

  function stopPositionWatch(): void {
    void positionWatch?.then((stopWatching) => stopWatching?.());
  }

  // On Android, expo-location pauses the watches that exist when the phone's screens are left.
  const unsubscribeFromFocus = focusManager.subscribe(() => {
    stopPositionWatch();
    positionWatch = watchPosition().catch(reportError);
  });

  socket.on("connect", () => {
    watchedIdsKey = undefined;
    watchStations();
  });
  socket.on("refetch", reloadAll);
  socket.on("changes", (changes: StationChanges) => {
    const { stations, station } = getState();
    update({
      stations: stations && mergePins(stations, changes.stations),
      station: station && applyDetailChanges(station, changes),
    });
  });

  return {
    refresh() {
      positionWatch ??= watchPosition().catch(reportError);
      if (!getState().isOnline) return;
      reloadAll();
      reconnectSocket(socket);
    },
    loadStation,
    stop() {
      isStopped = true;
      socket.disconnect();
      unsubscribeFromFocus();
      stopPositionWatch();
    },
  };
}
