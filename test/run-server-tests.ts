// Runs the Rust tests. They create one database per thread on the PostgreSQL server of DATABASE_URL.
import { createDatabase, getDatabaseUrl } from "../dev/stack/database";
import { runCargo } from "../dev/stack/server-binary";

async function runServerTests(): Promise<void> {
  const databaseUrl = getDatabaseUrl("ohmward_test");
  await createDatabase(databaseUrl);
  await runCargo(
    ["test", "--locked", "--no-fail-fast", ...process.argv.slice(2)],
    { DATABASE_URL: databaseUrl },
  );
}

void runServerTests();
