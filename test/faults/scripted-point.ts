import { once } from "node:events";

import type { RPCClient } from "ocpp-rpc";

import { createStrictClient } from "../station/ocpp/client";
import {
  remoteStartSchema,
  remoteStopSchema,
  startResultSchema,
} from "../station/ocpp/v16-schemas";
import { retryUntilSuccess } from "./retry";

export const CHARGER_PASSWORD = "cluster-charger-password";

/** An OCPP 1.6 connector that sends exactly what its caller says, and repeats it until it is answered. */
export class ScriptedPoint {
  /** Returns whether the point accepts the command. */
  handleStartCommand: (idTag: string) => boolean = () => false;
  handleStopCommand: () => void = () => {};
  transactionId?: number;
  private startTime = 0;

  constructor(
    private readonly client: RPCClient,
    private readonly number: number,
  ) {}

  /** Starts with the meter at zero. Returns whether the server lets the charge continue. */
  async reportStart(idTag: string): Promise<boolean> {
    this.startTime = Date.now();
    const payload = {
      connectorId: this.number,
      idTag,
      meterStart: 0,
      timestamp: this.formatTimestamp(0),
    };
    const result = startResultSchema.parse(
      await this.call("StartTransaction", payload),
    );
    this.transactionId = result.transactionId;
    return result.idTagInfo.status === "Accepted";
  }

  async reportMeter(
    elapsedMin: number,
    energyWh: number,
    socPct: number,
  ): Promise<void> {
    const sampledValue = [
      { measurand: "Energy.Active.Import.Register", value: String(energyWh) },
      { measurand: "Power.Active.Import", value: "100000" },
      { measurand: "SoC", unit: "Percent", value: String(socPct) },
    ];
    await this.call("MeterValues", {
      connectorId: this.number,
      transactionId: this.transactionId,
      meterValue: [
        { timestamp: this.formatTimestamp(elapsedMin), sampledValue },
      ],
    });
  }

  async reportEnd(
    elapsedMin: number,
    energyWh: number,
    reason: "Local" | "PowerLoss",
  ): Promise<void> {
    await this.call("StopTransaction", {
      transactionId: this.transactionId,
      meterStop: energyWh,
      timestamp: this.formatTimestamp(elapsedMin),
      reason,
    });
  }

  private call(action: string, payload: object): Promise<unknown> {
    return retryUntilSuccess(() => this.client.call(action, payload));
  }

  private formatTimestamp(elapsedMin: number): string {
    return new Date(this.startTime + elapsedMin * 60_000).toISOString();
  }
}

async function reconnectAfterClose(
  client: RPCClient,
  signal: AbortSignal,
): Promise<void> {
  for (;;) {
    await once(client, "close");
    if (signal.aborted) return;
    await retryUntilSuccess(async () => signal.aborted || client.connect());
  }
}

/** Connects a charger that reconnects by itself until `signal` aborts, and returns its points. */
export async function connectCharger(
  serverUrl: string,
  identity: string,
  pointCount: number,
  signal: AbortSignal,
): Promise<ScriptedPoint[]> {
  const endpoint = `${serverUrl.replace("http", "ws")}/ocpp`;
  const client = createStrictClient({
    endpoint,
    identity,
    password: CHARGER_PASSWORD,
    protocol: "ocpp1.6",
  });
  const points = Array.from(
    { length: pointCount },
    (_, index) => new ScriptedPoint(client, index + 1),
  );

  client.handle("RemoteStartTransaction", async ({ params }) => {
    const { connectorId, idTag } = remoteStartSchema.parse(params);
    return {
      status: points[connectorId - 1]?.handleStartCommand(idTag)
        ? "Accepted"
        : "Rejected",
    };
  });
  client.handle("RemoteStopTransaction", async ({ params }) => {
    const { transactionId } = remoteStopSchema.parse(params);
    const point = points.find(
      (candidate) => candidate.transactionId === transactionId,
    );
    point?.handleStopCommand();
    return { status: point ? "Accepted" : "Rejected" };
  });
  client.handle("ChangeConfiguration", async () => ({ status: "Accepted" }));

  await client.connect();
  void reconnectAfterClose(client, signal);
  await client.call("BootNotification", {
    chargePointVendor: "Ohmward",
    chargePointModel: "Scripted",
  });
  return points;
}
