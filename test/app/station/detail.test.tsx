import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import {
  getTimeFromNow,
  mockMapStations,
  mockStation,
  STATION_ID,
} from "../map/fixtures";
import { press } from "../support/actions";
import {
  getRequests,
  mockApi,
  mockApiError,
  mockApiPending,
  mockApiTimeout,
} from "../support/api";
import { setOnline } from "../support/network";
import { getCurrentRoute } from "../support/renderApp";
import { renderStation } from "./renderStation";

const STATION_PATH = `/stations/${STATION_ID}`;
const SUGGESTIONS_PATH = `${STATION_PATH}/stop-suggestions`;
const OPEN_UNTIL_22 = {
  state: "open",
  isAlwaysOpen: false,
  nextChangeAt: getTimeFromNow(90),
  nextChangeLocalTime: "22:00",
};

const PARK = {
  id: "park",
  kind: "park",
  name: "Tal Josaphat",
  walkMinutes: 18,
  isHost: false,
  rating: null,
};

beforeEach(() => {
  mockMapStations([]);
  mockStation();
});

describe("header", () => {
  test.each([
    "Ohmward Network · Brüsseler Str. 2, Limburg",
    "5 of 8 free",
    "On the A3",
  ])("shows %s", async (text) => {
    await renderStation();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test("gives the closing time in the station's time zone", async () => {
    mockStation({ opening: OPEN_UNTIL_22, openingHours: "08:00-22:00" });
    await renderStation();

    expect(await screen.findByText("Open until 22:00")).toBeOnTheScreen();
  });

  test("gives no opening time that is more than a day away", async () => {
    mockStation({
      opening: {
        ...OPEN_UNTIL_22,
        state: "closed",
        nextChangeAt: getTimeFromNow(36 * 60),
      },
    });
    await renderStation();

    expect(await screen.findByText("Closed")).toBeOnTheScreen();
  });

  test("closes the sheet", async () => {
    await renderStation();

    await press("Close station");

    expect(getCurrentRoute().name).toBe("Map");
  });
});

describe("figures", () => {
  test("shows the expected charge time", async () => {
    await renderStation();

    expect(await screen.findByText("24 min")).toBeOnTheScreen();
    expect(screen.getByText("20 to 80%")).toBeOnTheScreen();
  });

  test("shows the share of successful starts", async () => {
    mockStation({ startSuccessPct: 97 });
    await renderStation();

    expect(await screen.findByText("97%")).toBeOnTheScreen();
  });

  test("hides the share of successful starts while the server has none", async () => {
    await renderStation();
    await screen.findByText("24 min");

    expect(screen.queryByText("Starts succeed")).not.toBeOnTheScreen();
  });
});

describe("while you charge", () => {
  test("shows the host venue with its type, hours and rating", async () => {
    mockStation({ venueId: "venue" });
    mockApi("GET", "/venues/venue", {
      name: "Café Domblick",
      category: "restaurant",
      rating: 4.5,
      openingStatus: OPEN_UNTIL_22,
    });
    await renderStation();

    expect(
      await screen.findByText("Host · Restaurant · Open until 22:00"),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Rated 4.5 out of 5")).toHaveTextContent(
      /4\.5\/5/,
    );
  });

  test("suggests places for the expected charge time", async () => {
    mockApi("GET", SUGGESTIONS_PATH, [PARK]);
    await renderStation();

    expect(
      await screen.findByText("Park · 18 min there and back"),
    ).toBeOnTheScreen();
    expect(getRequests("GET", SUGGESTIONS_PATH)[0].query.chargeMinutes).toBe(
      "24",
    );
  });

  test("opens the walk to a place in a map app", async () => {
    mockApi("GET", SUGGESTIONS_PATH, [{ ...PARK, lat: 50.41, lon: 8.1 }]);
    const { services } = await renderStation();

    await press(/Tal Josaphat/);

    expect(services.links.openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: "https://maps.apple.com/?saddr=50.4,8.09&daddr=50.41,8.1&dirflg=w",
        android:
          "https://www.google.com/maps/dir/?api=1&origin=50.4,8.09&destination=50.41,8.1&travelmode=walking",
      }),
    );
  });

  test("offers a retry when the places fail to load", async () => {
    mockApiTimeout("GET", SUGGESTIONS_PATH);
    await renderStation();

    expect(
      await screen.findByRole("button", { name: /Places nearby didn't load/ }),
    ).toBeOnTheScreen();
  });
});

describe("states", () => {
  test("shows a skeleton while loading", async () => {
    mockApiPending("GET", STATION_PATH);
    await renderStation();

    expect(await screen.findByRole("progressbar")).toBeOnTheScreen();
  });

  test("offers a retry after a failure", async () => {
    mockApiTimeout("GET", STATION_PATH);
    await renderStation();
    await screen.findByText("That didn't load");
    mockStation();

    await press("Try again");

    expect(
      await screen.findByRole("heading", { name: "Limburg Süd" }),
    ).toBeOnTheScreen();
  });

  test("says when the station no longer exists", async () => {
    mockApiError("GET", STATION_PATH, 404, "station_not_found");
    await renderStation();

    expect(await screen.findByText("Station not found")).toBeOnTheScreen();
  });

  test("says that a station that was never loaded needs a connection", async () => {
    setOnline(false);
    await renderStation();

    expect(
      await screen.findByRole("heading", { name: "You're offline" }),
    ).toBeOnTheScreen();
  });
});
