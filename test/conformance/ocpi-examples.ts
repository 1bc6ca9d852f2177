// Sends each example of the OCPI standard to the server, in the request that would carry it.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { runQuery } from "../../dev/stack/database";
import type { BareStack } from "../support/bare-stack";
import {
  COMPLETE_API,
  createCredentials,
  type PartnerApi,
  registerPartner,
  sendOcpiRequest,
  wrapData,
} from "./partner";
import type { Report } from "./report";

type Example = Record<string, unknown>;
type Check = (example: Example, name: string) => Promise<unknown>;

const SUCCESS = 1000;
const UNSUPPORTED_VERSION = 3002;
const MISSING_ENDPOINTS = 3003;
const SENT_ONLY = /^(token_|transport_and_format_get_token|type_displaytext)/;

/** The object that each partial Location example belongs to, below `location_example`. */
const LOCATION_UPDATE_PATHS: Record<string, string> = {
  location_patch_example_location: "",
  location_patch_example_remove_evse: "/3256",
  location_patch_example_status: "/3256",
  location_patch_example_tariff: "/3256/1",
  location_put_example_add_evse: "/3256",
};

function assertContains(actual: unknown, expected: Example): void {
  const fields = Object.keys(expected).map((field) => [
    field,
    (actual as Example)[field],
  ]);
  assert.deepEqual(Object.fromEntries(fields), expected);
}

/** The server would contact the examples' public hosts, so their URLs are moved to loopback. */
function replaceHosts(example: unknown, partnerUrl: string): object {
  return JSON.parse(
    JSON.stringify(example).replaceAll(/https:\/\/[^/"]+/g, partnerUrl),
  );
}

export async function checkOcpiExamples(
  stack: BareStack,
  directory: string,
  report: Report,
): Promise<void> {
  const names = readdirSync(directory)
    .filter((file) => file.endsWith(".json"))
    .map((file) => path.parse(file).name);
  const readExample = (name: string): Example =>
    JSON.parse(readFileSync(path.join(directory, `${name}.json`), "utf8"));
  const target = { serverUrl: stack.urls.server, runCommand: stack.runCommand };
  const parties = names
    .map(readExample)
    .filter((example) => example.party_id)
    .map((example) => `${example.country_code}*${example.party_id}`);
  const { authorization } = await registerPartner(
    target,
    "examples",
    createCredentials(parties),
  );

  async function send(
    method: string,
    objectPath: string,
    body?: Example,
  ): Promise<unknown> {
    const response = await sendOcpiRequest(
      `${stack.urls.server}/ocpi/2.2.1/${objectPath}`,
      method,
      authorization,
      body,
    );
    assert.equal(
      response.status_code,
      SUCCESS,
      `${method} ${objectPath}: ${response.status_message}`,
    );
    return response.data;
  }

  /** Pushes `object`, checks that it is read back unchanged, and returns its path. */
  async function pushObject(module: string, object: Example): Promise<string> {
    const objectPath = [
      module,
      object.country_code,
      object.party_id,
      object.id,
    ].join("/");
    await (module === "cdrs"
      ? send("POST", module, object)
      : send("PUT", objectPath, object));
    assert.deepEqual(await send("GET", objectPath), object);
    return objectPath;
  }

  async function getStation(
    locationId: unknown,
  ): Promise<{ opening_hours: string | null } | undefined> {
    const statement =
      "SELECT opening_hours FROM stations WHERE reference = $1 AND is_listed";
    return (
      await runQuery<{ opening_hours: string | null }>(
        stack.databaseUrl,
        statement,
        [locationId],
      )
    )[0];
  }

  function pushBaseLocation(id: string, fields: Example = {}): Promise<string> {
    return pushObject("locations", {
      ...readExample("location_example"),
      id,
      ...fields,
    });
  }

  async function checkHours(id: string, openingTimes: unknown): Promise<void> {
    await pushBaseLocation(id, { opening_times: openingTimes });
    assert.ok(
      (await getStation(id))?.opening_hours,
      "The station has no opening hours",
    );
  }

  async function checkRegistration(
    name: string,
    credentials: object,
    api: Partial<PartnerApi>,
    expectedCode: number,
  ): Promise<void> {
    const { response } = await registerPartner(target, name, credentials, {
      ...COMPLETE_API,
      ...api,
    });
    await stack.runCommand("partners", "remove", name);
    assert.equal(response.status_code, expectedCode, response.status_message);
  }

  function checkDiscovery(
    resource: keyof PartnerApi,
    expectedCode: number,
  ): Check {
    return (example, name) => {
      const envelope = example.status_code ? example : wrapData(example);
      const api = {
        [resource]: (partnerUrl: string) => replaceHosts(envelope, partnerUrl),
      };
      return checkRegistration(
        name,
        createCredentials(["NL*EXA"]),
        api,
        expectedCode,
      );
    };
  }

  const checks: [RegExp, Check][] = [
    [/^cdr_/, (example) => pushObject("cdrs", example)],
    [/^tariff/, (example) => pushObject("tariffs", example)],
    [/^session_example/, (example) => pushObject("sessions", example)],
    [
      /^session_patch/,
      async (example, name) => {
        const base = {
          ...readExample("session_example_1_simple_start"),
          id: name,
          last_updated: "2019-01-01T00:00:00Z",
        };
        const objectPath = await pushObject("sessions", base);
        await send("PATCH", objectPath, example);
        assertContains(await send("GET", objectPath), example);
      },
    ],
    [
      /^location_example/,
      async (example) => {
        await pushObject("locations", example);
        assert.equal(Boolean(await getStation(example.id)), example.publish);
      },
    ],
    [
      /^location_(patch|put)/,
      async (example, name) => {
        const objectPath =
          (await pushBaseLocation(name)) + LOCATION_UPDATE_PATHS[name];
        await send(name.includes("put") ? "PUT" : "PATCH", objectPath, example);
        assertContains(await send("GET", objectPath), example);
      },
    ],
    [/^location_energymix/, (example, name) => pushBaseLocation(name, example)],
    [/^location_hours/, (example, name) => checkHours(name, example)],
    [
      /^location_regularhours/,
      (example, name) => checkHours(name, example.opening_times),
    ],
    [
      /^credentials/,
      (example, name) => checkRegistration(name, example, {}, SUCCESS),
    ],
    [/^versions_info/, checkDiscovery("versions", SUCCESS)],
    // These parse, but list no version 2.2.1 and no Commands module. A parse error is status 3001.
    [/version_info/, checkDiscovery("versions", UNSUPPORTED_VERSION)],
    [/version_details/, checkDiscovery("details", MISSING_ENDPOINTS)],
  ];

  for (const name of names) {
    if (SENT_ONLY.test(name)) {
      report.skipCheck(`OCPI ${name}`, "an eMSP does not read this object");
      continue;
    }
    await report.runCheck(`OCPI ${name}`, () => {
      const check = checks.find(([pattern]) => pattern.test(name))?.[1];
      assert.ok(check, "No check matches this file name");
      return check(readExample(name), name);
    });
  }
}
