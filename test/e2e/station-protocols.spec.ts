// The same charges over each station protocol, against the station stand-in. Its OCPP client checks
// every message against the schemas, and exits on a violation.
import { runQuery } from "../../dev/stack/database";
import {
  getChargePoint,
  requestSession,
  requestStop,
  startCharging,
  waitForSession,
} from "../support/charging";
import { DATABASE_URL } from "./addresses";
import { expect, test as base, urls } from "./fixtures";
import { issueRfidToken } from "./station-protocols";

async function findPartnerEvseId() {
  const [row] = await runQuery<{ evse_id: string }>(
    DATABASE_URL,
    `SELECT evse_id FROM visible_connectors
     WHERE source_kind = 'partner' AND current_type = 'DC' AND price_per_kwh IS NOT NULL
       AND status = 'available'
     ORDER BY evse_id LIMIT 1`,
  );
  return row.evse_id;
}

const PROTOCOLS = {
  "OCPI 2.2.1": findPartnerEvseId,
  "OCPP 1.6": async () => "ES*OHM*EMAD4",
  "OCPP 2.0.1": async () => "ES*OHM*EMAD2",
};

for (const [protocol, findEvseId] of Object.entries(PROTOCOLS)) {
  const test = base.extend({
    point: async ({}, use) =>
      use(await getChargePoint(urls.server, await findEvseId())),
    control: [
      ({ point, controlPoint }, use) => use(controlPoint(point.evseId)),
      { auto: true },
    ],
    driver: async ({ createDriver }, use) =>
      use(await createDriver({ hasCard: true })),
  });

  test.describe(protocol, () => {
    test("a running charge reports energy, power and battery level", async ({
      driver,
      point,
    }) => {
      const started = await startCharging(driver, point);

      const session = await waitForSession(
        driver,
        started,
        ({ kwh }) => kwh > 0.01,
      );

      expect(session.powerKw).toBeGreaterThan(0);
      expect(session.carSocPct).toBe(24);
    });

    test("a stop in the app stops the station", async ({
      driver,
      point,
      control,
    }) => {
      const session = await startCharging(driver, point);

      await requestStop(driver, session);

      await waitForSession(
        driver,
        session,
        ({ state }) => state === "completed",
      );
      expect((await control.getState()).isCharging).toBe(false);
    });

    test("an end at the station completes with its energy and duration", async ({
      driver,
      point,
      control,
    }) => {
      const started = await startCharging(driver, point);

      await control.endCharge({ kwh: 20, durationMinutes: 30 });

      const session = await waitForSession(
        driver,
        started,
        ({ state }) => state === "completed",
      );
      expect(session).toMatchObject({ kwh: 20, durationSeconds: 1800 });
    });

    test("a station error fails the session with the delivered energy", async ({
      driver,
      point,
      control,
    }) => {
      const started = await startCharging(driver, point);

      await control.endCharge({ reason: "fault", kwh: 4 });

      const session = await waitForSession(
        driver,
        started,
        ({ receipt }) => receipt !== null,
      );
      expect(session).toMatchObject({ failureReason: "station_error", kwh: 4 });
    });

    test("a rejected start fails the session", async ({
      driver,
      point,
      control,
    }) => {
      await control.setBehaviour({ behaviour: "reject" });

      const requested = await requestSession(driver, point);

      const session = await waitForSession(
        driver,
        requested,
        ({ state }) => state === "failed",
      );
      expect(session.failureReason).toBe("start_refused");
    });

    test("an RFID token starts a session that the app can see", async ({
      driver,
      control,
    }) => {
      const uid = await issueRfidToken(driver);

      await control.presentToken(uid);

      expect(await driver.callApi("GET", "/sessions/active")).toMatchObject({
        session: { state: "charging" },
      });
    });

    test("an unknown RFID token starts nothing", async ({ control }) => {
      expect(await control.presentToken("DEADBEEF")).toBe(false);
    });

    test("a status change reaches the station detail", async ({
      point,
      control,
    }) => {
      await control.setStatus("out_of_service");

      expect((await getChargePoint(urls.server, point.evseId)).status).toBe(
        "out_of_service",
      );
    });
  });
}
