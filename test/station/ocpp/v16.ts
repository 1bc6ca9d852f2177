import { z } from "zod";

import type {
  MeterReading,
  PointStatus,
  Supply,
} from "../../../dev/operator/station-protocol";
import {
  SimulatedPoint,
  type ChargeRequest,
  type EndReason,
  type Reporter,
} from "../point";
import type { Connection } from "./connection";
import {
  authorizeResultSchema,
  remoteStartSchema,
  remoteStopSchema,
  startResultSchema,
} from "./v16-schemas";
import {
  formatCommandResult,
  getRegisterWh,
  INITIAL_REGISTER_WH,
  listSamples,
  type OcppVersion,
  type PointDefinition,
} from "./version";

const STATUSES = {
  available: "Available",
  occupied: "Charging",
  out_of_service: "Faulted",
};
const STOP_REASONS = {
  remote: "Remote",
  local: "EVDisconnected",
  fault: "Other",
};

class Ocpp16Reporter implements Reporter {
  transactionId?: number;
  private startWh = INITIAL_REGISTER_WH;

  constructor(
    private readonly connection: Connection,
    private readonly definition: PointDefinition,
  ) {}

  async reportStatus(status: PointStatus): Promise<void> {
    await this.connection.call("StatusNotification", {
      connectorId: this.definition.number,
      status: STATUSES[status],
      errorCode: status === "out_of_service" ? "GroundFailure" : "NoError",
    });
  }

  async authorizeToken(idTag: string): Promise<Supply | null> {
    const result = authorizeResultSchema.parse(
      await this.connection.call("Authorize", { idTag }),
    );
    return result.idTagInfo.status === "Accepted"
      ? this.definition.supply
      : null;
  }

  async reportStart(
    request: ChargeRequest,
    reading: MeterReading,
  ): Promise<boolean> {
    const result = startResultSchema.parse(
      await this.connection.call("StartTransaction", {
        connectorId: this.definition.number,
        idTag: request.tokenUid,
        meterStart: this.startWh,
        timestamp: reading.readAt.toISOString(),
      }),
    );
    this.transactionId = result.transactionId;
    return result.idTagInfo.status === "Accepted";
  }

  async reportMeter(reading: MeterReading): Promise<void> {
    const sampledValue = listSamples(this.startWh, reading).map((sample) => ({
      ...sample,
      value: String(sample.value),
    }));
    await this.connection.call("MeterValues", {
      connectorId: this.definition.number,
      transactionId: this.transactionId,
      meterValue: [{ timestamp: reading.readAt.toISOString(), sampledValue }],
    });
  }

  async reportEnd(reading: MeterReading, reason: EndReason): Promise<void> {
    this.startWh = getRegisterWh(this.startWh, reading);
    await this.connection.call("StopTransaction", {
      transactionId: this.transactionId,
      meterStop: this.startWh,
      timestamp: reading.readAt.toISOString(),
      reason: STOP_REASONS[reason],
    });
    this.transactionId = undefined;
  }

  reportOtherCar(reading: MeterReading): Promise<void> {
    return this.reportMeter(reading);
  }
}

export const ocpp16: OcppVersion = {
  bootNotification: {
    chargePointVendor: "Ohmward",
    chargePointModel: "Stand-in",
  },

  createPoints(connection, definitions) {
    const entries = definitions.map((definition) => {
      const reporter = new Ocpp16Reporter(connection, definition);
      return { ...definition, reporter, point: new SimulatedPoint(reporter) };
    });
    connection.handle(
      "RemoteStartTransaction",
      remoteStartSchema,
      ({ connectorId, idTag }) => {
        const entry = entries.find(({ number }) => number === connectorId);
        return formatCommandResult(
          entry?.point.handleStartCommand({
            tokenUid: idTag,
            supply: entry.supply,
          }),
        );
      },
    );
    connection.handle(
      "RemoteStopTransaction",
      remoteStopSchema,
      ({ transactionId }) => {
        const entry = entries.find(
          ({ reporter }) => reporter.transactionId === transactionId,
        );
        return formatCommandResult(entry?.point.handleStopCommand());
      },
    );
    connection.handle("ChangeConfiguration", z.unknown(), () =>
      formatCommandResult(true),
    );
    return entries;
  },
};
