import type { FaultKind } from "./faults";
import type { LedgerSnapshot } from "./ledger";
import { TEST_CARDS, type TestCard } from "./test-cards";

async function sendRequest(
  url: string,
  options: RequestInit = {},
): Promise<Response> {
  const response = await fetch(url, { redirect: "manual", ...options });
  if (response.status >= 400) {
    throw new Error(
      `${url} answered ${response.status}: ${await response.text()}`,
    );
  }
  return response;
}

/** Saves `card` for the driver with bearer `token` as the app does, through the hosted page. */
export async function saveTestCard(
  serverUrl: string,
  token: string,
  card: TestCard = TEST_CARDS.visa,
): Promise<void> {
  const headers = {
    Authorization: `Bearer ${token}`,
    "Content-Type": "application/json",
  };
  const response = await sendRequest(`${serverUrl}/card-setups`, {
    method: "POST",
    headers,
    body: JSON.stringify({ returnUrl: "ohmward://wallet" }),
  });
  const setup = (await response.json()) as { id: string; url: string };
  await sendRequest(setup.url, {
    method: "POST",
    body: new URLSearchParams({
      number: card.number,
      expiry: "12/99",
      securityCode: "123",
    }),
  });
  await sendRequest(`${setup.url}/authentication`, {
    method: "POST",
    body: new URLSearchParams({ decision: "approve" }),
  });
  await sendRequest(`${serverUrl}/card-setups/${setup.id}`, { headers });
}

export async function getLedger(processorUrl: string): Promise<LedgerSnapshot> {
  const response = await sendRequest(`${processorUrl}/control/ledger`);
  return (await response.json()) as LedgerSnapshot;
}

/** Makes the share `rate` of API requests fail, with every kind of fault. */
export async function setFaultRate(
  processorUrl: string,
  rate: number,
  seed: string,
): Promise<void> {
  await sendRequest(`${processorUrl}/control/faults`, {
    method: "PUT",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ rate, seed }),
  });
}

export async function getFaultCounts(
  processorUrl: string,
): Promise<Record<FaultKind, number>> {
  const response = await sendRequest(`${processorUrl}/control/faults`);
  return (await response.json()) as Record<FaultKind, number>;
}
