import { encode } from "@mapbox/polyline";
import { screen, waitFor } from "@testing-library/react-native";

import { mockMapStations, mockStation } from "../map/fixtures";
import { press } from "../support/actions";
import { mockApi, mockApiError } from "../support/api";
import { createFakeServices } from "../support/services";
import { renderStation } from "./renderStation";

const WAZE_URL = "https://waze.com/ul?ll=50.400000,8.090000&navigate=yes";

function overrideLinks(overrides: object) {
  return { links: { ...createFakeServices({}).links, ...overrides } };
}

async function getSharedGpx(services) {
  await waitFor(() => expect(services.files.shareFile).toHaveBeenCalled());
  return services.files.shareFile.mock.lastCall[0].contents;
}

beforeEach(() => {
  mockMapStations([]);
  mockStation();
});

test("opens the chosen navigator with the station's coordinates", async () => {
  const { services } = await renderStation();
  await press("Open in…");

  await press("Waze");

  expect(services.links.openUrl).toHaveBeenCalledWith(WAZE_URL);
});

test("lists only the installed navigators", async () => {
  await renderStation({
    services: overrideLinks({ canOpenUrl: async (url) => url === "waze://" }),
  });

  await press("Open in…");

  expect(await screen.findByText("Waze")).toBeOnTheScreen();
  expect(screen.queryByText("Google Maps")).not.toBeOnTheScreen();
});

test("opens the remembered navigator in one action after a restart", async () => {
  const { unmount } = await renderStation();
  await press("Open in…");
  await press("Waze");
  unmount();
  const { services, queryClient } = await renderStation();
  await screen.findByRole("button", { name: "Open in…" });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  await press("Open in…");

  expect(services.links.openUrl).toHaveBeenCalledWith(WAZE_URL);
});

test("says when the navigator does not open", async () => {
  await renderStation({
    services: overrideLinks({
      openUrl: () => Promise.reject(new Error("no handler")),
    }),
  });
  await press("Open in…");

  await press("Waze");

  expect(
    await screen.findByText("That app didn't open. Try another one."),
  ).toBeOnTheScreen();
});

test("shares the road to the station as GPX", async () => {
  mockApi("POST", "/directions", {
    polyline: encode([
      [50.39, 8.09],
      [50.395, 8.1],
    ]),
  });
  const { services } = await renderStation();

  await press("Share route");

  expect(await getSharedGpx(services)).toContain(
    '<trkpt lat="50.395000" lon="8.100000"/>',
  );
});

test("shares the station without a track when no road is known", async () => {
  mockApiError("POST", "/directions", 422, "no_route");
  const { services } = await renderStation();

  await press("Share route");

  const gpx = await getSharedGpx(services);
  expect(gpx).toContain(
    '<wpt lat="50.400000" lon="8.090000"><name>Limburg Süd</name></wpt>',
  );
  expect(gpx).not.toContain("<trk>");
});
