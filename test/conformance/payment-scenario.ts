// Makes the server send every kind of request that charging and billing need.
import assert from "node:assert/strict";

import type { PaymentMethod } from "../../client/api/generated";
import { saveTestCard } from "../../dev/card-processor/client";
import { TEST_CARDS } from "../../dev/card-processor/test-cards";
import { createDriver } from "../../dev/drivers";
import { OWN_STATIONS, writeOwnStationFiles } from "../../dev/own-stations";
import { importOwnStations } from "../../dev/stack/seeding";
import { startStation } from "../../dev/stack/stand-ins";
import { PointControl } from "../station/control";
import type { BareStack } from "../support/bare-stack";
import {
  getChargePoint,
  requestSession,
  requestStop,
  startCharging,
  waitUntil,
} from "../support/charging";
import type { Exchange } from "./recording-proxy";

const EVSE_ID = "NL*OHM*EUTR2";

/** `requests` is the live record of the server's requests to the processor. */
export async function runPaymentScenario(
  stack: BareStack,
  requests: Exchange[],
): Promise<void> {
  const serverUrl = stack.urls.server;
  const files = await writeOwnStationFiles(
    stack.directory,
    OWN_STATIONS.slice(0, 1),
  );
  await importOwnStations(
    { ...stack, runServerCommand: stack.runCommand },
    files.importFile,
  );
  await startStation(stack, files.chargersFile);
  const point = await getChargePoint(serverUrl, EVSE_ID);
  const control = new PointControl(stack.urls.station, EVSE_ID);
  const driver = await createDriver(serverUrl, { hasCard: true });

  function waitForRequest(text: string): Promise<void> {
    return waitUntil(`the server sends ${text}`, async () =>
      requests.some(({ method, path, requestBody }) =>
        `${method} ${path} ${JSON.stringify(requestBody)}`.includes(text),
      ),
    );
  }

  // A capture below the pre-authorisation, and its refund.
  const session = await startCharging(driver, point);
  await control.endCharge({ kwh: 20 });
  await waitForRequest('"amount_to_capture":1000');
  await stack.runCommand("sessions", "refund", session.id, "--amount=2.50");
  await waitForRequest("POST /refunds");

  // A cost above the pre-authorisation, which adds a second payment.
  await startCharging(driver, point);
  await control.endCharge({ kwh: 120 });
  await waitForRequest('"capture_method":"automatic"');

  // A release.
  await control.setBehaviour({ behaviour: "never_confirm" });
  await requestStop(driver, await requestSession(driver, point));
  await waitForRequest("/cancel");

  // A subscription fee.
  await stack.runCommand(
    "plans",
    "set",
    "Plus",
    "--network=Ohmward",
    "--discount-pct=20",
    "--monthly-eur=4.99",
  );
  const [plan] = await driver.callApi<{ id: string }[]>(
    "GET",
    "/subscription-plans",
  );
  await driver.callApi("POST", "/subscriptions", { planId: plan?.id });
  await waitForRequest('"mit_category":"recurring"');

  // A decline, and the removal of the card.
  const declinedDriver = await createDriver(serverUrl);
  await saveTestCard(
    serverUrl,
    declinedDriver.token,
    TEST_CARDS.insufficientFunds,
  );
  await assert.rejects(requestSession(declinedDriver, point), /answered 402/);
  const [card] = await declinedDriver.callApi<PaymentMethod[]>(
    "GET",
    "/payment-methods",
  );
  await declinedDriver.callApi("DELETE", `/payment-methods/${card?.id}`);
  await waitForRequest("DELETE /payment_methods");
}
