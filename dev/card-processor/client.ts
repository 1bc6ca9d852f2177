import { callApi } from "../http";
import type { FaultKind } from "./faults";
import type { LedgerSnapshot } from "./ledger";
import { TEST_CARDS, type TestCard } from "./test-cards";

const SEE_OTHER = 303;

/** Submits a form of the hosted page, which answers a valid one with a redirect. */
async function submitForm(
  url: string,
  fields: Record<string, string>,
): Promise<void> {
  const { status } = await fetch(url, {
    method: "POST",
    body: new URLSearchParams(fields),
    redirect: "manual",
  });
  if (status !== SEE_OTHER) throw new Error(`POST ${url} answered ${status}`);
}

/** Saves `card` for the driver with bearer `token` as the app does, through the hosted page. */
export async function saveTestCard(
  serverUrl: string,
  token: string,
  card: TestCard = TEST_CARDS.visa,
): Promise<void> {
  const setup = await callApi<{ id: string; url: string }>(
    `${serverUrl}/card-setups`,
    { method: "POST", token, body: { returnUrl: "ohmward://wallet" } },
  );
  await submitForm(setup.url, {
    number: card.number,
    expiry: "12/99",
    securityCode: "123",
  });
  await submitForm(`${setup.url}/authentication`, { decision: "approve" });
  await callApi(`${serverUrl}/card-setups/${setup.id}`, { token });
}

export function getLedger(processorUrl: string): Promise<LedgerSnapshot> {
  return callApi(`${processorUrl}/control/ledger`);
}

/** Makes the share `rate` of API requests fail, with every kind of fault. */
export function setFaultRate(
  processorUrl: string,
  rate: number,
  seed: string,
): Promise<void> {
  return callApi(`${processorUrl}/control/faults`, {
    method: "PUT",
    body: { rate, seed },
  });
}

export function getFaultCounts(
  processorUrl: string,
): Promise<Record<FaultKind, number>> {
  return callApi(`${processorUrl}/control/faults`);
}
