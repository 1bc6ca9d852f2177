import { screen, waitFor } from "@testing-library/react-native";

import { press, pressInDialog } from "../support/actions";
import {
  getRequests,
  mockApi,
  mockApiError,
  mockApiTimeout,
} from "../support/api";
import { setOnline } from "../support/network";
import { renderApp } from "../support/renderApp";
import { MASTERCARD, VISA, WALLET } from "./fixtures";
import { mockCardSetup, mockWallet } from "./mockWallet";

function renderWallet() {
  return renderApp({ route: "Wallet", isSignedIn: true });
}

beforeEach(mockWallet);

test("asks a guest to sign in", async () => {
  await renderApp({ route: "Wallet" });

  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(getRequests("GET", "/wallet")).toEqual([]);
});

test("shows this month's totals", async () => {
  await renderWallet();

  for (const text of ["€86.40", "183 kWh · 5 charges", "€21.60 saved"]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("shows the other sections when one fails to load", async () => {
  mockApiTimeout("GET", "/sessions");

  await renderWallet();

  expect(
    await screen.findByRole("button", { name: "Try again" }),
  ).toBeOnTheScreen();
  expect(screen.getByText("Visa •••• 4242")).toBeOnTheScreen();
});

test("offers one retry for all sections when none loads", async () => {
  for (const path of ["/wallet", "/payment-methods", "/sessions"])
    mockApiError("GET", path, 500, "internal_error");
  await renderWallet();
  await screen.findByRole("heading", { name: "That didn't load" });
  mockWallet();

  await press("Try again");

  expect(await screen.findByText("Visa •••• 4242")).toBeOnTheScreen();
  expect(await screen.findByText("€86.40")).toBeOnTheScreen();
});

describe("cards", () => {
  test("opens the processor's page and lists the new card", async () => {
    mockCardSetup("succeeded", [VISA, MASTERCARD]);
    const { services } = await renderWallet();

    await press(/Add a card/);

    expect(await screen.findByText("Mastercard •••• 4444")).toBeOnTheScreen();
    expect(services.browser.openHostedPage).toHaveBeenCalledWith(
      "https://cards.example.com/setup",
    );
  });

  test("says so when the bank refuses a new card", async () => {
    mockCardSetup("failed", [VISA]);
    await renderWallet();

    await press(/Add a card/);

    expect(
      await screen.findByText(/didn't accept that card/),
    ).toBeOnTheScreen();
  });

  test("cannot add a card while offline", async () => {
    await renderWallet();
    await screen.findByText("Visa •••• 4242");

    setOnline(false);

    expect(screen.getByRole("button", { name: /Add a card/ })).toBeDisabled();
  });

  test("makes another card the default", async () => {
    mockApi("GET", "/payment-methods", [VISA, MASTERCARD]);
    mockApi("PUT", `/payment-methods/${MASTERCARD.id}/default`, [
      { ...MASTERCARD, isDefault: true },
      { ...VISA, isDefault: false },
    ]);
    await renderWallet();

    await press(/Mastercard/);
    await press("Make default");

    await waitFor(() =>
      expect(
        screen.getByRole("button", { name: /Mastercard/ }),
      ).toHaveTextContent(/Default/),
    );
  });

  test("removes a card after confirmation", async () => {
    mockApi(
      "DELETE",
      `/payment-methods/${VISA.id}`,
      () => mockApi("GET", "/payment-methods", []),
      204,
    );
    await renderWallet();

    await press(/Visa/);
    await press("Remove card");
    await pressInDialog("Remove card");

    expect(await screen.findByText("You need one to charge")).toBeOnTheScreen();
  });

  test("explains why a card in use stays", async () => {
    mockApiError(
      "DELETE",
      `/payment-methods/${VISA.id}`,
      409,
      "payment_method_in_use",
    );
    await renderWallet();

    await press(/Visa/);
    await press("Remove card");
    await pressInDialog("Remove card");

    expect(
      await screen.findByText(/A running charge or payment uses this card/),
    ).toBeOnTheScreen();
  });
});

describe("an outstanding balance", () => {
  beforeEach(() => {
    mockApi("GET", "/wallet", {
      ...WALLET,
      balance: { outstandingEur: 5.3, isPaymentPending: false },
    });
  });

  test("disappears once it is paid", async () => {
    mockApi("POST", "/balance/payments", () => {
      mockApi("GET", "/wallet", WALLET);
      return WALLET.balance;
    });
    await renderWallet();
    await screen.findByRole("button", { name: /Pay with Visa/ });

    await press("Pay €5.30");

    await waitFor(() =>
      expect(screen.queryByText("€5.30 still to pay")).not.toBeOnTheScreen(),
    );
  });

  test("asks for another card when the payment is declined", async () => {
    mockApiError("POST", "/balance/payments", 402, "payment_refused");
    await renderWallet();
    await screen.findByRole("button", { name: /Pay with Visa/ });

    await press("Pay €5.30");

    expect(await screen.findByText(/Choose another card/)).toBeOnTheScreen();
  });
});
