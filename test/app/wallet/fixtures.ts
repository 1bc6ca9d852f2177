import { SESSION_ID } from "../charging/fixtures";

export const VISA = {
  id: "card-visa",
  brand: "Visa",
  last4: "4242",
  isDefault: true,
};
export const MASTERCARD = {
  id: "card-mastercard",
  brand: "Mastercard",
  last4: "4444",
  isDefault: false,
};

export const WALLET = {
  month: { costEur: 86.4, kwh: 183.2, sessionCount: 5, savedEur: 21.6 },
  balance: { outstandingEur: 0, isPaymentPending: false },
};

export const SESSION_SUMMARY = {
  id: SESSION_ID,
  state: "completed",
  failureReason: null,
  stationName: "Limburg Süd",
  startedAt: "2027-01-10T13:32:00Z",
  kwh: 47.7,
  costEur: 22.51,
  paymentStatus: "paid",
};

export const PLAN = {
  id: "plan-highway",
  name: "Highway Plus",
  networkId: "network-highway",
  networkName: "Voltway",
  discountPct: 20,
  monthlyEur: 9.99,
  savedLast3MonthsEur: 41.3,
};

export const SUBSCRIPTION = {
  id: "subscription-highway",
  planId: PLAN.id,
  planName: PLAN.name,
  networkId: PLAN.networkId,
  networkName: PLAN.networkName,
  discountPct: 20,
  monthlyEur: 9.99,
  status: "active",
  renewsAt: "2027-02-02",
  isRenewing: true,
  isPaymentOverdue: false,
};

export const RFID_ORDER = {
  id: "order-keyfob",
  format: "keyfob",
  address: {
    name: "Mara Visser",
    street: "12 Mill Lane",
    postalCode: "CB2 1RX",
    city: "Cambridge",
    country: "GB",
  },
  status: "shipped",
  tokenUid: null,
  blockedAt: null,
  createdAt: "2027-01-04T10:00:00Z",
};

/** What the money screens load for a driver with one card and nothing else, by path. */
export const WALLET_RESPONSES = {
  "/wallet": WALLET,
  "/payment-methods": [VISA],
  "/sessions": { sessions: [], nextCursor: null },
  "/sessions/active": { session: null },
  "/subscriptions": [],
  "/subscription-plans": [PLAN],
  "/rfid-orders": [],
};
