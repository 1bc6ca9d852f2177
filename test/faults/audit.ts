// Compares the processor's ledger, the receipts and what the stations delivered.
import { getLedger } from "../../dev/card-processor/client";
import type { Payment } from "../../dev/card-processor/ledger";
import { runQuery } from "../../dev/stack/database";
import type { Cluster } from "./cluster";
import { PRICE } from "./drivers";
import type { Outcome } from "./scenario";

interface ReceiptRow {
  number: string;
  sessionId: string;
  isCurrent: boolean;
  totalCents: number;
}

export interface Audit {
  /** The ids that break each invariant. */
  violations: Record<string, string[]>;
  totals: Record<string, number>;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getExpectedCents({
  kind,
  hasCharged,
  energyWh,
  durationMin,
  session,
}: Outcome): number {
  if (!hasCharged || kind === "refunded") return 0;
  const timeCents =
    session.state === "completed" ? durationMin * PRICE.centsPerMin : 0;
  return Math.floor((energyWh * PRICE.centsPerKwh + 500) / 1_000) + timeCents;
}

/** Lists the sessions that still expect something, and the bills with money still to move. */
export async function listUnsettledIds({
  databaseUrl,
}: Cluster): Promise<string[]> {
  const rows = await runQuery<{ id: string }>(
    databaseUrl,
    `SELECT id FROM sessions WHERE deadline_at IS NOT NULL
     UNION SELECT id FROM bills WHERE next_attempt_at IS NOT NULL OR total_cents IS DISTINCT FROM paid_cents`,
  );
  return rows.map(({ id }) => id);
}

export async function auditBilling(
  cluster: Cluster,
  outcomes: Outcome[],
): Promise<Audit> {
  const ledger = await getLedger(cluster.processorUrl);
  const payments = ledger.payments.filter(({ kind }) => kind !== "setup");
  const receipts = await runQuery<ReceiptRow>(
    cluster.databaseUrl,
    `SELECT number, session_id AS "sessionId", is_current AS "isCurrent", (total_eur * 100)::integer AS "totalCents"
     FROM receipts ORDER BY number`,
  );
  const sessions = await runQuery<{ id: string }>(
    cluster.databaseUrl,
    "SELECT id FROM sessions",
  );

  const getBillId = ({ metadata }: Payment): string => metadata?.bill_id ?? "";
  const listPayments = (id: string): Payment[] =>
    payments.filter((payment) => getBillId(payment) === id);
  const listReceipts = (id: string): ReceiptRow[] =>
    receipts.filter(({ sessionId }) => sessionId === id);
  const getReceiptCents = (id: string): number =>
    listReceipts(id).find(({ isCurrent }) => isCurrent)?.totalCents ?? 0;
  const getNetCents = (id: string): number =>
    sumValues(
      listPayments(id).map(
        (payment) => payment.capturedCents - payment.refundedCents,
      ),
    );
  const isCapturedTwice = (id: string): boolean =>
    sumValues(listPayments(id).map(({ capturedCents }) => capturedCents)) >
    Math.max(0, ...listReceipts(id).map(({ totalCents }) => totalCents));
  const hasGap = ({ number }: ReceiptRow, index: number): boolean =>
    Number(number.split("-")[1]) !== index + 1;
  const billIds = [
    ...new Set([...payments.map(getBillId), ...sessions.map(({ id }) => id)]),
  ];
  const requestedIds = new Set(outcomes.map(({ session }) => session.id));

  return {
    violations: {
      "ledger differs from receipt": billIds.filter(
        (id) => getNetCents(id) !== getReceiptCents(id),
      ),
      "receipt differs from station": outcomes
        .filter(
          (outcome) =>
            getReceiptCents(outcome.session.id) !== getExpectedCents(outcome),
        )
        .map(({ session }) => session.id),
      "open pre-authorisation": payments
        .filter(({ status }) => status === "requires_capture")
        .map(({ id }) => id),
      "double capture": billIds.filter(isCapturedTwice),
      "stuck session or bill": await listUnsettledIds(cluster),
      "duplicate session": sessions
        .map(({ id }) => id)
        .filter((id) => !requestedIds.has(id)),
      "gap in receipt numbers": receipts
        .filter(hasGap)
        .map(({ number }) => number),
    },
    totals: {
      preauthorisations: payments.filter(
        ({ kind }) => kind === "preauthorisation",
      ).length,
      separatePayments: payments.filter(({ kind }) => kind === "charge").length,
      refunds: ledger.refunds.length,
      receipts: receipts.length,
      ledgerCents: sumValues(billIds.map(getNetCents)),
      receiptCents: sumValues(billIds.map(getReceiptCents)),
      stationCents: sumValues(outcomes.map(getExpectedCents)),
    },
  };
}
