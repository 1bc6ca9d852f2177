import { getJourneyRemainder } from "@/lib/guidance/journey";

import { JOURNEY } from "./fixtures";

const AT_STOP = { distanceKm: 0, drivenKm: 0, durationMin: 0 };

test.each([
  { chargedSocPct: null, expectedMin: 33 },
  { chargedSocPct: 47, expectedMin: 16 },
  { chargedSocPct: 85, expectedMin: 4 },
])(
  "at the stop, a charged level of $chargedSocPct leaves $expectedMin min",
  ({ chargedSocPct, expectedMin }) => {
    const { durationMin } = getJourneyRemainder(
      JOURNEY,
      AT_STOP,
      chargedSocPct,
    );

    expect(durationMin).toBeCloseTo(expectedMin);
  },
);
