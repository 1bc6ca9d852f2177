import { expect, test } from "../e2e/fixtures";
import {
  clickButton,
  controlCar,
  FAST_FORWARD_KMH,
  planTrip,
  startCharge,
} from "../e2e/navigator-steps";
import { captureScreen, overrideResponse } from "./capture";

const link = "ohmward://trip";

test("Navigator on a trip", async ({ page, openApp, createDriver }) => {
  test.slow();
  await openApp({
    driver: await createDriver({ hasCard: true }),
    link,
    speed: "20",
  });
  const [stop] = (await planTrip(page, "Frankfurt")).stops;
  await captureScreen(page, "navigator-plan");

  await clickButton(page, "Start");
  await expect(
    page.getByRole("heading", { name: /^[\d.]+ k?m$/ }),
  ).toBeVisible();
  await captureScreen(page, "navigator");

  const occupiedStation = {
    ...stop.station,
    status: "occupied",
    availableCount: 0,
  };
  await overrideResponse(page, "POST /routes/stop-statuses", [
    occupiedStation,
    stop.backup.station,
  ]);
  await clickButton(page, /^Battery about/);
  await captureScreen(page, "navigator-battery");
  await clickButton(page, "Done");
  await controlCar(page, "loseSignal", 12);
  await page.getByText("Waiting for GPS").waitFor();
  await page.getByRole("button", { name: "Go to backup" }).waitFor();
  await captureScreen(page, "navigator-backup");

  await page.unrouteAll();
  await clickButton(page, "Keep this stop");
  await controlCar(page, "setSpeed", FAST_FORWARD_KMH);
  await startCharge(page);
  await clickButton(page, "Close");
  await captureScreen(page, "navigator-station");
  await clickButton(page, "Close station");
  await captureScreen(page, "navigator-stop");

  await clickButton(page, "Resume trip");
  await page.getByText("You've arrived").waitFor({ timeout: 60_000 });
  await captureScreen(page, "navigator-arrived");
});

test("Free drive", async ({ page, openApp }) => {
  await openApp({ link });
  await clickButton(page, /Free drive/);
  await page
    .getByRole("button", { name: / km · \d+ kW/ })
    .first()
    .waitFor();
  await captureScreen(page, "free-drive");

  await overrideResponse(
    page,
    "POST /directions",
    { code: "no_route", message: "" },
    422,
  );
  await clickButton(page, / km · \d+ kW/);
  await page.getByText("No route yet").waitFor();
  await captureScreen(page, "navigator-no-route");
});

test("Navigator without location", async ({ page, openApp }) => {
  await openApp({ link, deny: "location" });
  await clickButton(page, /Free drive/);
  await page.getByText("The navigator needs your location").waitFor();
  await captureScreen(page, "navigator-denied");
});
