import { randomUUID } from "node:crypto";
import { z } from "zod";

import type { EmspClient } from "./emsp-client";
import type { Connector, Point } from "./inventory";
import type { MeterReading } from "./station-protocol";

const WHOLESALE_EUR_PER_KWH = 0.3;
const MS_PER_HOUR = 3_600_000;

/** Parsing a Token with this schema leaves the fields of a CdrToken. */
export const cdrTokenSchema = z.object({
  country_code: z.string(),
  party_id: z.string(),
  uid: z.string(),
  type: z.string(),
  contract_id: z.string(),
});

/** The eMSP's permission to charge at a point, from a command or a real-time authorisation. */
export interface Authorization {
  point: Point;
  connector: Connector;
  token: z.infer<typeof cdrTokenSchema>;
  method: "COMMAND" | "AUTH_REQUEST";
  reference?: string;
}

interface Charge extends Authorization {
  id: string;
  startedAt: Date;
}

type OcpiObject = Record<string, unknown> & { last_updated: string };

function createCommonFields(charge: Charge): OcpiObject {
  return {
    country_code: charge.point.location.country_code,
    party_id: charge.point.location.party_id,
    start_date_time: charge.startedAt,
    cdr_token: charge.token,
    auth_method: charge.method,
    authorization_reference: charge.reference,
    currency: "EUR",
    last_updated: new Date().toISOString(),
  };
}

function createSession(
  charge: Charge,
  reading: MeterReading,
  hasEnded: boolean,
): OcpiObject {
  const dimensions = [
    { type: "ENERGY", volume: reading.kwh },
    { type: "POWER", volume: reading.powerKw },
    { type: "STATE_OF_CHARGE", volume: reading.socPct },
  ].filter((dimension) => dimension.volume !== undefined);
  return {
    ...createCommonFields(charge),
    id: charge.id,
    end_date_time: hasEnded ? reading.readAt : undefined,
    kwh: reading.kwh,
    location_id: charge.point.location.id,
    evse_uid: charge.point.evse.uid,
    connector_id: charge.connector.id,
    charging_periods: [{ start_date_time: charge.startedAt, dimensions }],
    status: hasEnded ? "COMPLETED" : "ACTIVE",
  };
}

function createCdr(charge: Charge, reading: MeterReading): OcpiObject {
  const { location, evse } = charge.point;
  return {
    ...createCommonFields(charge),
    id: randomUUID(),
    session_id: charge.id,
    end_date_time: reading.readAt,
    cdr_location: {
      id: location.id,
      address: location.address,
      city: location.city,
      country: location.country,
      coordinates: location.coordinates,
      evse_uid: evse.uid,
      evse_id: evse.evse_id ?? "#NA",
      connector_id: charge.connector.id,
      connector_standard: charge.connector.standard,
      connector_format: charge.connector.format,
      connector_power_type: charge.connector.power_type,
    },
    charging_periods: [
      {
        start_date_time: charge.startedAt,
        dimensions: [{ type: "ENERGY", volume: reading.kwh }],
      },
    ],
    total_cost: {
      excl_vat: Number((reading.kwh * WHOLESALE_EUR_PER_KWH).toFixed(4)),
    },
    total_energy: reading.kwh,
    total_time: Number(
      (
        (reading.readAt.getTime() - charge.startedAt.getTime()) /
        MS_PER_HOUR
      ).toFixed(4),
    ),
  };
}

/** Turns the readings of the station stand-in into OCPI Sessions and CDRs, and pushes them. */
export class SessionStore {
  readonly sessionsById = new Map<string, OcpiObject>();
  readonly cdrs: OcpiObject[] = [];
  readonly authorizationsByPointKey = new Map<string, Authorization>();
  readonly chargesByPointKey = new Map<string, Charge>();

  constructor(private readonly emsp: EmspClient) {}

  async recordStart(pointKey: string, reading: MeterReading): Promise<void> {
    const authorization = this.authorizationsByPointKey.get(pointKey);
    if (!authorization)
      throw new Error(`Point ${pointKey} started without an authorisation`);
    const charge = {
      ...authorization,
      id: randomUUID(),
      startedAt: reading.readAt,
    };
    this.chargesByPointKey.set(pointKey, charge);
    await this.publishSession(charge, createSession(charge, reading, false));
  }

  async recordMeter(pointKey: string, reading: MeterReading): Promise<void> {
    const charge = this.getCharge(pointKey);
    await this.publishSession(charge, createSession(charge, reading, false));
  }

  async recordEnd(pointKey: string, reading: MeterReading): Promise<void> {
    const charge = this.getCharge(pointKey);
    this.chargesByPointKey.delete(pointKey);
    await this.publishSession(charge, createSession(charge, reading, true));
    const cdr = createCdr(charge, reading);
    this.cdrs.push(cdr);
    await this.emsp.push(
      charge.point.location,
      "POST",
      this.emsp.getUrl("cdrs", []),
      cdr,
    );
  }

  private getCharge(pointKey: string): Charge {
    const charge = this.chargesByPointKey.get(pointKey);
    if (!charge) throw new Error(`Point ${pointKey} has no running charge`);
    return charge;
  }

  private async publishSession(
    charge: Charge,
    session: OcpiObject,
  ): Promise<void> {
    this.sessionsById.set(charge.id, session);
    const { country_code, party_id } = charge.point.location;
    const url = this.emsp.getUrl("sessions", [
      country_code,
      party_id,
      charge.id,
    ]);
    await this.emsp.push(charge.point.location, "PUT", url, session);
  }
}
