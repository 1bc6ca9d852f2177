import { startCharge, stopCharge } from "./charging-steps";
import { expect, test } from "./fixtures";
import {
  controlCar,
  enterBatteryLevel,
  FAST_FORWARD_KMH,
  listSpokenTexts,
  planTrip,
  startTrip,
} from "./navigator-steps";
import { clickTopmostButton } from "./steps";

const link = "ohmward://trip";

test("a driver plans a trip, drives, charges at the stop and arrives", async ({
  page,
  openApp,
  createDriver,
}) => {
  const driver = await createDriver({ hasCard: true });
  await openApp({ driver, link, speed: String(FAST_FORWARD_KMH) });
  const { stops } = await planTrip(page, "Frankfurt");
  expect(stops).toHaveLength(1);

  await clickTopmostButton(page, "Start");
  await startCharge(page);
  await page.getByRole("button", { name: "Stop charging" }).waitFor();
  await expect
    .poll(
      async () =>
        (await driver.callApi("GET", "/sessions/active")).session.limit
          .notifyAtSocPct,
    )
    .toBe(Math.ceil(stops[0].chargeToPct));
  await expect(page.getByText(/^Your trip needs \d+%$/)).toBeVisible();
  await stopCharge(page);
  await clickTopmostButton(page, "Close");
  await clickTopmostButton(page, "Close station");
  // The stand-in charges in real time, so the driver enters the planned level.
  await enterBatteryLevel(page, 0.92);
  await expect(page.getByText("Enough charge to go on")).toBeVisible();
  await clickTopmostButton(page, "Resume trip");

  await expect(page.getByText("You've arrived")).toBeVisible({
    timeout: 60_000,
  });
  expect(
    (await listSpokenTexts(page)).filter((text) =>
      text.startsWith("You have arrived"),
    ),
  ).toEqual([
    `You have arrived at ${stops[0].station.name}.`,
    expect.stringContaining("Frankfurt"),
  ]);
});

test("a battery level that does not last to the stop leads to an earlier one", async ({
  page,
  openApp,
}) => {
  await openApp({ link });
  const stop = await startTrip(page, "Frankfurt");

  await enterBatteryLevel(page, 0.3);

  const notice = page.getByText("Your stops have changed");
  await expect(notice).toBeVisible();
  await expect(notice).not.toContainText(stop.station.name);
});

test("a skipped stop is replaced with another station", async ({
  page,
  openApp,
}) => {
  await openApp({ link });
  const stop = await startTrip(page, "Frankfurt");

  await clickTopmostButton(page, /^Battery about/);
  await clickTopmostButton(page, /Skip /);

  const notice = page.getByText("Your stops have changed");
  await expect(notice).toBeVisible();
  await expect(notice).not.toContainText(stop.station.name);
});

test("a driver picks a station in free drive, leaves the route and gets a new one", async ({
  page,
  openApp,
}) => {
  await openApp({ link, speed: "50" });
  await clickTopmostButton(page, /Free drive/);
  await clickTopmostButton(page, / km · \d+ kW/);
  await expect(page.getByText(/ min · .* to /)).toBeVisible();
  await expect(page.getByText("Head for the route")).toBeHidden();
  const reroute = page.waitForResponse(
    (response) => response.url().endsWith("/directions") && response.ok(),
  );

  await controlCar(page, "leaveRoute");

  expect((await reroute).request().postDataJSON().heading).toEqual(
    expect.any(Number),
  );
});
