import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { getLedger } from "../../dev/card-processor/client";
import { TEST_CARDS } from "../../dev/card-processor/test-cards";
import { signIn } from "./account-steps";
import {
  clickCharge,
  createStationLink,
  findPoint,
  startCharge,
  stopCharge,
} from "./charging-steps";
import { expect, getFromApi, test, urls } from "./fixtures";

const START_TIMEOUT_MS = 60_000;

/** Finds a connector that can be started, at a station of the operator stand-in. */
async function findPartnerPoint() {
  const filters = encodeURIComponent(
    JSON.stringify({ availableOnly: true, minPowerKw: 150 }),
  );
  const { stations } = await getFromApi(
    `/stations?bbox=4.8,51.9,5.5,52.3&filters=${filters}`,
  );
  for (const { id } of stations) {
    const station = await getFromApi(`/stations/${id}`);
    const point = station.chargePoints.find(
      ({ status, connectors }) =>
        status === "available" && connectors[0].isStartable,
    );
    if (point && !station.ownPlatform) return { station, point };
  }
  throw new Error("the seed has no available partner point near Utrecht");
}

async function getShownKwh(page: Page) {
  return parseFloat(
    await page
      .getByText(/^[\d.]+ kWh$/)
      .last()
      .innerText(),
  );
}

async function getPreauthorisations(driverId: string) {
  const { payments } = await getLedger(urls.cardProcessor);
  return payments.filter(
    ({ kind, customerId }) =>
      kind === "preauthorisation" && customerId === driverId,
  );
}

test("acceptance 2: a guest who taps Charge sees the sign-in screen", async ({
  page,
  openApp,
}) => {
  await openApp({ link: createStationLink(await findPartnerPoint()) });

  await clickCharge(page);

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await expect(page.getByLabel("Password", { exact: true })).toBeVisible();
});

test("a guest who signs in at the gate continues to Start charge", async ({
  page,
  openApp,
  createDriver,
}) => {
  const driver = await createDriver({ hasCard: true });
  await openApp({ link: createStationLink(await findPartnerPoint()) });
  await clickCharge(page);

  await signIn(page, driver);

  await expect(
    page.getByRole("button", { name: "Start charging" }),
  ).toBeVisible();
});

test("acceptance 3: a driver without a card is sent to Wallet to add one", async ({
  page,
  openApp,
  createDriver,
}) => {
  await openApp({
    driver: await createDriver(),
    link: createStationLink(await findPartnerPoint()),
  });

  await clickCharge(page);

  await expect(
    page.getByRole("tab", { name: "Wallet", selected: true }),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Add a card" })).toBeVisible();
});

test("a card added on the processor's page leads back to Start charge", async ({
  page,
  openApp,
  createDriver,
}) => {
  await openApp({
    driver: await createDriver(),
    link: createStationLink(await findPartnerPoint()),
  });
  await clickCharge(page);

  const popupPromise = page.waitForEvent("popup");
  await page.getByRole("button", { name: "Add a card" }).click();
  const cardPage = await popupPromise;
  await cardPage.getByLabel("Card number").fill(TEST_CARDS.visa.number);
  await cardPage.getByLabel("Expiry date").fill("12/99");
  await cardPage.getByLabel("Security code").fill("123");
  await cardPage.getByRole("button", { name: "Save card" }).click();
  await cardPage.getByRole("button", { name: "Approve" }).click();

  await expect(
    page.getByRole("button", { name: "Start charging" }),
  ).toBeVisible();
});

test("acceptance 4: a confirmed charge shows as charging and its energy increases", async ({
  page,
  openApp,
  createDriver,
  controlPoint,
}) => {
  const target = await findPartnerPoint();
  await controlPoint(target.point.evseId).setBehaviour({
    behaviour: "confirm",
  });
  await openApp({
    driver: await createDriver({ hasCard: true }),
    link: createStationLink(target),
  });

  await startCharge(page);

  await expect(page.getByText("Charging", { exact: true })).toBeVisible({
    timeout: START_TIMEOUT_MS,
  });
  const initialKwh = await getShownKwh(page);
  await expect.poll(() => getShownKwh(page)).toBeGreaterThan(initialKwh);
});

test("acceptance 5: a start that is never confirmed fails after 60 s and is released", async ({
  page,
  openApp,
  createDriver,
  controlPoint,
}) => {
  const target = await findPartnerPoint();
  const driver = await createDriver({ hasCard: true });
  await controlPoint(target.point.evseId).setBehaviour({
    behaviour: "never_confirm",
  });
  await openApp({ driver, link: createStationLink(target) });

  const requestTime = Date.now();
  await startCharge(page);

  await expect(page.getByText("The station didn't start")).toBeVisible({
    timeout: START_TIMEOUT_MS + 20_000,
  });
  expect(Date.now() - requestTime).toBeGreaterThanOrEqual(START_TIMEOUT_MS);
  await expect(
    page.getByText("The €50.00 reservation was released"),
  ).toBeVisible();
  expect(await getPreauthorisations(driver.id)).toMatchObject([
    { status: "cancelled", capturedCents: 0 },
  ]);
});

test("acceptance 6: 20 kWh at €0.50 with a 20% subscription costs €8.00", async ({
  page,
  openApp,
  createDriver,
  controlPoint,
}) => {
  const target = await findPoint("NL*OHM*EAMS2");
  const driver = await createDriver({ hasCard: true });
  await openApp({ driver, link: "ohmward://wallet" });
  await page.getByRole("button", { name: /^Subscriptions/ }).click();
  await page.getByRole("button", { name: "Subscribe to Ohmward Plus" }).click();
  await page.getByRole("dialog").getByRole("button", { name: /^Pay/ }).click();
  await expect(
    page.getByRole("button", { name: "Cancel subscription" }),
  ).toBeVisible();
  await openApp({ driver, link: createStationLink(target) });
  await startCharge(page);
  await expect(page.getByText("Charging", { exact: true })).toBeVisible();

  await controlPoint(target.point.evseId).endCharge({
    kwh: 20,
    durationMinutes: 15,
  });

  await expect(page.getByLabel("20 kWh × €0.50: €10.00")).toBeVisible();
  await expect(page.getByLabel("Total: €8.00")).toBeVisible();
});

test("a charge survives a restart, stops, and gives a PDF receipt", async ({
  page,
  openApp,
  createDriver,
  controlPoint,
}) => {
  const target = await findPartnerPoint();
  await controlPoint(target.point.evseId).setBehaviour({
    behaviour: "confirm",
  });
  await openApp({
    driver: await createDriver({ hasCard: true }),
    link: createStationLink(target),
  });
  await startCharge(page);
  await expect.poll(() => getShownKwh(page)).toBeGreaterThan(0);

  await page.reload();
  await page.getByRole("button", { name: /Open your charge/ }).click();
  await stopCharge(page);
  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share PDF" }).click();

  const download = await downloadPromise;
  expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF-/);
});
