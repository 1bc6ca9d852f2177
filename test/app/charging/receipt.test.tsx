import { screen, waitFor } from "@testing-library/react-native";

import { press } from "../support/actions";
import { mockApi, mockApiTimeout } from "../support/api";
import { renderApp, waitForRoute } from "../support/renderApp";
import { mockWallet } from "../wallet/mockWallet";
import {
  createCompletedSession,
  PAYMENT,
  RECEIPT,
  SESSION_ID,
} from "./fixtures";

const PDF_PATH = `/sessions/${SESSION_ID}/receipt.pdf`;

function renderReceipt(overrides = {}) {
  mockApi("GET", `/sessions/${SESSION_ID}`, createCompletedSession(overrides));
  return renderApp({
    route: "Receipt",
    params: { sessionId: SESSION_ID },
    isSignedIn: true,
  });
}

beforeEach(mockWallet);

test("lists the price lines, the total and the VAT", async () => {
  await renderReceipt();

  for (const line of [
    "47.7 kWh × €0.59: €28.14",
    "Highway Plus, 20% off: −€5.63",
    "Total: €22.51",
    "Includes 19% VAT: €3.59",
  ]) {
    expect(await screen.findByLabelText(line)).toBeOnTheScreen();
  }
});

test("shows all four decimals of a unit price", async () => {
  const lines = [
    { kind: "energy", quantity: 20, unitPriceEur: 0.2841, amountEur: 5.68 },
  ];

  await renderReceipt({ receipt: { ...RECEIPT, lines } });

  expect(
    await screen.findByLabelText("20 kWh × €0.2841: €5.68"),
  ).toBeOnTheScreen();
});

test("names the receipt that a correction replaces", async () => {
  await renderReceipt({
    receipt: { ...RECEIPT, replacesNumber: "2027-000120" },
  });

  expect(await screen.findByText(/replaces 2027-000120/)).toBeOnTheScreen();
});

test("leads to Wallet when part of the cost was declined", async () => {
  await renderReceipt({
    payment: { ...PAYMENT, status: "outstanding", outstandingEur: 5.3 },
  });

  await press(/€5.30 was declined/);

  await waitForRoute("Wallet");
});

test("shares the PDF under the receipt's number", async () => {
  const bytes = Uint8Array.from([37, 80, 68, 70]);
  mockApi("GET", PDF_PATH, bytes.buffer);
  const { services } = await renderReceipt();

  await press("Share PDF");

  await waitFor(() =>
    expect(services.files.shareFile).toHaveBeenCalledWith({
      fileName: "ohmward-receipt-2027-000123.pdf",
      mimeType: "application/pdf",
      contents: bytes,
    }),
  );
});

test("says so when the PDF cannot be loaded", async () => {
  mockApiTimeout("GET", PDF_PATH);
  await renderReceipt();

  await press("Share PDF");

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
});

test("gives the server's reason for a refused PDF", async () => {
  const body = JSON.stringify({ code: "session_not_found" });
  mockApi("GET", PDF_PATH, new TextEncoder().encode(body).buffer, 404);
  await renderReceipt();

  await press("Share PDF");

  expect(await screen.findByText(/can't find this charge/)).toBeOnTheScreen();
});

test("leads to History", async () => {
  await renderReceipt();

  await press("View history");

  await waitForRoute("History");
});

test("puts an unpaid amount under the total", async () => {
  await renderReceipt({
    payment: { ...PAYMENT, status: "outstanding", outstandingEur: 5.3 },
  });

  expect(await screen.findByText("€5.30 still to pay")).toBeOnTheScreen();
});

test("says that a charge carries on when its session does not load", async () => {
  mockApiTimeout("GET", `/sessions/${SESSION_ID}`);

  await renderApp({
    route: "ActiveCharging",
    params: { sessionId: SESSION_ID },
    isSignedIn: true,
  });

  expect(await screen.findByText(/carries on/)).toBeOnTheScreen();
});
