// One session of the fault run, with the actions of its driver and its station.
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import type { Session } from "../../client/api/generated";
import { callApi } from "../../dev/http";
import type { Cluster } from "./cluster";
import type { Driver } from "./drivers";
import { retryUntilSuccess } from "./retry";

/** The share of each kind, in percent. */
const SCENARIO_WEIGHTS = {
  driverStops: 50,
  stationEnds: 20,
  repeatedEnd: 8,
  stationFault: 6,
  noEnergy: 4,
  refunded: 4,
  startRejected: 4,
  neverConfirms: 2,
  lateStart: 2,
};
const LATE_START_DELAY_MS = 65_000;
/** At the run's price, about a third of the sessions cost more than the pre-authorisation. */
const MAX_ENERGY_WH = 120_000;

type ScenarioKind = keyof typeof SCENARIO_WEIGHTS;

export interface Scenario {
  kind: ScenarioKind;
  energyWh: number;
  durationMin: number;
}

export interface Outcome extends Scenario {
  session: Session;
  hasCharged: boolean;
  /** The station received a start request that was made to the other instance. */
  isCrossInstance: boolean;
}

const WEIGHTED_KINDS = Object.entries(SCENARIO_WEIGHTS).flatMap(
  ([kind, weight]) => Array<ScenarioKind>(weight).fill(kind as ScenarioKind),
);

export function createScenario(random: () => number): Scenario {
  const kind =
    WEIGHTED_KINDS[Math.floor(random() * WEIGHTED_KINDS.length)] ??
    "driverStops";
  return {
    kind,
    energyWh: kind === "noEnergy" ? 0 : Math.ceil(random() * MAX_ENERGY_WH),
    durationMin: kind === "noEnergy" ? 0 : 30 + Math.floor(random() * 60),
  };
}

/** Repeats a request until it succeeds, on alternating instances, starting with the one without the charger. */
function callSessionApi(
  driver: Driver,
  path: string,
  body?: object,
): Promise<{ session: Session; serverUrl: string }> {
  const headers = { "Idempotency-Key": randomUUID() };
  let attemptCount = 0;
  return retryUntilSuccess(async () => {
    const serverUrl =
      attemptCount++ % 2 === 0 ? driver.serverUrl : driver.chargerServerUrl;
    return {
      session: await callApi<Session>(`${serverUrl}${path}`, {
        method: body ? "POST" : "GET",
        token: driver.token,
        headers,
        body,
      }),
      serverUrl,
    };
  });
}

function waitForSession(
  driver: Driver,
  id: string,
  predicate: (session: Session) => boolean,
): Promise<Session> {
  return retryUntilSuccess(async () => {
    const { session } = await callSessionApi(driver, `/sessions/${id}`);
    if (!predicate(session))
      throw new Error(`Session ${id} is stuck in state ${session.state}`);
    return session;
  });
}

async function runCharge(
  { point }: Driver,
  { kind, energyWh, durationMin }: Scenario,
  idTag: string,
): Promise<void> {
  const stopCommand = new Promise<void>(
    (resolve) => (point.handleStopCommand = resolve),
  );
  if (kind === "lateStart") await sleep(LATE_START_DELAY_MS);
  if (await point.reportStart(idTag)) {
    await point.reportMeter(durationMin / 2, Math.floor(energyWh / 2), 50);
    if (kind === "driverStops") await stopCommand;
  }
  await point.reportEnd(
    durationMin,
    energyWh,
    kind === "stationFault" ? "PowerLoss" : "Local",
  );
  if (kind === "repeatedEnd")
    await point.reportEnd(durationMin, energyWh + 4_000, "Local");
}

export async function runScenario(
  cluster: Cluster,
  driver: Driver,
  scenario: Scenario,
): Promise<Outcome> {
  const { kind } = scenario;
  let charge: Promise<void> | undefined;
  driver.point.handleStartCommand = (idTag) => {
    if (kind === "startRejected") return false;
    if (kind !== "neverConfirms") charge = runCharge(driver, scenario, idTag);
    return true;
  };

  const {
    session: { id },
    serverUrl,
  } = await callSessionApi(driver, "/sessions", {
    connectorId: driver.connectorId,
  });
  await waitForSession(driver, id, ({ state }) => state !== "pending");
  if (kind === "driverStops")
    await callSessionApi(driver, `/sessions/${id}/stop`, {});
  await charge;
  const session = await waitForSession(
    driver,
    id,
    ({ endedAt }) => endedAt !== null,
  );

  if (kind === "refunded") {
    await retryUntilSuccess(async () => {
      const { session: current } = await callSessionApi(
        driver,
        `/sessions/${id}`,
      );
      if (current.costEur > 0)
        await cluster.runCommand("sessions", "refund", id);
    });
  }
  const hasCharged = charge !== undefined;
  return {
    ...scenario,
    session,
    hasCharged,
    isCrossInstance: hasCharged && serverUrl === driver.serverUrl,
  };
}
