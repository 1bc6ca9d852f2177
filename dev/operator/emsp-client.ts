import { randomUUID } from "node:crypto";
import { z } from "zod";

import type { PartyObject, Point } from "./inventory";
import { sendRequest } from "./transport";

const UNKNOWN_LOCATION_STATUS = 2003;

const versionsSchema = z.array(z.object({ version: z.string(), url: z.url() }));
const versionDetailsSchema = z.object({
  endpoints: z.array(z.object({ identifier: z.string(), url: z.url() })),
});

export const credentialsSchema = z.object({
  token: z.string().max(64),
  url: z.url(),
  roles: z.tuple([
    z.object({
      role: z.literal("EMSP"),
      country_code: z.string(),
      party_id: z.string(),
    }),
  ]),
});
type Credentials = z.infer<typeof credentialsSchema>;

interface Registration {
  party: Credentials["roles"][0];
  /** The token that the eMSP sends to the operator. */
  inboundToken: string;
  outboundToken: string;
  moduleUrls: Map<string, string>;
}

/** The connection to the one eMSP. It lives in memory, so the eMSP registers after each start. */
export class EmspClient {
  registration?: Registration;

  /** Reads the endpoints of the eMSP, and returns the token that it must send from now on. */
  async register({
    url: versionsUrl,
    token: outboundToken,
    roles: [party],
  }: Credentials): Promise<string> {
    const versions = versionsSchema.parse(
      await sendRequest("GET", versionsUrl, outboundToken),
    );
    const version = versions.find((candidate) => candidate.version === "2.2.1");
    if (!version) throw new Error(`${versionsUrl} does not list version 2.2.1`);
    const details = versionDetailsSchema.parse(
      await sendRequest("GET", version.url, outboundToken),
    );
    this.registration = {
      inboundToken: randomUUID(),
      outboundToken,
      party,
      moduleUrls: new Map(
        details.endpoints.map(({ identifier, url }) => [identifier, url]),
      ),
    };
    return this.registration.inboundToken;
  }

  getUrl(module: string, pathSegments: string[]): string {
    const moduleUrl = this.registration?.moduleUrls.get(module);
    if (!moduleUrl)
      throw new Error(`No registered eMSP offers the module "${module}"`);
    return [moduleUrl, ...pathSegments.map(encodeURIComponent)].join("/");
  }

  async request(
    sender: PartyObject,
    method: string,
    url: string,
    body: unknown,
  ): Promise<unknown> {
    if (!this.registration) throw new Error("No eMSP is registered");
    const { outboundToken, party } = this.registration;
    return sendRequest(method, url, outboundToken, body, {
      "OCPI-from-country-code": sender.country_code,
      "OCPI-from-party-id": sender.party_id,
      "OCPI-to-country-code": party.country_code,
      "OCPI-to-party-id": party.party_id,
    });
  }

  /** OCPI neither queues nor repeats a failed push: the receiver recovers by pulling. */
  async push(
    sender: PartyObject,
    method: string,
    url: string,
    body: unknown,
  ): Promise<void> {
    try {
      await this.request(sender, method, url, body);
    } catch (error) {
      // The eMSP does not know a location until its first pull has reached it.
      if (error instanceof Error && error.cause === UNKNOWN_LOCATION_STATUS)
        return;
      console.warn(`Push ${method} ${url} failed: ${String(error)}`);
    }
  }

  async publishStatus(
    { location, evse }: Point,
    status: string,
  ): Promise<void> {
    evse.status = status;
    evse.last_updated = new Date().toISOString();
    location.last_updated = evse.last_updated;
    if (!this.registration) return;
    const path = [
      location.country_code,
      location.party_id,
      location.id,
      evse.uid,
    ];
    await this.push(location, "PATCH", this.getUrl("locations", path), {
      status,
      last_updated: evse.last_updated,
    });
  }
}
