import { screen } from "@testing-library/react-native";

import { mockMapStations } from "../map/fixtures";
import { press } from "../support/actions";
import { mockApi } from "../support/api";
import { renderApp } from "../support/renderApp";

test("a restart after a rendering error opens the app without the cached response", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  mockMapStations([]);
  mockApi("GET", "/favourites", [null]);
  await renderApp({ route: "Favourites", isSignedIn: true });
  await screen.findByText("Something went wrong");
  mockApi("GET", "/favourites", []);

  await press("Restart Ohmward");
  await press("Favourites", "tab");

  expect(await screen.findByText("No favourites yet")).toBeOnTheScreen();
});
