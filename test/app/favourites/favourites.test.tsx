import { act, screen, waitFor } from "@testing-library/react-native";

import { StationList } from "@/components/station/StationList";
import FavouritesScreen from "@/screens/favourites/FavouritesScreen";

import {
  createPin,
  createSummary,
  emitStationChanges,
  mockMapStations,
  mockStation,
  STATION_ID,
} from "../map/fixtures";
import { renderStation } from "../station/renderStation";
import { press } from "../support/actions";
import {
  getRequests,
  mockApi,
  mockApiError,
  mockApiTimeout,
} from "../support/api";
import { setOnline } from "../support/network";
import {
  getCurrentRoute,
  renderApp,
  waitForCacheWrite,
} from "../support/renderApp";
import { acknowledgeWatches, getSentSocketEvents } from "../support/socket";

const FAVOURITE_PATH = `/favourites/${STATION_ID}`;

function renderFavourites() {
  return renderApp({ route: "Favourites", isSignedIn: true });
}

function waitForWatch(stationIds: string[]) {
  return waitFor(() =>
    expect(getSentSocketEvents("/stations", "watch")).toContainEqual(
      expect.objectContaining({ stationIds }),
    ),
  );
}

async function renderWatchedFavourites() {
  const app = await renderFavourites();
  await waitForWatch([STATION_ID]);
  return app;
}

beforeEach(() => {
  mockMapStations([]);
  mockStation();
  mockApi("GET", "/favourites", [createSummary()]);
});

describe("list", () => {
  test("asks a guest to sign in", async () => {
    await renderApp({ route: "Favourites" });

    await press("Sign in");

    expect(getCurrentRoute().name).toBe("SignIn");
  });

  test("leads to the map when it is empty", async () => {
    mockApi("GET", "/favourites", []);
    await renderFavourites();

    await press("Find a station");

    expect(getCurrentRoute().name).toBe("Map");
  });

  test("shows each station's town", async () => {
    mockApi("GET", "/favourites", [createSummary({ city: "Diez" })]);

    await renderFavourites();

    expect(await screen.findByText(/^Diez/)).toBeOnTheScreen();
  });

  test("opens a persisted list whose stations have no city", async () => {
    mockApi("GET", "/favourites", [createSummary({ city: undefined })]);
    const { unmount } = await renderFavourites();
    await waitForCacheWrite("listFavourites", "Limburg Süd");
    unmount();
    setOnline(false);

    await renderFavourites();

    expect(await screen.findByText("Limburg Süd")).toBeOnTheScreen();
  });

  test("lists the nearest station first", async () => {
    mockApi("GET", "/favourites", [
      createSummary({ id: "far", lat: 52 }),
      createSummary({ id: "near" }),
    ]);

    await renderFavourites();

    // FlashList positions recycled rows absolutely, so the tree's order is not the visible one.
    await waitFor(() =>
      expect(
        screen.UNSAFE_getByType(FavouritesScreen).findByType(StationList).props
          .stations,
      ).toMatchObject([{ id: "near" }, { id: "far" }]),
    );
  });

  test("opens a station", async () => {
    await renderFavourites();

    await press(/Limburg Süd/);

    expect(getCurrentRoute()).toMatchObject({
      name: "Station",
      params: { stationId: STATION_ID },
    });
  });

  test("updates the free points live", async () => {
    await renderWatchedFavourites();

    emitStationChanges({ stations: [createPin({ availableCount: 1 })] });

    expect(await screen.findByText("1/8 free")).toBeOnTheScreen();
  });

  test("shows a change that happened before the watch began", async () => {
    await renderWatchedFavourites();
    mockApi("GET", "/favourites", [createSummary({ availableCount: 1 })]);

    await acknowledgeWatches();

    expect(await screen.findByText("1/8 free")).toBeOnTheScreen();
  });

  test("shows a change that happened before a new favourite was watched", async () => {
    const { queryClient } = await renderWatchedFavourites();
    await acknowledgeWatches();
    mockApi("GET", "/favourites", [createSummary({ id: "new" })]);
    await act(() => queryClient.invalidateQueries());
    await waitForWatch(["new"]);
    mockApi("GET", "/favourites", [
      createSummary({ id: "new", availableCount: 1 }),
    ]);

    await acknowledgeWatches();

    expect(await screen.findByText("1/8 free")).toBeOnTheScreen();
  });

  test("marks the status as outdated offline", async () => {
    await renderFavourites();
    await screen.findByText("5/8 free");

    setOnline(false);

    expect(screen.getByText(/Status may be outdated/)).toBeOnTheScreen();
    expect(screen.queryByText("5/8 free")).not.toBeOnTheScreen();
  });

  test("offers a retry after a failure", async () => {
    mockApiTimeout("GET", "/favourites");
    await renderFavourites();

    expect(
      await screen.findByRole("button", { name: "Try again" }),
    ).toBeOnTheScreen();
  });
});

describe("button", () => {
  test("adds the station", async () => {
    mockApi("GET", "/favourites", []);
    mockApi(
      "PUT",
      FAVOURITE_PATH,
      () => mockApi("GET", "/favourites", [createSummary()]),
      204,
    );
    await renderStation({ isSignedIn: true });

    await press("Add to favourites");

    expect(
      await screen.findByRole("button", { name: "Remove from favourites" }),
    ).toBeOnTheScreen();
    expect(getRequests("PUT", FAVOURITE_PATH)).toHaveLength(1);
  });

  test("removes the station", async () => {
    mockApi("DELETE", FAVOURITE_PATH, "", 204);
    await renderStation({ isSignedIn: true });

    await press("Remove from favourites");

    await waitFor(() =>
      expect(getRequests("DELETE", FAVOURITE_PATH)).toHaveLength(1),
    );
  });

  test("reverts and says why when the server refuses", async () => {
    mockApi("GET", "/favourites", []);
    mockApiError("PUT", FAVOURITE_PATH, 409, "too_many_favourites");
    await renderStation({ isSignedIn: true });

    await press("Add to favourites");

    expect(
      await screen.findByText(/Your favourites are full/),
    ).toBeOnTheScreen();
    expect(
      await screen.findByRole("button", { name: "Add to favourites" }),
    ).toBeOnTheScreen();
  });

  test("asks a guest to sign in", async () => {
    await renderStation();

    await press("Add to favourites");

    expect(getCurrentRoute().name).toBe("SignIn");
  });
});
