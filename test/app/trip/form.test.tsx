import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  createFakeMapServices,
  createFakePermission,
  DEVICE_POSITION,
} from "../map/services";
import { fillField, press, pressInDialog } from "../support/actions";
import { getRequests, mockApi } from "../support/api";
import { setOnline } from "../support/network";
import { renderApp } from "../support/renderApp";
import { CATALOGUE_MODEL, VEHICLE } from "../vehicles/fixtures";
import { createPlan, REQUEST, SAVED_ROUTE } from "./fixtures";

const ARNHEM = { name: "Arnhem", lat: 51.98, lon: 5.91 };

async function choosePlace(buttonName, searchLabel, place) {
  mockApi("GET", "/places", [
    { ...place, kind: "city", description: "Europe" },
  ]);
  await press(buttonName);
  await fillField(searchLabel, place.name);
  await press("Europe");
}

async function openFilledForm(options = { isSignedIn: true }) {
  await renderApp({ route: "Trip", ...options });
  await choosePlace(
    "To: Where to?",
    "Search for a destination",
    REQUEST.destination,
  );
}

async function getPlanRequest() {
  await waitFor(() => expect(getRequests("POST", "/routes")).toHaveLength(1));
  return getRequests("POST", "/routes")[0].body;
}

async function submitForm() {
  await press("Plan trip");
  return getPlanRequest();
}

beforeEach(() => {
  mockApi("GET", "/vehicles", [VEHICLE]);
  mockApi("GET", "/saved-routes", []);
  mockApi("POST", "/routes", createPlan());
});

test("says that the destination is missing", async () => {
  await renderApp({ route: "Trip", isSignedIn: true });

  expect(
    await screen.findByText("Choose where you're going."),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Plan trip" })).toBeDisabled();
});

test("plans from the device's position with the default vehicle", async () => {
  await openFilledForm();

  expect(await submitForm()).toMatchObject({
    origin: DEVICE_POSITION,
    destination: REQUEST.destination,
    vehicleId: VEHICLE.id,
    startSocPct: 80,
    minArrivalSocPct: 10,
  });
});

test("saves a route under the address of the device's position", async () => {
  mockApi("GET", "/places/reverse", { name: "Bahnhofstraße 1" });
  mockApi("POST", "/saved-routes", SAVED_ROUTE);
  await openFilledForm();
  await submitForm();

  await press("Save route");

  await screen.findByText("Route saved");
  expect(getRequests("POST", "/saved-routes")[0].body.origin).toEqual({
    ...DEVICE_POSITION,
    name: "Bahnhofstraße 1",
  });
});

test("asks for a start when the location permission is denied", async () => {
  const location = {
    ...createFakeMapServices().location,
    permission: createFakePermission("denied"),
  };

  await openFilledForm({ isSignedIn: true, services: { location } });

  expect(await screen.findByText("Choose where you start.")).toBeOnTheScreen();
});

test("lets a guest plan with a car from the catalogue", async () => {
  mockApi("GET", "/vehicle-models", [CATALOGUE_MODEL]);
  await openFilledForm({ isSignedIn: false });

  await press(/Choose your car/);
  await press(/Pick from the catalogue/);
  await press(/Nissan Leaf/);

  expect((await submitForm()).vehicle).toMatchObject({
    modelId: CATALOGUE_MODEL.id,
    batteryKwh: 59,
  });
});

test("sends a place on the way", async () => {
  await openFilledForm();

  await choosePlace(
    "Add a place on the way",
    "Search for a place on the way",
    ARNHEM,
  );

  expect((await submitForm()).waypoints).toEqual([ARNHEM]);
});

test("sends the battery level of the slider", async () => {
  await openFilledForm();

  fireEvent(screen.getByLabelText("Battery now"), "slidingComplete", 40);
  await screen.findByText("40%");

  expect((await submitForm()).startSocPct).toBe(40);
});

test("sends the extra consumption of a preset", async () => {
  await openFilledForm();
  await press(/Trip options/);

  await press("Winter", "radio");
  await screen.findByText("25%");
  await press("Done");

  expect((await submitForm()).extraConsumptionPct).toBe(25);
});

test("disables planning while offline", async () => {
  await openFilledForm();

  setOnline(false);

  expect(screen.getByRole("button", { name: "Plan trip" })).toBeDisabled();
});

test("reopens a saved route with its stops", async () => {
  mockApi("GET", "/saved-routes", [SAVED_ROUTE]);
  await renderApp({ route: "Trip", isSignedIn: true });

  await press("400 km · 4 h 16 min · 1 stop");

  expect(await getPlanRequest()).toEqual(SAVED_ROUTE.request);
});

test("deletes a saved route after a confirmation", async () => {
  mockApi("GET", "/saved-routes", [SAVED_ROUTE]);
  mockApi("DELETE", `/saved-routes/${SAVED_ROUTE.id}`, null, 204);
  await renderApp({ route: "Trip", isSignedIn: true });
  await press("Delete Utrecht to Frankfurt");
  mockApi("GET", "/saved-routes", []);

  await pressInDialog("Delete");

  expect(await screen.findByText("No saved routes yet")).toBeOnTheScreen();
});
