// A minimal OCPI partner that registers with the server and then pushes whatever it is given.
import { once } from "node:events";
import type { AddressInfo } from "node:net";

import express from "express";

import { LOOPBACK_HOST } from "../../dev/stack/addresses";

export interface Envelope {
  status_code: number;
  status_message?: string;
  data?: unknown;
}

export interface PartnerTarget {
  serverUrl: string;
  /** Runs `ohmward-server` with `args`, and returns its output. */
  runCommand(...args: string[]): Promise<string>;
}

export interface PartnerApi {
  /** The bodies of the responses to `/versions` and to the version details. */
  versions: (partnerUrl: string) => object;
  details: (partnerUrl: string) => object;
}

export interface Registration {
  response: Envelope;
  /** The `Authorization` header for the partner's requests. */
  authorization: string;
}

export function wrapData(data: unknown): object {
  return { data, status_code: 1000, timestamp: new Date() };
}

export const COMPLETE_API: PartnerApi = {
  versions: (partnerUrl) =>
    wrapData([{ version: "2.2.1", url: `${partnerUrl}/2.2.1` }]),
  details: (partnerUrl) =>
    wrapData({
      version: "2.2.1",
      endpoints: Object.entries({
        credentials: "SENDER",
        locations: "SENDER",
        commands: "RECEIVER",
      }).map(([identifier, role]) => ({
        identifier,
        role,
        url: `${partnerUrl}/${identifier}`,
      })),
    }),
};

/** Returns Credentials with a CPO role for each party, given as in `NL*ABC`. */
export function createCredentials(parties: string[]): object {
  const roles = parties.map((party) => {
    const [country_code, party_id] = party.split("*");
    return {
      role: "CPO",
      country_code,
      party_id,
      business_details: { name: party },
    };
  });
  return { token: "token B", roles };
}

export async function sendOcpiRequest(
  url: string,
  method: string,
  authorization: string,
  body?: unknown,
): Promise<Envelope> {
  const response = await fetch(url, {
    method,
    headers: {
      Authorization: authorization,
      "Content-Type": "application/json",
    },
    body: JSON.stringify(body),
  });
  return (await response.json()) as Envelope;
}

/** Invites the partner `name` and posts `credentials`, whose `url` is replaced by that of `api`. */
export async function registerPartner(
  { serverUrl, runCommand }: PartnerTarget,
  name: string,
  credentials: object,
  api: PartnerApi = COMPLETE_API,
): Promise<Registration> {
  const getUrl = (): string =>
    `http://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`;
  const listener = express()
    .get("/versions", (_request, response) =>
      response.json(api.versions(getUrl())),
    )
    .get(/2\.2(\.1)?$/, (_request, response) =>
      response.json(api.details(getUrl())),
    )
    // A failed pull, unlike an empty one, removes none of the pushed locations.
    .get("/locations", (_request, response) => response.sendStatus(503))
    .listen(0, LOOPBACK_HOST)
    .unref();
  await once(listener, "listening");

  const invitation = await runCommand("partners", "invite", name);
  const response = await sendOcpiRequest(
    `${serverUrl}/ocpi/2.2.1/credentials`,
    "POST",
    formatAuthorization(invitation.match(/Token A: (\S+)/)?.[1]),
    { ...credentials, url: `${getUrl()}/versions` },
  );
  const { token } = (response.data ?? {}) as { token?: string };
  return { response, authorization: formatAuthorization(token) };
}

function formatAuthorization(token = ""): string {
  return `Token ${Buffer.from(token).toString("base64")}`;
}
