import type { MeterReading, Supply } from "../../dev/operator/station-protocol";

const BATTERY_KWH = 77;
const ONBOARD_CHARGER_KW = 11;
const PEAK_DC_KW = 175;
const TAPER_START_SOC_PCT = 30;
const FULL_BATTERY_DC_KW = 10;
/** Stations deliver a little less than their rated power. */
const RATED_POWER_SHARE = 0.97;
const MS_PER_HOUR = 3_600_000;

/** Returns the power that the car accepts: flat on AC, and on DC falling as the battery fills. */
function getAcceptedPowerKw(
  currentType: Supply["currentType"],
  socPct: number,
): number {
  if (currentType === "AC") return ONBOARD_CHARGER_KW;
  const taperProgress =
    Math.max(0, socPct - TAPER_START_SOC_PCT) / (100 - TAPER_START_SOC_PCT);
  return PEAK_DC_KW - (PEAK_DC_KW - FULL_BATTERY_DC_KW) * taperProgress;
}

/** A car that is plugged in and charging. */
export class Car {
  private kwh = 0;
  private readAt = new Date();
  private readonly startedAt = this.readAt;

  constructor(
    private readonly supply: Supply,
    private readonly startSocPct: number,
  ) {}

  get socPct(): number {
    return Math.min(100, this.startSocPct + (this.kwh / BATTERY_KWH) * 100);
  }

  private get powerKw(): number {
    return Math.min(
      this.supply.ratedPowerKw * RATED_POWER_SHARE,
      getAcceptedPowerKw(this.supply.currentType, this.socPct),
    );
  }

  /** Returns the latest reading. Only DC charging tells the station the state of charge. */
  getReading(): MeterReading {
    return {
      readAt: this.readAt,
      kwh: Number(this.kwh.toFixed(3)),
      powerKw: Number(this.powerKw.toFixed(1)),
      socPct:
        this.supply.currentType === "DC" ? Math.floor(this.socPct) : undefined,
    };
  }

  chargeUntilNow(): MeterReading {
    const now = new Date();
    this.kwh +=
      (this.powerKw * (now.getTime() - this.readAt.getTime())) / MS_PER_HOUR;
    this.readAt = now;
    return this.getReading();
  }

  /**
   * Returns a reading of `kwh`, dated `durationMinutes` after the start, so possibly in the future.
   * The default duration is the whole minutes that `kwh` takes at the present power.
   */
  skipToEnergy(kwh: number, durationMinutes?: number): MeterReading {
    const minutes = durationMinutes ?? Math.ceil((kwh / this.powerKw) * 60);
    this.kwh = kwh;
    this.readAt = new Date(this.startedAt.getTime() + minutes * 60_000);
    return this.getReading();
  }
}
