import { startCharge, stopCharge } from "../e2e/charging-steps";
import { expect, test } from "../e2e/fixtures";
import {
  controlCar,
  enterBatteryLevel,
  FAST_FORWARD_KMH,
  startTrip,
} from "../e2e/navigator-steps";
import { clickButton, clickTopmostButton } from "../e2e/steps";
import { captureOffline, captureScreen, overrideResponse } from "./capture";

const link = "ohmward://trip";

test("Navigator on a trip", async ({ page, openApp, createDriver }) => {
  test.slow();
  const driver = await createDriver({ hasCard: true });
  await openApp({
    driver,
    link,
    speed: "20",
  });
  const stop = await startTrip(page, "Frankfurt");
  await expect(
    page.getByRole("heading", { name: /^[\d.]+ k?m$/ }),
  ).toBeVisible();
  await captureScreen(page, "navigator");
  await captureOffline(page, "navigator");

  const occupiedStation = {
    ...stop.station,
    status: "occupied",
    availableCount: 0,
  };
  await overrideResponse(page, "POST /routes/stop-statuses", [
    occupiedStation,
    stop.backup.station,
  ]);
  await clickTopmostButton(page, /^Battery about/);
  await captureScreen(page, "navigator-battery");
  await clickTopmostButton(page, "Done");
  await page.getByRole("button", { name: "Go to backup" }).waitFor();
  await captureScreen(page, "navigator-backup");

  await page.unrouteAll();
  await clickTopmostButton(page, "Keep this stop");
  await controlCar(page, "setSpeed", FAST_FORWARD_KMH);
  await startCharge(page);
  await page.getByText(/^Your trip needs/).waitFor();
  await captureScreen(page, "navigator-charging");
  await clickTopmostButton(page, "Close");
  await clickTopmostButton(page, "Close station");
  await captureScreen(page, "navigator-stop");

  await clickTopmostButton(page, "View charge");
  await stopCharge(page);
  await clickTopmostButton(page, "Close");
  await enterBatteryLevel(page, 0.92);
  await page.getByText("Enough charge to go on").waitFor();
  await captureScreen(page, "navigator-charged");

  await clickTopmostButton(page, "Resume trip");
  await page.getByText("You've arrived").waitFor({ timeout: 60_000 });
  await expect(page.getByText(/^Battery about/)).toBeVisible();
  await captureScreen(page, "navigator-arrived");
});

test("Navigator with a changing plan", async ({ page, openApp }) => {
  test.slow();
  await openApp({ link, speed: "20" });
  await startTrip(page, "Frankfurt");

  await enterBatteryLevel(page, 0.3);
  await page.getByText("Your stops have changed").waitFor();
  await captureScreen(page, "navigator-new-stops");

  await controlCar(page, "loseSignal", 600);
  await page.getByText("Waiting for GPS").waitFor();
  await captureScreen(page, "navigator-no-signal");
  await controlCar(page, "loseSignal", 0);

  await page.route("**/routes", (route) => route.abort());
  await enterBatteryLevel(page, 0.7);
  await page.getByText("Your stops may be out of date").waitFor();
  await captureScreen(page, "navigator-outdated-plan");

  await enterBatteryLevel(page, 0.03);
  await page.getByText("Your battery may not last").waitFor();
  await captureScreen(page, "navigator-low-battery");

  await clickTopmostButton(page, "Find a station");
  await captureScreen(page, "navigator-find-station");
  await clickTopmostButton(page, "Keep going");
  await clickTopmostButton(page, "End");
  await captureScreen(page, "navigator-end");
});

test("Free drive", async ({ page, openApp, createDriver }) => {
  test.slow();
  await openApp({
    driver: await createDriver({ hasVehicle: true }),
    link,
    speed: "20",
  });
  await clickTopmostButton(page, /Free drive/);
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
  await clickTopmostButton(page, / km · \d+ kW/);
  await page.getByText("No route yet").waitFor();
  await captureScreen(page, "navigator-no-route");

  await overrideResponse(page, "POST /directions");
  await page.getByText("Finding a route").waitFor();
  await captureScreen(page, "navigator-finding-route");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await enterBatteryLevel(page, 0.5);
  await page.getByText(/^Arrive with about/).waitFor({ timeout: 60_000 });
  await captureScreen(page, "navigator-to-station");
});

test("Navigator in town", async ({ page, openApp }) => {
  await openApp({ link, speed: "5" });
  await clickTopmostButton(page, /Free drive/);
  await clickButton(page, /^Ohmward Hub Utrecht .* km · /);
  await page.getByRole("group", { name: /^Then: / }).waitFor();
  await captureScreen(page, "navigator-following-step");

  await overrideResponse(page, "POST /directions");
  await controlCar(page, "setSpeed", 90);
  await controlCar(page, "leaveRoute");
  await page.getByText("Finding a route").waitFor();
  await captureScreen(page, "navigator-rerouting");
});

test("Free drive without stations", async ({ page, openApp }) => {
  await overrideResponse(page, "GET /stations/ahead", []);
  await openApp({ link });
  await clickTopmostButton(page, /Free drive/);
  await page.getByText(/^No station within/).waitFor();
  await captureScreen(page, "free-drive-empty");
});

test("Navigator without location", async ({ page, openApp }) => {
  await openApp({ link, deny: "location" });
  await clickTopmostButton(page, /Free drive/);
  await page.getByText("The navigator needs your location").waitFor();
  await captureScreen(page, "navigator-denied");
});
