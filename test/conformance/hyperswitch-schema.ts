// Validates recorded traffic against the OpenAPI document of Hyperswitch.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import Ajv from "ajv";

import type { Exchange } from "./recording-proxy";
import type { Report } from "./report";

interface Content {
  content?: { "application/json": { schema: { $ref: string } } };
}

interface OpenApiDocument {
  paths: Record<
    string,
    Record<
      string,
      { requestBody?: Content; responses: Record<string, Content> }
    >
  >;
  components: { schemas: Record<string, { properties?: object }> };
}

/** The run fails unless the traffic includes each of these. */
const EXPECTED_OPERATIONS = [
  "POST /payments",
  "GET /payments/{payment_id}",
  "POST /payments/{payment_id}/capture",
  "POST /payments/{payment_id}/cancel",
  "POST /refunds",
  "DELETE /payment_methods/{method_id}",
];

function correctSchema(key: string, value: unknown): unknown {
  // The document sets a minimum of 100, although its description and examples give 0 after a capture.
  if (key === "amount_capturable" && value instanceof Object)
    return { ...value, minimum: 0 };
  // Ajv accepts the `nullable` of OpenAPI 3.0 only beside `type`.
  if (!(value instanceof Object && "nullable" in value)) return value;
  const { nullable, ...schema } = value;
  return nullable ? { anyOf: [schema, { type: "null" }] } : schema;
}

function getReference(description: Content | undefined): string | undefined {
  return description?.content?.["application/json"].schema.$ref;
}

export async function checkHyperswitchTraffic(
  documentFile: string,
  traffic: { requests: Exchange[]; webhooks: Exchange[] },
  report: Report,
): Promise<void> {
  const document: OpenApiDocument = JSON.parse(
    readFileSync(documentFile, "utf8"),
    correctSchema,
  );
  const ajv = new Ajv({ strict: false, validateFormats: false });
  ajv.addSchema({ components: document.components }, "hyperswitch");

  function validateBody(reference: string, body: unknown): void {
    const isValid = ajv.validate(`hyperswitch${reference}`, body);
    assert.ok(isValid, `${ajv.errorsText()}\nin ${JSON.stringify(body)}`);
  }

  function validateRequest(reference: string | undefined, body: unknown): void {
    if (!reference)
      return assert.equal(body, undefined, "The operation takes no body");
    validateBody(reference, body);
    // The document allows unknown fields in a request, although Hyperswitch rejects them.
    const { properties = {} } =
      document.components.schemas[reference.split("/").at(-1)!]!;
    const unknownFields = Object.keys(body as object).filter(
      (field) => !(field in properties),
    );
    assert.deepEqual(
      unknownFields,
      [],
      `${reference} has no field ${unknownFields}`,
    );
  }

  const unmatchedRequests = new Set(traffic.requests);
  for (const [template, operations] of Object.entries(document.paths)) {
    const pathPattern = new RegExp(
      `^${template.replaceAll(/\{\w+\}/g, "[^/]+")}$`,
    );
    for (const [method, operation] of Object.entries(operations)) {
      const name = `${method.toUpperCase()} ${template}`;
      const exchanges = traffic.requests.filter(
        (exchange) =>
          exchange.method === method.toUpperCase() &&
          pathPattern.test(exchange.path),
      );
      for (const exchange of exchanges) unmatchedRequests.delete(exchange);
      if (exchanges.length === 0 && !EXPECTED_OPERATIONS.includes(name)) {
        report.skipCheck(`Hyperswitch ${name}`, "the server did not call it");
        continue;
      }
      await report.runCheck(
        `Hyperswitch ${name} (${exchanges.length} calls)`,
        () => {
          assert.ok(
            exchanges.length > 0,
            "The server did not call this operation",
          );
          for (const exchange of exchanges) {
            validateRequest(
              getReference(operation.requestBody),
              exchange.requestBody,
            );
            // The document's error schema does not describe the errors that Hyperswitch sends.
            assert.equal(
              exchange.status,
              200,
              JSON.stringify(exchange.responseBody),
            );
            validateBody(
              getReference(operation.responses[200])!,
              exchange.responseBody,
            );
          }
        },
      );
    }
  }

  await report.runCheck(
    "Hyperswitch has an operation for every request",
    () => {
      assert.deepEqual(
        [...unmatchedRequests].map(({ method, path }) => `${method} ${path}`),
        [],
      );
    },
  );
  await report.runCheck(
    `Hyperswitch webhooks (${traffic.webhooks.length} events)`,
    () => {
      assert.ok(traffic.webhooks.length > 0, "The stand-in sent no webhook");
      for (const { requestBody } of traffic.webhooks)
        validateBody("#/components/schemas/OutgoingWebhook", requestBody);
    },
  );
}
