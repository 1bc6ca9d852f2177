import { fireEvent, screen } from "@testing-library/react-native";

import { containsPoint } from "@/lib/geography";

import { press } from "../support/actions";
import { mockApi, mockApiTimeout } from "../support/api";
import { renderApp } from "../support/renderApp";
import { overridePermission } from "./actions";
import { mockMapStations, mockStation, STATION_ID } from "./fixtures";

const MUNICH = {
  kind: "city",
  name: "Munich",
  description: "Germany",
  lat: 48.137,
  lon: 11.575,
  stationId: null,
};

async function search(text: string) {
  await press("Search a place or address");
  fireEvent.changeText(
    await screen.findByPlaceholderText("Search a place or address"),
    text,
  );
}

beforeEach(() => {
  mockMapStations([]);
  mockApi("GET", "/places", [MUNICH]);
});

test("moves the map to the chosen place", async () => {
  const { services } = await renderApp();
  await search("muni");

  await press(/Munich/);

  expect(
    containsPoint(services.MapView.handle.showBounds.mock.lastCall[0], MUNICH),
  ).toBe(true);
});

test("opens a station that is chosen", async () => {
  mockApi("GET", "/places", [
    { ...MUNICH, kind: "station", name: "Limburg Süd", stationId: STATION_ID },
  ]);
  mockStation();
  await renderApp();
  await search("limb");

  await press(/Limburg Süd/);

  expect(
    await screen.findByRole("heading", { name: "Limburg Süd" }),
  ).toBeOnTheScreen();
});

test("opens on the last searched place after a restart without location", async () => {
  const services = overridePermission("location", "denied");
  const { unmount } = await renderApp({ services });
  await search("muni");
  await press(/Munich/);
  unmount();

  await renderApp({ services });

  const { initialBounds } = (await screen.findByTestId("map")).props;
  expect(initialBounds.north).toBeCloseTo(48.17);
  expect(initialBounds.east).toBeCloseTo(11.63);
});

test("says when nothing matches", async () => {
  mockApi("GET", "/places", []);
  await renderApp();

  await search("xyzzy");

  expect(await screen.findByText("No places found")).toBeOnTheScreen();
});

test("offers a retry when the search fails", async () => {
  mockApiTimeout("GET", "/places");
  await renderApp();
  await search("muni");
  await screen.findByText("That didn't load");
  mockApi("GET", "/places", [MUNICH]);

  await press("Try again");

  expect(await screen.findByText("Munich")).toBeOnTheScreen();
});
