import { screen, waitFor } from "@testing-library/react-native";

import {
  createPin,
  createPoint,
  emitStationChanges,
  getTimeFromNow,
  mockMapStations,
  mockStation,
} from "../map/fixtures";
import { press } from "../support/actions";
import { setOnline } from "../support/network";
import { getCurrentRoute } from "../support/renderApp";
import { renderStation } from "./renderStation";

const CHARGE = "Charge at E01 · CCS 300 kW";

async function renderPoints(chargePoints, options = {}) {
  mockStation({ chargePoints });
  await renderStation(options);
  await screen.findByRole("heading", { name: "Limburg Süd" });
}

function createOccupiedPoint(readingAgeMinutes: number, overrides = {}) {
  return createPoint({
    status: "occupied",
    currentSocPct: 74,
    socReadAt: getTimeFromNow(-readingAgeMinutes),
    ...overrides,
  });
}

function getPointLabels() {
  return screen
    .getAllByText(/^E\d+ · /)
    .map((title) => title.props.children.slice(0, 3));
}

beforeEach(() => mockMapStations([]));

describe("Charge", () => {
  test("opens Start charge for the connector", async () => {
    await renderPoints([createPoint()], { isSignedIn: true });

    await press(CHARGE);

    expect(getCurrentRoute()).toMatchObject({
      name: "StartCharge",
      params: { connectorId: "connector-E01" },
    });
  });

  test("opens Sign-in for a guest", async () => {
    await renderPoints([createPoint()]);

    await press(CHARGE);

    expect(getCurrentRoute().name).toBe("SignIn");
  });

  test("starts on an occupied point, which the driver may have plugged into", async () => {
    await renderPoints([createPoint({ status: "occupied" })], {
      isSignedIn: true,
    });

    await press(/E01 · CCS 300 kW/);

    expect(getCurrentRoute().name).toBe("StartCharge");
  });

  test("is absent on a point that is out of service", async () => {
    await renderPoints([createPoint({ status: "out_of_service" })]);

    expect(screen.queryByRole("button", { name: /E01/ })).not.toBeOnTheScreen();
  });

  test("gives way to paying at the station where the app cannot start", async () => {
    await renderPoints([createPoint({ connector: { isStartable: false } })]);

    expect(screen.getByText(/Pay at the station/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /E01/ })).not.toBeOnTheScreen();
  });

  test("is disabled offline, with the reason", async () => {
    await renderPoints([createPoint()]);

    setOnline(false);

    expect(screen.getByRole("button", { name: CHARGE })).toBeDisabled();
    expect(screen.getByText(/Charging is unavailable/)).toBeOnTheScreen();
  });
});

describe("prices", () => {
  test("shows the driver's own price with all its decimals", async () => {
    await renderPoints([
      createPoint({
        connector: { ownPricePerKwh: 0.2841, ownPricePerMin: 0.02 },
      }),
    ]);

    expect(screen.getByText("€0.2841/kWh · €0.02/min")).toBeOnTheScreen();
  });

  test("never shows an unknown price as free", async () => {
    await renderPoints([
      createPoint({
        connector: { ownPricePerKwh: null, ownPricePerMin: null },
      }),
    ]);

    expect(screen.getByText("Price unknown")).toBeOnTheScreen();
    expect(screen.queryByText(/€/)).not.toBeOnTheScreen();
  });
});

describe("the other car's battery", () => {
  test("is shown with the age of a reading from 2 minutes ago", async () => {
    await renderPoints([createOccupiedPoint(2)]);

    expect(screen.getByText(/Car at 74% · 2 min ago/)).toBeOnTheScreen();
  });

  test("is hidden for a reading from 15 minutes ago", async () => {
    await renderPoints([createOccupiedPoint(15)]);

    expect(screen.getByText("Occupied")).toBeOnTheScreen();
    expect(screen.queryByText(/Car at/)).not.toBeOnTheScreen();
  });

  test("disappears when the reading turns 10 minutes old on screen", async () => {
    await renderPoints([createOccupiedPoint(2)]);
    screen.getByText(/Car at 74%/);

    const clock = jest
      .spyOn(Date, "now")
      .mockReturnValue(Date.now() + 8 * 60_000);

    await waitFor(() =>
      expect(screen.queryByText(/Car at/)).toBeNull(),
    ).finally(() => clock.mockRestore());
  });

  test("says when the car should reach 80%", async () => {
    await renderPoints([
      createOccupiedPoint(2, { expectedDoneAt: getTimeFromNow(5.9) }),
    ]);

    expect(screen.getByText(/80% in about 6 min/)).toBeOnTheScreen();
  });
});

describe("list", () => {
  test("says when an unknown point was last seen", async () => {
    await renderPoints([
      createPoint({ status: "unknown", statusUpdatedAt: getTimeFromNow(-15) }),
    ]);

    expect(screen.getByText(/Last seen 15 min ago/)).toBeOnTheScreen();
  });

  test.each([
    ["NL*OHM*EUTR2", "EUTR2 · CCS 300 kW"],
    ["FRS35PSD123456789", "…456789 · CCS 300 kW"],
    [null, "CCS 300 kW"],
  ])("names an unlabelled point with EVSE id %s %s", async (evseId, title) => {
    await renderPoints([createPoint({ label: null, evseId })]);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test("lists available points first", async () => {
    await renderPoints([
      createPoint({ status: "occupied" }),
      createPoint({ label: "E02" }),
    ]);

    expect(getPointLabels()).toEqual(["E02", "E01"]);
  });

  test("applies a live change without moving the rows", async () => {
    await renderPoints([createPoint(), createPoint({ label: "E02" })]);

    emitStationChanges({
      points: [
        {
          chargePointId: "point-E01",
          status: "occupied",
          statusUpdatedAt: getTimeFromNow(0),
        },
      ],
      stations: [createPin({ availableCount: 4 })],
    });

    expect(await screen.findByText("Occupied")).toBeOnTheScreen();
    expect(screen.getByText("4 of 8 free")).toBeOnTheScreen();
    expect(getPointLabels()).toEqual(["E01", "E02"]);
  });

  test("shows the rest of a long list on request", async () => {
    await renderPoints(
      Array.from({ length: 9 }, (_, index) =>
        createPoint({ label: `E0${index + 1}` }),
      ),
    );
    expect(getPointLabels()).toHaveLength(5);

    await press("Show all 9 points");

    expect(getPointLabels()).toHaveLength(9);
  });
});
