import seedrandom from "seedrandom";

import type { EmspClient } from "./emsp-client";
import type { Point } from "./inventory";

const OCCUPIED_SHARE = 0.3;
const MAX_SAMPLE_COUNT = 100;

/** Simulates other drivers: cars arrive at and leave points that are not in `controlledPoints`. */
export function startStatusChanges(
  points: Point[],
  controlledPoints: Set<Point>,
  emsp: EmspClient,
  changesPerSecond: number,
): void {
  const random = seedrandom("status-changes");

  async function changeOneStatus(): Promise<void> {
    for (let sampleCount = 0; sampleCount < MAX_SAMPLE_COUNT; sampleCount++) {
      const point = points[Math.floor(random() * points.length)];
      const [from, to]: [string, string] =
        random() < OCCUPIED_SHARE
          ? ["AVAILABLE", "CHARGING"]
          : ["CHARGING", "AVAILABLE"];
      if (point?.evse.status === from && !controlledPoints.has(point)) {
        return emsp.publishStatus(point, to);
      }
    }
  }

  setInterval(() => void changeOneStatus(), 1000 / changesPerSecond);
}
