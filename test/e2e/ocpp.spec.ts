// Scripted messages from the independent `ocpp-rpc` client, in strict mode.
import { once } from "node:events";

import { getLedger } from "../../dev/card-processor/client";
import { OWN_STATIONS, writeOwnStationFiles } from "../../dev/own-stations";
import { createStrictClient } from "../station/ocpp/client";
import {
  getChargePoint,
  requestSession,
  waitForSession,
} from "../support/charging";
import { ports } from "./addresses";
import { expect, test as base, urls } from "./fixtures";
import { runServerCommand } from "./station-protocols";

const EVSE_ID = "AT*OHM*ESCRIPT";
const CHARGER = {
  identity: "SCRIPTED*1",
  password: "password-of-the-scripted-charger",
  protocol: "ocpp1.6",
  points: [
    {
      number: 1,
      evseId: EVSE_ID,
      supply: { ratedPowerKw: 150, currentType: "DC" },
    },
  ],
};
const ENDPOINT = `ws://127.0.0.1:${ports.server}/ocpp`;

const test = base.extend({
  /** Connects the charger. The test fails if a message violates the schemas. */
  connect: async ({}, use) => {
    const clients = [];
    const violations = [];
    await use(async (protocol) => {
      const { identity, password } = CHARGER;
      const client = createStrictClient({
        endpoint: ENDPOINT,
        identity,
        password,
        protocol,
      });
      client.on("strictValidationFailure", ({ error }) =>
        violations.push(error),
      );
      clients.push(client);
      await client.connect();
      // The server answers only after it has recorded the charger as online.
      await client.call("Heartbeat", {});
      return client;
    });
    await Promise.all(clients.map((client) => client.close()));
    expect(violations).toEqual([]);
  },
  driver: async ({ createDriver }, use) =>
    use(await createDriver({ hasCard: true })),
});

function getTime(minute) {
  return new Date(Date.UTC(2027, 0, 1, 10, minute)).toISOString();
}

/** Requests a start in the app, accepts the charger's `action`, and returns the session and command. */
async function acceptStart(client, driver, action) {
  client.handle(action, async ({ params }) => {
    client.emit("start", params);
    return { status: "Accepted" };
  });
  const point = await getChargePoint(urls.server, EVSE_ID);
  const [[command], session] = await Promise.all([
    once(client, "start"),
    requestSession(driver, point),
  ]);
  return { command, session };
}

async function getCapturedCents(session) {
  const { payments } = await getLedger(urls.cardProcessor);
  return payments.find(({ id }) => id === session.preauthId).capturedCents;
}

test.beforeAll(async ({}, testInfo) => {
  const station = {
    ...OWN_STATIONS[0],
    id: "SCRIPTED",
    countryCode: "AT",
    lat: 47.07,
    lon: 15.44,
    chargers: [CHARGER],
  };
  const { importFile } = await writeOwnStationFiles(testInfo.outputPath(), [
    station,
  ]);
  await runServerCommand("own-stations", "import", importFile);
});

test.afterAll(() => runServerCommand("own-stations", "remove", "SCRIPTED"));

test("a wrong password is refused", async () => {
  const client = createStrictClient({
    endpoint: ENDPOINT,
    identity: CHARGER.identity,
    password: "not-the-right-password",
    protocol: "ocpp1.6",
  });

  await expect(client.connect()).rejects.toMatchObject({ code: 401 });
});

for (const protocol of ["ocpp1.6", "ocpp2.0.1"]) {
  test(`${protocol}: a heartbeat returns the time in UTC`, async ({
    connect,
  }) => {
    const client = await connect(protocol);

    const { currentTime } = await client.call("Heartbeat", {});

    expect(currentTime).toMatch(/T\d\d:\d\d:\d\d(\.\d{3})?Z$/);
  });

  test(`${protocol}: a vendor extension is declined`, async ({ connect }) => {
    const client = await connect(protocol);

    expect(await client.call("DataTransfer", { vendorId: "example" })).toEqual({
      status: "UnknownVendorId",
    });
  });
}

test("ocpp1.6: repeated and conflicting messages give one capture", async ({
  connect,
  driver,
}) => {
  const client = await connect("ocpp1.6");
  const { command, session } = await acceptStart(
    client,
    driver,
    "RemoteStartTransaction",
  );
  const start = {
    connectorId: 1,
    idTag: command.idTag,
    meterStart: 1000,
    timestamp: getTime(0),
  };

  await client.call("StartTransaction", start);
  const { transactionId } = await client.call("StartTransaction", start);
  await client.call("StopTransaction", {
    transactionId,
    meterStop: 21_000,
    timestamp: getTime(30),
  });
  await client.call("StopTransaction", {
    transactionId,
    meterStop: 25_000,
    timestamp: getTime(35),
  });

  expect(
    await waitForSession(driver, session, ({ state }) => state === "completed"),
  ).toMatchObject({ kwh: 20 });
  await expect.poll(() => getCapturedCents(session)).toBe(1000);
});

test("ocpp2.0.1: events queued while offline are billed by their own timestamps", async ({
  connect,
  driver,
}) => {
  const client = await connect("ocpp2.0.1");
  const { command, session } = await acceptStart(
    client,
    driver,
    "RequestStartTransaction",
  );
  const createEvent = (eventType, triggerReason, minute, kwh) => ({
    eventType,
    triggerReason,
    seqNo: minute,
    timestamp: getTime(minute),
    evse: { id: 1 },
    transactionInfo: {
      transactionId: session.id,
      remoteStartId: command.remoteStartId,
      chargingState: "Charging",
    },
    meterValue: [
      {
        timestamp: getTime(minute),
        sampledValue: [{ value: kwh, unitOfMeasure: { unit: "kWh" } }],
      },
    ],
  });
  await client.call(
    "TransactionEvent",
    createEvent("Started", "RemoteStart", 0, 1),
  );
  await client.close();

  const reconnectedClient = await connect("ocpp2.0.1");
  for (const event of [
    createEvent("Ended", "EVDeparted", 30, 21),
    createEvent("Updated", "MeterValuePeriodic", 15, 11),
  ]) {
    await reconnectedClient.call("TransactionEvent", {
      ...event,
      offline: true,
    });
  }

  const completed = await waitForSession(
    driver,
    session,
    ({ state }) => state === "completed",
  );
  expect(completed).toMatchObject({
    kwh: 20,
    durationSeconds: 1800,
    costEur: 10,
  });
});

for (const evseId of ["AT*OHM*EVIE2", "AT*OHM*EVIE4"]) {
  test(`${evseId}: another car's battery level is shown only while it is fresh`, async ({
    controlPoint,
  }) => {
    const control = controlPoint(evseId);

    await control.parkOtherCar(64, 2 * 60);
    const freshPoint = await getChargePoint(urls.server, evseId);
    await control.parkOtherCar(64, 15 * 60);
    const stalePoint = await getChargePoint(urls.server, evseId);

    expect(freshPoint).toMatchObject({ status: "occupied", currentSocPct: 64 });
    expect(stalePoint).toMatchObject({
      status: "occupied",
      currentSocPct: null,
    });
  });
}
