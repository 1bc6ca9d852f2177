import { findOverlappedPinIds } from "@/lib/pinOverlap";

import { createPin } from "./fixtures";

/** About 110 m apart. */
const PINS = [
  createPin({ id: "slow", lat: 50.4, maxPowerKw: 11 }),
  createPin({ id: "fast", lat: 50.401, maxPowerKw: 300 }),
];

test("the weaker of two overlapping pins gives way", () => {
  expect(findOverlappedPinIds(PINS, 100)).toEqual(new Set(["slow"]));
});

test("both pins keep their size at a larger scale", () => {
  expect(findOverlappedPinIds(PINS, 1000)).toEqual(new Set());
});
