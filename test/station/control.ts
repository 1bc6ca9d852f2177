import { z } from "zod";

import { callApi, postJson } from "../../dev/http";
import {
  pointStatusSchema,
  type PointStatus,
} from "../../dev/operator/station-protocol";
import type { behaviourSchema } from "./point";

const pointStateSchema = z.object({
  status: pointStatusSchema,
  commands: z.array(z.enum(["start", "stop"])),
  isCharging: z.boolean(),
});

interface EndOptions {
  reason?: "local" | "fault";
  kwh?: number;
  durationMinutes?: number;
}

/** A client for the control endpoints of one point of the station stand-in. */
export class PointControl {
  private readonly url: string;

  constructor(stationUrl: string, evseId: string) {
    this.url = `${stationUrl}/points/${encodeURIComponent(evseId)}`;
  }

  async getState(): Promise<z.infer<typeof pointStateSchema>> {
    return pointStateSchema.parse(await callApi(this.url));
  }

  async setBehaviour(
    behaviour: z.input<typeof behaviourSchema>,
  ): Promise<void> {
    await postJson(`${this.url}/behaviour`, behaviour);
  }

  async setStatus(status: PointStatus): Promise<void> {
    await postJson(`${this.url}/status`, { status });
  }

  async endCharge(options: EndOptions = {}): Promise<void> {
    await postJson(`${this.url}/end`, options);
  }

  /** Returns whether a charge started. */
  async presentToken(uid: string): Promise<boolean> {
    const result = await postJson(`${this.url}/token`, { uid });
    return z.object({ hasStarted: z.boolean() }).parse(result).hasStarted;
  }

  /** Occupies an own-platform point with a car whose only reading is `ageSeconds` old. */
  async parkOtherCar(socPct: number, ageSeconds: number): Promise<void> {
    await postJson(`${this.url}/other-car`, { socPct, ageSeconds });
  }

  async reset(): Promise<void> {
    await postJson(`${this.url}/reset`, {});
  }
}
