import { Client, escapeIdentifier } from "pg";

const DEFAULT_SERVER_URL = "postgres://postgres@127.0.0.1:5432/postgres";

/** Returns the address of the database `name` on the PostgreSQL server of `DATABASE_URL`. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_SERVER_URL);
  url.pathname = name;
  return url.href;
}

/** Creates the database at `databaseUrl` unless it exists. */
export async function createDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const maintenanceUrl = getMaintenanceUrl(databaseUrl);
  const rows = await runQuery(
    maintenanceUrl,
    "SELECT FROM pg_database WHERE datname = $1",
    [name],
  );
  if (rows.length === 0)
    await runQuery(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runQuery(
    getMaintenanceUrl(databaseUrl),
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}

/** Runs one statement on its own connection and returns the rows. */
export async function runQuery<Row extends object>(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((cause: Error) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${cause.message}). ` +
        "Start PostgreSQL 15 or later, or set DATABASE_URL.",
    );
  });
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function getMaintenanceUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.pathname = "postgres";
  return url.href;
}
