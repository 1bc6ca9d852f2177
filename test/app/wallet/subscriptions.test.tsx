import { screen } from "@testing-library/react-native";

import { press, pressInDialog } from "../support/actions";
import { getRequests, mockApi, mockApiError } from "../support/api";
import { setOnline } from "../support/network";
import { renderApp, waitForRoute } from "../support/renderApp";
import { PLAN, SUBSCRIPTION, VISA } from "./fixtures";
import { mockCardSetup, mockWallet } from "./mockWallet";

function renderSubscriptions(subscriptions = []) {
  mockApi("GET", "/subscriptions", subscriptions);
  return renderApp({ route: "Subscriptions", isSignedIn: true });
}

function mockChange(method, path, subscription) {
  mockApi(method, path, () => {
    mockApi("GET", "/subscriptions", [subscription]);
    return subscription;
  });
}

beforeEach(mockWallet);

test("shows what a plan would have saved", async () => {
  await renderSubscriptions();

  expect(
    await screen.findByText(/would have saved you €41.30/),
  ).toBeOnTheScreen();
});

test("says so when a plan's fees would have exceeded its discount", async () => {
  mockApi("GET", "/subscription-plans", [
    { ...PLAN, savedLast3MonthsEur: -12.5 },
  ]);

  await renderSubscriptions();

  expect(
    await screen.findByText(/would have cost you €12.50 more/),
  ).toBeOnTheScreen();
});

test("subscribes after the driver confirms the fee", async () => {
  mockChange("POST", "/subscriptions", SUBSCRIPTION);
  await renderSubscriptions();

  await press("Subscribe to Highway Plus");
  await pressInDialog("Pay €9.99");

  expect(await screen.findByText(/20% off · renews 2 Feb/)).toBeOnTheScreen();
  expect(getRequests("POST", "/subscriptions")[0].body).toEqual({
    planId: PLAN.id,
  });
});

test("adds a card first for a driver without one", async () => {
  mockApi("GET", "/payment-methods", []);
  mockCardSetup("succeeded", [VISA]);
  await renderSubscriptions();

  await press("Subscribe to Highway Plus");

  expect(await screen.findByText(/We take €9.99 from Visa/)).toBeOnTheScreen();
});

test("says so when the fee is declined", async () => {
  mockApiError("POST", "/subscriptions", 402, "payment_refused");
  await renderSubscriptions();

  await press("Subscribe to Highway Plus");
  await pressInDialog("Pay €9.99");

  expect(await screen.findByText(/Your bank declined/)).toBeOnTheScreen();
});

test("offers no second plan for a subscribed network", async () => {
  await renderSubscriptions([SUBSCRIPTION]);

  await screen.findByText(/renews/);

  expect(screen.queryByRole("button", { name: /^Subscribe/ })).toBeNull();
});

test("shows when a cancelled subscription ends", async () => {
  mockChange("DELETE", `/subscriptions/${SUBSCRIPTION.id}`, {
    ...SUBSCRIPTION,
    isRenewing: false,
  });
  await renderSubscriptions([SUBSCRIPTION]);

  await press("Cancel subscription");
  await pressInDialog("Cancel subscription");

  expect(await screen.findByText(/ends on 2 Feb/)).toBeOnTheScreen();
});

test("resumes a cancelled subscription", async () => {
  mockChange("POST", "/subscriptions", SUBSCRIPTION);
  await renderSubscriptions([{ ...SUBSCRIPTION, isRenewing: false }]);

  await press("Resume subscription");

  expect(await screen.findByText(/renews 2 Feb/)).toBeOnTheScreen();
});

test("warns about a declined renewal", async () => {
  await renderSubscriptions([{ ...SUBSCRIPTION, isPaymentOverdue: true }]);

  expect(
    await screen.findByText(/declined this month's fee/),
  ).toBeOnTheScreen();
});

test("cannot subscribe while offline", async () => {
  await renderSubscriptions();
  const button = await screen.findByRole("button", {
    name: "Subscribe to Highway Plus",
  });

  setOnline(false);

  expect(button).toBeDisabled();
});

test("leads to the map when no plan is on offer", async () => {
  mockApi("GET", "/subscription-plans", []);
  await renderSubscriptions();

  await press("Find a station");

  await waitForRoute("Map");
});
