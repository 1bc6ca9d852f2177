// `npm run test:conformance -- DIRECTORY` checks the server against the files of two standards:
// DIRECTORY/ocpi-examples/*.json and DIRECTORY/hyperswitch/openapi-subset.json.
import { existsSync } from "node:fs";
import path from "node:path";

import { buildServer } from "../../dev/stack/server-binary";
import { startCardProcessor } from "../../dev/stack/stand-ins";
import { runWithBareStack } from "../support/bare-stack";
import { checkHyperswitchTraffic } from "./hyperswitch-schema";
import { checkOcpiExamples } from "./ocpi-examples";
import { runPaymentScenario } from "./payment-scenario";
import { startRecordingProxy } from "./recording-proxy";
import { Report } from "./report";

async function runConformanceChecks(
  directory: string | undefined,
): Promise<void> {
  if (!directory)
    throw new Error("Usage: npm run test:conformance -- DIRECTORY");
  const examplesDirectory = path.resolve(directory, "ocpi-examples");
  const documentFile = path.resolve(
    directory,
    "hyperswitch/openapi-subset.json",
  );
  for (const file of [
    path.join(examplesDirectory, "location_example.json"),
    documentFile,
  ]) {
    if (!existsSync(file)) throw new Error(`${file} does not exist`);
  }

  const report = new Report();
  const options = {
    name: "conformance",
    binary: await buildServer(),
    defaultBasePort: 18350,
  };
  await runWithBareStack(options, async (stack) => {
    const requestProxy = await startRecordingProxy(stack.urls.cardProcessor);
    const webhookProxy = await startRecordingProxy(stack.urls.server);
    const processorSettings = await startCardProcessor({
      ...stack,
      urls: { ...stack.urls, server: webhookProxy.url },
    });
    await stack.startServer({
      ...processorSettings,
      CARD_PROCESSOR_URL: requestProxy.url,
    });

    await checkOcpiExamples(stack, examplesDirectory, report);
    await runPaymentScenario(stack, requestProxy.exchanges);
    const traffic = {
      requests: requestProxy.exchanges,
      webhooks: webhookProxy.exchanges,
    };
    await checkHyperswitchTraffic(documentFile, traffic, report);
  });
  report.printSummary();
}

runConformanceChecks(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
