import { createProgress } from "@/lib/guidance/progress";
import { createTrack, getRemainder } from "@/lib/guidance/track";

import { createDirections, getCoordinates } from "../../support/directions";
import {
  createTrace,
  listAnnouncedSteps,
  replayTrace,
  shiftFix,
} from "../../support/traces";

/** North, east, north. */
const TRACK = createTrack(
  createDirections([
    [0, 0],
    [0, 2000, { maneuver: "turn_right" }],
    [1000, 2000, { maneuver: "turn_left" }],
    [1000, 5000],
  ]),
);
const FIXES = createTrace(TRACK, () => 20);

function listKinds(track, fixes, progress?) {
  return replayTrace(track, fixes, progress).events.map(({ kind }) => kind);
}

test("gives advance notice and a final prompt for each manoeuvre, and then arrives", () => {
  expect(listKinds(TRACK, FIXES)).toEqual([
    "advance",
    "final",
    "advance",
    "final",
    "advance",
    "arrival",
  ]);
});

test.each([10, 30])(
  "the final prompt comes 8 s before the turn at %d m/s",
  (speedMps) => {
    const { events } = replayTrace(
      TRACK,
      createTrace(TRACK, () => speedMps),
    );

    const { fix } = events.find(({ kind }) => kind === "final");

    expect(Math.abs((2000 - fix.offsetM) / speedMps - 8)).toBeLessThanOrEqual(
      1,
    );
  },
);

test("announces each of three manoeuvres within 20 m once and in order", () => {
  const track = createTrack(
    createDirections([
      [0, 0],
      [0, 500, { maneuver: "turn_right" }],
      [10, 500, { maneuver: "turn_left" }],
      [10, 510, { maneuver: "turn_right" }],
      [500, 510],
    ]),
  );

  const { events } = replayTrace(
    track,
    createTrace(track, () => 12),
  );

  expect(listAnnouncedSteps(track, events)).toEqual([1, 2, 3]);
});

test("resumes at the right step after a 90 s gap", () => {
  const { progress } = replayTrace(TRACK, [...FIXES.slice(0, 30), FIXES[119]]);

  expect(progress).toMatchObject({ status: "onRoute", stepIndex: 2 });
});

test("after a gap, the heading tells the way back from the way out on the same road", () => {
  const track = createTrack(
    createDirections([
      [0, 0],
      [0, 1500, { maneuver: "u_turn" }],
      [0, 100, { maneuver: "turn_left" }],
      [900, 100],
    ]),
  );
  const fixes = createTrace(track, () => 20);

  const { progress } = replayTrace(track, [
    fixes[0],
    { ...fixes[90], speedMps: 13 },
  ]);

  expect(progress.stepIndex).toBe(2);
});

test("a trace 200 m beside the route gets no prompts and one deviation", () => {
  const parallel = FIXES.slice(0, 85).map((fix) => shiftFix(fix, 270, 200));

  expect(listKinds(TRACK, parallel)).toEqual(["deviation"]);
});

test("notices a missed turn within 5 s", () => {
  const straightOn = createTrack(
    createDirections([
      [0, 0],
      [0, 3000],
    ]),
  );

  const { events } = replayTrace(
    TRACK,
    createTrace(straightOn, () => 10),
  );

  const { fix } = events.find(({ kind }) => kind === "deviation");
  expect((fix.offsetM - 2000) / 10).toBeLessThanOrEqual(5);
});

/** Returns the seconds from the fork at 1,000 m until guidance notices a drive along `otherPoints`. */
function measureDelayS(otherPoints, speedMps) {
  const other = createTrack(
    createDirections([[0, 0], [0, 1000], ...otherPoints]),
  );
  const { events } = replayTrace(
    TRACK,
    createTrace(other, () => speedMps),
  );
  const { fix } = events.find(({ kind }) => kind === "deviation");
  return (fix.offsetM - 1000) / speedMps;
}

test("notices a wrong turn at 18 km/h within 5 s, while the car is still near the route", () => {
  expect(measureDelayS([[300, 1000]], 5)).toBeLessThanOrEqual(5);
});

test("notices a fork of 35 degrees within 5 s", () => {
  expect(measureDelayS([[700, 2000]], 10)).toBeLessThanOrEqual(5);
});

test("notices a slip road 10 m beside the route within 5 s of its bend", () => {
  const slipRoad = [
    [10, 1050],
    [10, 1300],
    [300, 1600],
  ];

  expect(measureDelayS(slipRoad, 15) - 300 / 15).toBeLessThanOrEqual(5);
});

test.each([
  {
    name: "a lane 15 m beside the centre line",
    changeFix: (fix) => shiftFix(fix, fix.heading + 90, 15),
  },
  {
    name: "a heading that lags by a second",
    changeFix: (fix, index, fixes) => ({
      ...fix,
      heading: (fixes[index - 1] ?? fix).heading,
    }),
  },
  {
    name: "an error of 40 m at a stated accuracy of 25 m",
    changeFix: (fix) => ({ ...shiftFix(fix, 45, 40), accuracyM: 25 }),
  },
  {
    name: "two outliers in a row",
    changeFix: (fix, index) =>
      index === 10 || index === 11 ? shiftFix(fix, 90, 60) : fix,
  },
])("$name is no deviation", ({ changeFix }) => {
  const fixes = createTrace(TRACK, () => 10).map(changeFix);

  expect(listKinds(TRACK, fixes)).not.toContain("deviation");
});

test("an outlier at the target does not end guidance before the last turn", () => {
  const track = createTrack(
    createDirections([
      [0, 0],
      [0, 500, { maneuver: "turn_left" }],
      [-35, 500],
    ]),
  );
  const fixes = createTrace(track, () => 6).map((fix, index) =>
    index === 73 ? { ...fix, ...getCoordinates(-30, 490) } : fix,
  );

  expect(listAnnouncedSteps(track, replayTrace(track, fixes).events)).toEqual([
    1,
  ]);
});

test("reaching the target on a parallel road is an arrival", () => {
  const other = createTrack(
    createDirections([
      [1000, 4800],
      [1000, 4930],
      [1018, 4935],
      [1018, 5100],
    ]),
  );

  expect(
    listKinds(
      TRACK,
      createTrace(other, () => 10),
    ).at(-1),
  ).toBe("arrival");
});

test("driving back along the route is a deviation", () => {
  const back = createTrack(
    createDirections([
      [0, 400],
      [0, 0],
    ]),
  );
  const fixes = [
    ...FIXES.slice(0, 20),
    ...createTrace(back, () => 20, FIXES[20].timestamp),
  ];

  expect(listKinds(TRACK, fixes)).toEqual(["deviation"]);
});

test("a single stray fix is no deviation", () => {
  const fixes = FIXES.map((fix, index) =>
    index === 10 ? shiftFix(fix, 90, 150) : fix,
  );

  expect(listKinds(TRACK, fixes)).not.toContain("deviation");
});

test("a stray fix further along the route does not pass a manoeuvre", () => {
  const strayFix = { ...FIXES[101], timestamp: FIXES[96].timestamp };

  const { progress } = replayTrace(TRACK, [...FIXES.slice(0, 96), strayFix]);

  expect(progress.stepIndex).toBe(1);
});

test("parking beside the target is an arrival", () => {
  const parkedFix = { ...shiftFix(FIXES.at(-3), 90, 20), speedMps: 0 };

  expect(listKinds(TRACK, [...FIXES.slice(0, -3), parkedFix])).toContain(
    "arrival",
  );
});

test("ignores fixes with an accuracy of 500 m", () => {
  const fixes = FIXES.slice(0, 10).map((fix) => ({
    ...shiftFix(fix, 90, 2000),
    accuracyM: 500,
  }));

  expect(listKinds(TRACK, fixes)).toEqual([]);
});

test("a car that returns to the route is guided again", () => {
  const fixes = FIXES.slice(0, 30).map((fix, index) =>
    index > 5 && index < 20 ? shiftFix(fix, 90, 200) : fix,
  );

  expect(replayTrace(TRACK, fixes).progress.status).toBe("onRoute");
});

test("a car that moves away from a route it never joined deviates", () => {
  const fixes = FIXES.slice(0, 20).map((fix, index) =>
    shiftFix(fix, 270, 100 + index * 10),
  );

  expect(listKinds(TRACK, fixes, createProgress("joining"))).toEqual([
    "deviation",
  ]);
});

test("passing the target on the other carriageway is no arrival", () => {
  const track = createTrack(
    createDirections([
      [0, 0],
      [0, 2000, { maneuver: "u_turn" }],
      [-20, 2000],
      [-20, 1000],
    ]),
  );

  expect(
    listKinds(track, createTrace(track, () => 20).slice(0, 70)),
  ).not.toContain("arrival");
});

describe("a ferry", () => {
  const track = createTrack(
    createDirections([
      [0, 0],
      [0, 1000, { maneuver: "ferry" }],
      [0, 9000, { maneuver: "leave_ferry" }],
      [0, 10_000],
    ]),
  );

  test("counts as distance but not as driving", () => {
    expect(getRemainder(track, createProgress("onRoute"))).toMatchObject({
      distanceKm: 10,
      drivenKm: 2,
    });
  });

  test("500 m beside its line is no deviation", () => {
    const course = createTrack(
      createDirections([
        [0, 0],
        [0, 1100],
        [500, 5000],
        [0, 8900],
        [0, 10_000],
      ]),
    );

    expect(
      listKinds(
        track,
        createTrace(course, () => 10),
      ),
    ).not.toContain("deviation");
  });
});
