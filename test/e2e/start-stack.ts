// The stack that the end-to-end tests and the screenshots use, on a new database.
import { runUntilInterrupted } from "../../dev/stack/processes";
import { prepareSampleFiles } from "../../dev/stack/seed-files";
import { buildServer } from "../../dev/stack/server-binary";
import { deleteStack, startStack } from "../../dev/stack/stack";
import { BASE_PORT, DATABASE_URL } from "./addresses";

void runUntilInterrupted(async (group) => {
  await deleteStack(DATABASE_URL);
  await startStack(group, {
    binary: await buildServer(),
    basePort: BASE_PORT,
    databaseUrl: DATABASE_URL,
    seedFiles: prepareSampleFiles(),
    // Every test signs up from the same address.
    settings: { AUTH_REQUESTS_PER_MINUTE: "10000" },
  });
});
