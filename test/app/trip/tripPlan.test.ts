import { createRoutePolylines, listVisits } from "@/lib/tripPlan";

import { createLeg, createPlan, REQUEST, STATION } from "./fixtures";

test("draws the way from the road to a station dashed", () => {
  const polylines = createRoutePolylines([
    createLeg(REQUEST.origin, STATION, 2),
  ]);

  expect(polylines.map(({ isDashed }) => isDashed)).toEqual([undefined, true]);
});

test("lists a waypoint before a stop that follows it", () => {
  const plan = { ...createPlan({ legIndex: 1 }), waypoints: [{ legIndex: 0 }] };

  const visits = listVisits(plan, [{ name: "Arnhem", lat: 51.98, lon: 5.91 }]);

  expect(visits.map(({ kind }) => kind)).toEqual(["waypoint", "stop"]);
});
