import { z } from "zod";

import type {
  MeterReading,
  PointStatus,
  Supply,
} from "../../dev/operator/station-protocol";
import { Car } from "./car";
import { settings } from "./settings";

const ARRIVAL_SOC_PCT = 24;
const OTHER_CAR_DEPARTURE_SOC_PCT = 90;
const OTHER_CAR_METER_INTERVAL_MS = 30_000;
const ERROR_DELAY_MS = 3000;

export const behaviourSchema = z.object({
  /**
   * `never_confirm` accepts the start command and does nothing. `reject` refuses it. `error`
   * starts and then reports a fault. `ignore_stop` starts and accepts a stop, but goes on charging.
   */
  behaviour: z.enum([
    "confirm",
    "never_confirm",
    "reject",
    "error",
    "ignore_stop",
  ]),
  confirmDelaySeconds: z.number().min(0).default(1),
});
const DEFAULT_BEHAVIOUR = behaviourSchema.parse({ behaviour: "confirm" });

export type EndReason = "remote" | "local" | "fault";

export interface ChargeRequest {
  tokenUid: string;
  supply: Supply;
  /** The id of an OCPP 2.0.1 remote start. */
  remoteStartId?: number;
}

/** The protocol by which one point reports to its back office. */
export interface Reporter {
  reportStatus(status: PointStatus): Promise<void>;
  /** Returns the supply to charge with, or null if the back office refuses the token. */
  authorizeToken(uid: string): Promise<Supply | null>;
  /** Returns whether the back office lets the charge continue. */
  reportStart(request: ChargeRequest, reading: MeterReading): Promise<boolean>;
  reportMeter(reading: MeterReading): Promise<void>;
  reportEnd(reading: MeterReading, reason: EndReason): Promise<void>;
  /** Reports a reading that belongs to no transaction. */
  reportOtherCar(reading: MeterReading): Promise<void>;
}

/** One charge point. Its operations run one after another, so that its reports stay in order. */
export class SimulatedPoint {
  behaviour = DEFAULT_BEHAVIOUR;
  status: PointStatus = "available";
  /** The commands received since the last reset. */
  commands: ("start" | "stop")[] = [];
  car?: Car;
  private timer?: ReturnType<typeof setTimeout>;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly reporter: Reporter) {}

  /** Returns whether the point accepts the command. */
  handleStartCommand(request: ChargeRequest): boolean {
    this.commands.push("start");
    const { behaviour, confirmDelaySeconds } = this.behaviour;
    if (behaviour === "reject" || this.status !== "available") return false;
    if (behaviour !== "never_confirm") {
      this.schedule(confirmDelaySeconds * 1000, () =>
        this.startCharge(request),
      );
    }
    return true;
  }

  /** Returns whether the point accepts the command. */
  handleStopCommand(): boolean {
    this.commands.push("stop");
    if (this.car && this.behaviour.behaviour !== "ignore_stop") {
      this.runInBackground(() => this.endCharge("remote"));
    }
    return this.car !== undefined;
  }

  /** Holds an RFID token to the reader. Returns whether a charge started. */
  presentToken(tokenUid: string): Promise<boolean> {
    return this.enqueue(async () => {
      const supply = await this.reporter.authorizeToken(tokenUid);
      if (supply) await this.startCharge({ tokenUid, supply });
      return this.car !== undefined;
    });
  }

  /** Ends the running charge at the station, at `kwh` if given. */
  endAtStation(
    reason: EndReason,
    kwh?: number,
    durationMinutes?: number,
  ): Promise<void> {
    return this.enqueue(async () => {
      if (!this.car) throw new Error("The point has no running charge");
      const reading =
        kwh === undefined
          ? undefined
          : this.car.skipToEnergy(kwh, durationMinutes);
      await this.endCharge(reason, reading);
    });
  }

  setStatus(status: PointStatus): Promise<void> {
    return this.enqueue(async () => {
      if (!this.car) clearTimeout(this.timer);
      await this.changeStatus(status);
    });
  }

  /** Occupies the point with an endless series of other drivers' cars, which report as they charge. */
  chargeOtherCars(supply: Supply, firstSocPct: number): void {
    let otherCar = new Car(supply, firstSocPct);
    const reportReading = async (): Promise<void> => {
      if (otherCar.socPct >= OTHER_CAR_DEPARTURE_SOC_PCT) {
        otherCar = new Car(supply, ARRIVAL_SOC_PCT);
      }
      await this.reporter.reportOtherCar(otherCar.chargeUntilNow());
      this.schedule(OTHER_CAR_METER_INTERVAL_MS, reportReading);
    };
    this.runInBackground(async () => {
      await this.changeStatus("occupied");
      await reportReading();
    });
  }

  /** Plugs in another driver's car, whose only reading is `ageSeconds` old. */
  parkOtherCar(socPct: number, ageSeconds: number): Promise<void> {
    return this.enqueue(async () => {
      clearTimeout(this.timer);
      await this.changeStatus("available");
      await this.changeStatus("occupied");
      const readAt = new Date(Date.now() - ageSeconds * 1000);
      await this.reporter.reportOtherCar({
        readAt,
        kwh: 10,
        powerKw: 100,
        socPct,
      });
    });
  }

  /** Ends any charge, and makes the point available with the default behaviour. */
  reset(): Promise<void> {
    return this.enqueue(async () => {
      clearTimeout(this.timer);
      this.behaviour = DEFAULT_BEHAVIOUR;
      this.commands = [];
      await this.endCharge("local");
      await this.changeStatus("available");
    });
  }

  private async startCharge(request: ChargeRequest): Promise<void> {
    if (this.car || this.status !== "available") return;
    this.car = new Car(request.supply, ARRIVAL_SOC_PCT);
    const isAccepted = await this.reporter.reportStart(
      request,
      this.car.getReading(),
    );
    await this.changeStatus("occupied");
    if (!isAccepted) {
      await this.endCharge("local");
    } else if (this.behaviour.behaviour === "error") {
      this.schedule(ERROR_DELAY_MS, () => this.endCharge("fault"));
    } else {
      await this.reportMeter();
    }
  }

  private async reportMeter(): Promise<void> {
    if (!this.car) return;
    if (this.car.socPct >= 100) return this.endCharge("local");
    this.schedule(settings.STATION_METER_INTERVAL_MS, () => this.reportMeter());
    await this.reporter.reportMeter(this.car.chargeUntilNow());
  }

  private async endCharge(
    reason: EndReason,
    reading?: MeterReading,
  ): Promise<void> {
    if (!this.car) return;
    clearTimeout(this.timer);
    const finalReading = reading ?? this.car.chargeUntilNow();
    this.car = undefined;
    // Neither OCPI nor OCPP 1.6 has a failed state: the status before the end tells of the fault.
    await this.changeStatus(
      reason === "fault" ? "out_of_service" : "available",
    );
    await this.reporter.reportEnd(finalReading, reason);
  }

  private async changeStatus(status: PointStatus): Promise<void> {
    this.status = status;
    await this.reporter.reportStatus(status);
  }

  private schedule(delayMs: number, operation: () => Promise<void>): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.runInBackground(operation), delayMs);
  }

  private runInBackground(operation: () => Promise<void>): void {
    this.enqueue(operation).catch((error: unknown) => console.error(error));
  }

  private enqueue<T>(operation: () => Promise<T>): Promise<T> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
