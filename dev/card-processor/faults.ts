import type { Response } from "express";
import seedrandom from "seedrandom";
import { z } from "zod";

const FAULT_KINDS = [
  "errorBefore",
  "errorAfter",
  "timeoutBefore",
  "timeoutAfter",
] as const;

export type FaultKind = (typeof FAULT_KINDS)[number];

export const faultSettingsSchema = z.strictObject({
  /** Probability that an API request gets a fault. */
  rate: z.number().min(0).max(1),
  kinds: z
    .array(z.enum(FAULT_KINDS))
    .min(1)
    .default([...FAULT_KINDS]),
  seed: z.string().default("faults"),
});

type FaultSettings = z.infer<typeof faultSettingsSchema>;

/** Answers API requests with a 500 or never, before or after their operation took effect. */
export class FaultInjector {
  readonly counts: Record<FaultKind, number> = {
    errorBefore: 0,
    errorAfter: 0,
    timeoutBefore: 0,
    timeoutAfter: 0,
  };
  private settings = faultSettingsSchema.parse({ rate: 0 });
  private random = seedrandom(this.settings.seed);

  configure(settings: FaultSettings): void {
    this.settings = settings;
    this.random = seedrandom(settings.seed);
  }

  runOperation(operation: () => object, response: Response): void {
    const fault = this.pickFault();
    if (!fault) {
      response.json(operation());
      return;
    }
    if (fault === "errorAfter" || fault === "timeoutAfter") operation();
    this.counts[fault] += 1;
    if (fault === "errorBefore" || fault === "errorAfter") {
      response.status(500).json({
        error: { type: "api", code: "HE_00", message: "Injected fault" },
      });
    }
  }

  private pickFault(): FaultKind | undefined {
    const { rate, kinds } = this.settings;
    return this.random() < rate
      ? kinds[Math.floor(this.random() * kinds.length)]
      : undefined;
  }
}
