import { applyDetailChanges, applyViewportChanges } from "@/lib/stationChanges";

import {
  createChanges,
  createPin,
  createPoint,
  createStation,
  getTimeFromNow,
  STATION_ID,
} from "./fixtures";

const CLUSTER = {
  id: "1:2",
  lat: 50.4,
  lon: 8.1,
  stationCount: 9,
  bounds: { west: 8, south: 50, east: 9, north: 51 },
};

test("removes a pin that no longer matches", () => {
  const viewport = { stations: [createPin()], clusters: [] };

  expect(
    applyViewportChanges(
      viewport,
      createChanges({ removedPinIds: [STATION_ID] }),
    ).stations,
  ).toEqual([]);
});

test("adds a pin that began to match", () => {
  const viewport = { stations: [], clusters: [] };

  expect(
    applyViewportChanges(viewport, createChanges({ pins: [createPin()] }))
      .stations,
  ).toEqual([createPin()]);
});

test("adds no pin for a station inside a cluster", () => {
  const viewport = { stations: [], clusters: [CLUSTER] };

  expect(
    applyViewportChanges(viewport, createChanges({ pins: [createPin()] }))
      .stations,
  ).toEqual([]);
});

test("never exceeds 300 markers", () => {
  const pins = Array.from({ length: 400 }, (_, index) =>
    createPin({ id: `${index}`, lat: 40 }),
  );

  const viewport = applyViewportChanges(
    { stations: [], clusters: [CLUSTER] },
    createChanges({ pins }),
  );

  expect(viewport.stations.length + viewport.clusters.length).toBe(300);
});

test("drops the battery reading of a car that left, even if another arrived in the same batch", () => {
  const point = createPoint({
    status: "occupied",
    currentSocPct: 74,
    socReadAt: getTimeFromNow(-1),
  });
  const points = ["available", "occupied"].map((status) => ({
    chargePointId: point.id,
    status,
    statusUpdatedAt: null,
  }));

  const station = applyDetailChanges(
    createStation({ chargePoints: [point] }),
    createChanges({ points }),
  );

  expect(station.chargePoints[0]).toMatchObject({
    status: "occupied",
    currentSocPct: null,
  });
});
