import { screen, waitFor } from "@testing-library/react-native";

import { fillField, press, pressInDialog } from "../support/actions";
import {
  getRequests,
  mockApi,
  mockApiError,
  mockApiTimeout,
} from "../support/api";
import { getCurrentRoute, renderApp } from "../support/renderApp";
import { CATALOGUE_MODEL, VEHICLE } from "./fixtures";

async function openVehicles(vehicles) {
  mockApi("GET", "/vehicles", () => vehicles);
  await renderApp({ route: "Vehicles", isSignedIn: true });
}

async function fillForm() {
  await press("Add a vehicle");
  await fillField("Model", "Family car");
  await fillField("Usable battery", "58,5");
  await fillField("Consumption", "18");
}

async function getSavedBody() {
  await waitFor(() => expect(getRequests("POST", "/vehicles")).toHaveLength(1));
  return getRequests("POST", "/vehicles")[0].body;
}

test("asks a guest to sign in", async () => {
  await renderApp({ route: "Vehicles" });

  expect(await screen.findByText("Keep your car here")).toBeOnTheScreen();
});

test("offers a retry when the list fails to load", async () => {
  mockApiError("GET", "/vehicles", 500, "internal_error");
  await renderApp({ route: "Vehicles", isSignedIn: true });
  await screen.findByText("That didn't load");
  mockApi("GET", "/vehicles", [VEHICLE]);

  await press("Try again");

  expect(await screen.findByText("Family car")).toBeOnTheScreen();
});

test("lists a vehicle after it is added to the empty list", async () => {
  const vehicles = [];
  mockApi("POST", "/vehicles", () => void vehicles.push(VEHICLE));
  mockApi("GET", "/vehicles", () => [...vehicles]);
  await renderApp({ route: "Vehicles", isSignedIn: true });
  await fillForm();

  await press("Save");

  expect(await screen.findByText("60 kWh · 18 kWh/100 km")).toBeOnTheScreen();
});

test("reads a decimal comma and sends no power when that field is empty", async () => {
  mockApi("POST", "/vehicles", VEHICLE);
  await openVehicles([]);
  await fillForm();

  await press("Save");

  expect(await getSavedBody()).toMatchObject({
    batteryKwh: 58.5,
    maxDcPowerKw: null,
  });
});

test("fills the form from the catalogue", async () => {
  mockApi("GET", "/vehicle-models", [CATALOGUE_MODEL]);
  mockApi("POST", "/vehicles", VEHICLE);
  await openVehicles([]);
  await press("Add a vehicle");
  await press(/Find your model/);
  await press(/Nissan Leaf/);

  await press("Save");

  const { id, name, releaseYear: _, ...figures } = CATALOGUE_MODEL;
  expect(await getSavedBody()).toEqual({
    ...figures,
    model: name,
    modelId: id,
  });
});

test("credits Open EV Data in the catalogue", async () => {
  mockApi("GET", "/vehicle-models", []);
  await openVehicles([]);
  await press("Add a vehicle");

  await press(/Find your model/);

  expect(
    await screen.findByText(
      /Open EV Data \(https:\/\/github.com\/KilowattApp\/open-ev-data\)/,
    ),
  ).toBeOnTheScreen();
});

test("shows the limit beside a number that is out of range", async () => {
  await openVehicles([]);
  await fillForm();
  await fillField("Consumption", "180");

  await press("Save");

  expect(await screen.findByText("Enter 60 or less.")).toBeOnTheScreen();
});

test("requires a connector", async () => {
  await openVehicles([]);
  await fillForm();
  await press("CCS", "checkbox");
  await press("Type 2", "checkbox");

  await press("Save");

  expect(await screen.findByText("Choose at least one.")).toBeOnTheScreen();
});

test("keeps the input after a failed save", async () => {
  mockApiTimeout("POST", "/vehicles");
  await openVehicles([]);
  await fillForm();

  await press("Save");

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Model")).toHaveDisplayValue("Family car");
});

test("makes a vehicle the default", async () => {
  await openVehicles([{ ...VEHICLE, isDefault: false }]);
  await press(/Family car/);
  mockApi("PUT", `/vehicles/${VEHICLE.id}/default`, () =>
    mockApi("GET", "/vehicles", [VEHICLE]),
  );

  await press(/Make this my default/);

  expect(await screen.findByText("Your default vehicle")).toBeOnTheScreen();
});

test("deletes a vehicle after a confirmation", async () => {
  await openVehicles([VEHICLE]);
  await press(/Family car/);
  mockApi("DELETE", `/vehicles/${VEHICLE.id}`, () =>
    mockApi("GET", "/vehicles", []),
  );

  await press(/Delete vehicle/);
  await pressInDialog("Delete");

  await waitFor(() => expect(getCurrentRoute().name).toBe("Vehicles"));
  expect(screen.getByText("No vehicles yet")).toBeOnTheScreen();
});

test("shows the range of the default vehicle", async () => {
  await openVehicles([{ ...VEHICLE, isDefault: true }]);

  expect(await screen.findByText("333 km")).toBeOnTheScreen();
});
