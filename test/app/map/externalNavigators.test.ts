import { Platform } from "react-native";

import { createHandoff, findNavigators } from "@/lib/externalNavigators";
import { createGpx } from "@/lib/gpx";

const MUNICH = { name: "Munich (centre)", lat: 48.137, lon: 11.575 };
const STOPS = [
  { name: "Königsforst", lat: 50.9, lon: 7.15 },
  { name: "Würzburg", lat: 49.75, lon: 9.95 },
];

function setOsVersion(version: string) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}

afterEach(() => jest.restoreAllMocks());

describe("createHandoff", () => {
  test.each([
    ["appleMaps", "https://maps.apple.com/?daddr=48.137000,11.575000&dirflg=d"],
    [
      "googleMaps",
      "https://www.google.com/maps/dir/?api=1&destination=48.137000,11.575000&travelmode=driving",
    ],
    ["waze", "https://waze.com/ul?ll=48.137000,11.575000&navigate=yes"],
    ["geo", "geo:0,0?q=48.137000,11.575000(Munich%20%28centre%29)"],
  ])("passes the destination to %s", (navigatorId, url) => {
    expect(
      createHandoff(navigatorId, { stops: [], destination: MUNICH }),
    ).toEqual({ url });
  });

  test("passes the stops to Google Maps in order", () => {
    const { url } = createHandoff("googleMaps", {
      stops: STOPS,
      destination: MUNICH,
    });

    expect(url).toContain(
      "&waypoints=50.900000,7.150000%7C49.750000,9.950000&",
    );
  });

  test("passes the stops to Apple Maps from iOS 18.4", () => {
    setOsVersion("18.4");

    const { url } = createHandoff("appleMaps", {
      stops: STOPS,
      destination: MUNICH,
    });

    expect(url).toContain(
      "&waypoint=50.900000,7.150000&waypoint=49.750000,9.950000&",
    );
  });

  test.each([
    ["waze", STOPS],
    ["appleMaps", STOPS],
    ["googleMaps", Array(5).fill(STOPS).flat()],
  ])(
    "hands only the next stop to %s when it cannot take them all",
    (navigatorId, stops) => {
      setOsVersion("18.3.2");

      const { url, nextStop } = createHandoff(navigatorId, {
        stops,
        destination: MUNICH,
      });

      expect(nextStop).toBe(STOPS[0]);
      expect(url).toContain("50.900000,7.150000");
      expect(url).not.toContain("48.137000");
    },
  );
});

describe("findNavigators", () => {
  test("treats a rejected probe as an absent app", async () => {
    const canOpenUrl = (url) =>
      url === "waze://"
        ? Promise.resolve(true)
        : Promise.reject(new Error("undeclared"));

    expect(await findNavigators(canOpenUrl)).toEqual(["waze"]);
  });

  test("falls back to the Google Maps web link", async () => {
    expect(await findNavigators(async () => false)).toEqual(["googleMaps"]);
  });
});

describe("createGpx", () => {
  test("keeps markup in a name as text", () => {
    const gpx = createGpx({ name: "A&O <Hostel>", waypoints: [], track: [] });

    expect(gpx).toContain("<name>A&amp;O &lt;Hostel&gt;</name>");
  });

  test("writes the waypoints before the track", () => {
    const gpx = createGpx({
      name: "Trip",
      waypoints: [MUNICH],
      track: [STOPS[0]],
    });

    expect(gpx).toMatch(
      /<wpt lat="48.137000" lon="11.575000">.*<trkpt lat="50.900000" lon="7.150000"\/>/s,
    );
  });
});
