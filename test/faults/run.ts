// The billing fault run. `docs/billing.md` describes it.
import assert from "node:assert";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";

import seedrandom from "seedrandom";

import { getFaultCounts, setFaultRate } from "../../dev/card-processor/client";
import { getDatabaseUrl, runQuery } from "../../dev/stack/database";
import { ProcessGroup } from "../../dev/stack/processes";
import { buildServer } from "../../dev/stack/server-binary";
import { deleteStack } from "../../dev/stack/stack";
import { auditBilling, listUnsettledIds } from "./audit";
import { type Cluster, startCluster } from "./cluster";
import { createDrivers, type Driver } from "./drivers";
import { retryUntilSuccess } from "./retry";
import {
  createScenario,
  type Outcome,
  runScenario,
  type Scenario,
} from "./scenario";

const DRIVER_COUNT = 100;
const PROCESSOR_FAULT_RATE = 0.15;
const PROCESSOR_TIMEOUT_MS = 1_500;
const MAX_FAULT_INTERVAL_MS = 6_000;
const MIN_FAULT_INTERVAL_MS = 2_000;

const { values: options } = parseArgs({
  options: {
    sessions: { type: "string", default: "1000" },
    seed: { type: "string", default: "1" },
    port: { type: "string", default: "18500" },
    database: { type: "string", default: "ohmward_faults" },
  },
});

/** Kills an instance or cuts the connections to the run's own database, until `signal` aborts. */
async function injectFaults(
  cluster: Cluster,
  signal: AbortSignal,
): Promise<{ instanceKills: number; databaseCuts: number }> {
  const random = seedrandom(`faults ${options.seed}`);
  const counts = { instanceKills: 0, databaseCuts: 0 };
  while (!signal.aborted) {
    await sleep(
      MIN_FAULT_INTERVAL_MS +
        random() * (MAX_FAULT_INTERVAL_MS - MIN_FAULT_INTERVAL_MS),
    );
    const instance =
      cluster.instances[Math.floor(random() * (cluster.instances.length + 1))];
    if (instance) {
      instance.kill();
      counts.instanceKills += 1;
    } else {
      await runQuery(
        cluster.databaseUrl,
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()",
      );
      counts.databaseCuts += 1;
    }
  }
  return counts;
}

async function runScenarios(
  cluster: Cluster,
  drivers: Driver[],
  scenarios: Scenario[],
): Promise<Outcome[]> {
  const queue = scenarios.values();
  const outcomes: Outcome[] = [];
  await Promise.all(
    drivers.map(async (driver) => {
      for (const scenario of queue) {
        const count = outcomes.push(
          await runScenario(cluster, driver, scenario),
        );
        if (count % 100 === 0)
          console.log(`${count} of ${scenarios.length} sessions ended`);
      }
    }),
  );
  return outcomes;
}

async function runFaults(
  group: ProcessGroup,
  databaseUrl: string,
): Promise<void> {
  const settings = { CARD_PROCESSOR_TIMEOUT_MS: String(PROCESSOR_TIMEOUT_MS) };
  const cluster = await startCluster(group, {
    binary: await buildServer(),
    basePort: Number(options.port),
    databaseUrl,
    settings,
  });
  console.log(
    `Logs are in ${cluster.directory}. They and the database are kept if the run fails.`,
  );
  const drivers = await createDrivers(cluster, DRIVER_COUNT, group.signal);
  const random = seedrandom(options.seed);
  const scenarios = Array.from({ length: Number(options.sessions) }, () =>
    createScenario(random),
  );

  await setFaultRate(cluster.processorUrl, PROCESSOR_FAULT_RATE, options.seed);
  const faultController = new AbortController();
  const faults = injectFaults(cluster, faultController.signal);
  const outcomes = await runScenarios(cluster, drivers, scenarios).finally(() =>
    faultController.abort(),
  );
  const faultCounts = await faults;
  await setFaultRate(cluster.processorUrl, 0, options.seed);
  await retryUntilSuccess(async () =>
    assert.deepEqual(await listUnsettledIds(cluster), []),
  );

  const { violations, totals } = await auditBilling(cluster, outcomes);
  const crossInstanceStarts = outcomes.filter(
    ({ isCrossInstance }) => isCrossInstance,
  ).length;
  console.table({
    sessions: outcomes.length,
    completed: outcomes.filter(({ session }) => session.state === "completed")
      .length,
    crossInstanceStarts,
    ...faultCounts,
    instanceCrashes:
      cluster.instances[0].crashCount + cluster.instances[1].crashCount,
    ...(await getFaultCounts(cluster.processorUrl)),
    ...totals,
  });
  for (const [description, ids] of Object.entries(violations)) {
    console.log(`${description}: ${ids.length} ${ids.join(" ")}`);
  }
  assert.deepEqual(Object.values(violations).flat(), []);
  assert.ok(
    crossInstanceStarts > 0,
    "no station received a start request made to the other instance",
  );
}

async function runAndCleanUp(): Promise<void> {
  const group = new ProcessGroup();
  const databaseUrl = getDatabaseUrl(options.database);
  await runFaults(group, databaseUrl).finally(() => group.stop());
  await deleteStack(databaseUrl);
}

void runAndCleanUp();
