// Charging through the API, as the app does it.
import { setTimeout as sleep } from "node:timers/promises";

import type {
  ChargePoint,
  ChargePointMatch,
  Session,
  StationDetail,
} from "../../client/api/generated";
import type { Driver } from "../../dev/drivers";
import { callApi } from "../../dev/http";

const POLL_INTERVAL_MS = 100;
const WAIT_TIMEOUT_MS = 60_000;

export async function waitUntil(
  description: string,
  checkCondition: () => Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadline)
      throw new Error(`Timed out waiting until ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

export interface LocatedPoint {
  station: StationDetail;
  point: ChargePoint;
}

export async function lookUpPoint(
  serverUrl: string,
  evseId: string,
): Promise<LocatedPoint> {
  const match = await callApi<ChargePointMatch>(
    `${serverUrl}/charge-points/lookup?${new URLSearchParams({ code: evseId })}`,
  );
  const station = await callApi<StationDetail>(
    `${serverUrl}/stations/${match.stationId}`,
  );
  const point = station.chargePoints.find(
    ({ id }) => id === match.chargePointId,
  )!;
  return { station, point };
}

export async function getChargePoint(
  serverUrl: string,
  evseId: string,
): Promise<ChargePoint> {
  return (await lookUpPoint(serverUrl, evseId)).point;
}

export function requestSession(
  driver: Driver,
  point: ChargePoint,
): Promise<Session> {
  return driver.callApi("POST", "/sessions", {
    connectorId: point.connectors[0]?.id,
  });
}

export function requestStop(
  driver: Driver,
  session: Session,
): Promise<Session> {
  return driver.callApi("POST", `/sessions/${session.id}/stop`);
}

/** Returns the first version of `session` that satisfies `isExpected`. */
export async function waitForSession(
  driver: Driver,
  session: Session,
  isExpected: (session: Session) => boolean,
): Promise<Session> {
  let latest = session;
  await waitUntil(`session ${session.id} satisfies ${isExpected}`, async () => {
    latest = await driver.callApi("GET", `/sessions/${session.id}`);
    return isExpected(latest);
  });
  return latest;
}

/** Requests a session, and returns it once the station has confirmed the start. */
export async function startCharging(
  driver: Driver,
  point: ChargePoint,
): Promise<Session> {
  return waitForSession(
    driver,
    await requestSession(driver, point),
    ({ state }) => state === "charging",
  );
}
