import { randomUUID } from "node:crypto";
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
  formatCommandResult,
  getRegisterWh,
  INITIAL_REGISTER_WH,
  listSamples,
  type OcppVersion,
  type PointDefinition,
} from "./version";

const STATUSES = {
  available: "Available",
  occupied: "Occupied",
  out_of_service: "Faulted",
};
const END_REASONS = {
  remote: { triggerReason: "RemoteStop", stoppedReason: "Remote" },
  local: {
    triggerReason: "EVCommunicationLost",
    stoppedReason: "EVDisconnected",
  },
  fault: { triggerReason: "AbnormalCondition", stoppedReason: "GroundFault" },
};

const authorizeResultSchema = z.object({
  idTokenInfo: z.object({ status: z.string() }),
});
const requestStartSchema = z.object({
  evseId: z.number(),
  remoteStartId: z.number(),
  idToken: z.object({ idToken: z.string() }),
});
const requestStopSchema = z.object({ transactionId: z.string() });
const setVariablesSchema = z.object({
  setVariableData: z.array(
    z.object({ component: z.unknown(), variable: z.unknown() }),
  ),
});

class Ocpp201Reporter implements Reporter {
  transactionId?: string;
  private sequenceNumber = 0;
  private startWh = INITIAL_REGISTER_WH;

  constructor(
    private readonly connection: Connection,
    private readonly definition: PointDefinition,
  ) {}

  async reportStatus(status: PointStatus): Promise<void> {
    await this.connection.call("StatusNotification", {
      timestamp: new Date().toISOString(),
      evseId: this.definition.number,
      connectorId: 1,
      connectorStatus: STATUSES[status],
    });
  }

  async authorizeToken(uid: string): Promise<Supply | null> {
    const result = authorizeResultSchema.parse(
      await this.connection.call("Authorize", {
        idToken: { idToken: uid, type: "ISO14443" },
      }),
    );
    return result.idTokenInfo.status === "Accepted"
      ? this.definition.supply
      : null;
  }

  async reportStart(
    request: ChargeRequest,
    reading: MeterReading,
  ): Promise<boolean> {
    const { tokenUid, remoteStartId } = request;
    const isRemote = remoteStartId !== undefined;
    this.transactionId = randomUUID();
    const result = await this.sendEvent(reading, "Transaction.Begin", {
      eventType: "Started",
      triggerReason: isRemote ? "RemoteStart" : "Authorized",
      transactionInfo: {
        transactionId: this.transactionId,
        chargingState: "Charging",
        remoteStartId,
      },
      evse: { id: this.definition.number, connectorId: 1 },
      idToken: { idToken: tokenUid, type: isRemote ? "Central" : "ISO14443" },
    });
    return (
      authorizeResultSchema.parse(result).idTokenInfo.status === "Accepted"
    );
  }

  async reportMeter(reading: MeterReading): Promise<void> {
    await this.sendEvent(reading, "Sample.Periodic", {
      eventType: "Updated",
      triggerReason: "MeterValuePeriodic",
      transactionInfo: { transactionId: this.transactionId },
    });
  }

  async reportEnd(reading: MeterReading, reason: EndReason): Promise<void> {
    const { triggerReason, stoppedReason } = END_REASONS[reason];
    await this.sendEvent(reading, "Transaction.End", {
      eventType: "Ended",
      triggerReason,
      transactionInfo: { transactionId: this.transactionId, stoppedReason },
    });
    this.startWh = getRegisterWh(this.startWh, reading);
    this.transactionId = undefined;
  }

  async reportOtherCar(reading: MeterReading): Promise<void> {
    await this.connection.call("MeterValues", {
      evseId: this.definition.number,
      meterValue: this.formatMeterValues(reading, "Sample.Clock"),
    });
  }

  private sendEvent(
    reading: MeterReading,
    context: string,
    fields: object,
  ): Promise<unknown> {
    return this.connection.call("TransactionEvent", {
      ...fields,
      timestamp: reading.readAt.toISOString(),
      seqNo: this.sequenceNumber++,
      meterValue: this.formatMeterValues(reading, context),
    });
  }

  private formatMeterValues(reading: MeterReading, context: string): object[] {
    const sampledValue = listSamples(this.startWh, reading).map(
      ({ unit, ...sample }) => ({
        ...sample,
        context,
        unitOfMeasure: { unit },
      }),
    );
    return [{ timestamp: reading.readAt.toISOString(), sampledValue }];
  }
}

export const ocpp201: OcppVersion = {
  bootNotification: {
    reason: "PowerUp",
    chargingStation: { vendorName: "Ohmward", model: "Stand-in" },
  },

  createPoints(connection, definitions) {
    const entries = definitions.map((definition) => {
      const reporter = new Ocpp201Reporter(connection, definition);
      return { ...definition, reporter, point: new SimulatedPoint(reporter) };
    });
    connection.handle(
      "RequestStartTransaction",
      requestStartSchema,
      (request) => {
        const entry = entries.find(({ number }) => number === request.evseId);
        return formatCommandResult(
          entry?.point.handleStartCommand({
            tokenUid: request.idToken.idToken,
            remoteStartId: request.remoteStartId,
            supply: entry.supply,
          }),
        );
      },
    );
    connection.handle(
      "RequestStopTransaction",
      requestStopSchema,
      ({ transactionId }) => {
        const entry = entries.find(
          ({ reporter }) => reporter.transactionId === transactionId,
        );
        return formatCommandResult(entry?.point.handleStopCommand());
      },
    );
    connection.handle(
      "SetVariables",
      setVariablesSchema,
      ({ setVariableData }) => ({
        setVariableResult: setVariableData.map((data) => ({
          ...data,
          attributeStatus: "Accepted",
        })),
      }),
    );
    return entries;
  },
};
