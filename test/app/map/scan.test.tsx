import { act, fireEvent, screen } from "@testing-library/react-native";

import { fillField, press } from "../support/actions";
import { getRequests, mockApi, mockApiError } from "../support/api";
import { renderApp } from "../support/renderApp";
import { overridePermission } from "./actions";
import {
  createPoint,
  mockMapStations,
  mockStation,
  STATION_ID,
} from "./fixtures";

const LOOKUP_PATH = "/charge-points/lookup";

async function scan(text: string) {
  const scanner = await screen.findByTestId("qr-scanner");
  await act(async () => fireEvent(scanner, "scan", text));
}

beforeEach(() => {
  mockMapStations();
  mockStation({
    chargePoints: [
      createPoint(),
      createPoint({ label: "E02", status: "occupied" }),
    ],
  });
  mockApi("GET", LOOKUP_PATH, {
    stationId: STATION_ID,
    chargePointId: "point-E02",
  });
});

test("lists the scanned point first, ready to charge", async () => {
  await renderApp({ route: "ScanCode" });

  await scan("https://charge.example/DE*OHM*E02");

  const [firstButton] = await screen.findAllByRole("button", {
    name: /^Charge at/,
  });
  expect(firstButton).toHaveAccessibleName("Charge at E02 · CCS 300 kW");
});

test("finds a point by its typed id", async () => {
  await renderApp({ route: "ScanCode" });
  await fillField("Or type the point's ID", " de ohm e02 ");

  await press("Find point");

  expect(
    await screen.findByRole("heading", { name: "Limburg Süd" }),
  ).toBeOnTheScreen();
  expect(getRequests("GET", LOOKUP_PATH)[0].query.code).toBe("de ohm e02");
});

test("looks up an unknown code once while it stays in view", async () => {
  mockApiError("GET", LOOKUP_PATH, 404, "charge_point_not_found");
  await renderApp({ route: "ScanCode" });
  await scan("unknown");
  await screen.findByText(/We don't know that charging point/);

  await scan("unknown");

  expect(getRequests("GET", LOOKUP_PATH)).toHaveLength(1);
});

test("asks for an id when none is typed", async () => {
  await renderApp({ route: "ScanCode" });

  await press("Find point");

  expect(screen.getByText("Fill this in.")).toBeOnTheScreen();
});

test("keeps the typed id available without the camera", async () => {
  await renderApp({
    route: "ScanCode",
    services: overridePermission("camera", "denied"),
  });

  expect(await screen.findByText("Camera is off")).toBeOnTheScreen();
  expect(screen.getByLabelText("Or type the point's ID")).toBeOnTheScreen();
});

test("turns the torch on", async () => {
  await renderApp({ route: "ScanCode" });

  await press("Turn torch on");

  expect(screen.getByTestId("qr-scanner")).toHaveProp("isTorchOn", true);
});
