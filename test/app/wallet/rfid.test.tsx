import { screen } from "@testing-library/react-native";

import { fillField, press, pressInDialog } from "../support/actions";
import { getRequests, mockApi, mockApiError } from "../support/api";
import { setOnline } from "../support/network";
import { renderApp, waitForRoute } from "../support/renderApp";
import { RFID_ORDER } from "./fixtures";
import { mockWallet } from "./mockWallet";

function renderTokens(orders = []) {
  mockApi("GET", "/rfid-orders", orders);
  return renderApp({ route: "RfidTokens", isSignedIn: true });
}

function mockChange(path, order) {
  mockApi("POST", path, () => {
    mockApi("GET", "/rfid-orders", [order]);
    return order;
  });
}

beforeEach(mockWallet);

describe("the order form", () => {
  beforeEach(async () => {
    await renderTokens();
    await press("Order yours");
    await fillField("Full name", "Mara Visser");
    await fillField("Street and number", "12 Mill Lane");
    await fillField("Postcode", "CB2 1RX");
    await fillField("Town or city", "Cambridge");
  });

  test("orders a minicard to the phone's country and lists it", async () => {
    mockChange("/rfid-orders", {
      ...RFID_ORDER,
      format: "minicard",
      status: "ordered",
    });

    await press("Minicard", "radio");
    await press("Order minicard");

    await waitForRoute("RfidTokens");
    expect(screen.getByText("Ordered")).toBeOnTheScreen();
    expect(getRequests("POST", "/rfid-orders")[0].body).toEqual({
      format: "minicard",
      address: RFID_ORDER.address,
    });
  });

  test("marks an empty field", async () => {
    await fillField("Town or city", "");

    await press("Order keyfob");

    expect(await screen.findByText("Fill this in.")).toBeOnTheScreen();
  });

  test("submits a refused postcode again once the country is corrected", async () => {
    mockApiError("POST", "/rfid-orders", 422, "invalid_postal_code", {
      "address.postalCode": "invalid",
    });
    await press("Order keyfob");
    await screen.findByText("That isn't a postcode in this country.");
    mockChange("/rfid-orders", RFID_ORDER);

    await press(/Deliver to/);
    await press("Belgium", "radio");
    await press("Order keyfob");

    await waitForRoute("RfidTokens");
    expect(getRequests("POST", "/rfid-orders")[1].body.address.country).toBe(
      "BE",
    );
  });

  test("cannot be sent while offline", () => {
    setOnline(false);

    expect(screen.getByRole("button", { name: "Order keyfob" })).toBeDisabled();
  });
});

describe("a shipped token", () => {
  const activationPath = `/rfid-orders/${RFID_ORDER.id}/activation`;

  async function activateToken() {
    await press("Activate");
    await fillField("Token number", "04A22B9C");
    await press("Activate token");
  }

  beforeEach(() => renderTokens([RFID_ORDER]));

  test("is activated with its number", async () => {
    mockChange(activationPath, {
      ...RFID_ORDER,
      status: "activated",
      tokenUid: "04A22B9C",
    });

    await activateToken();

    expect(await screen.findByText("Active")).toBeOnTheScreen();
  });

  test("is not activated with another number", async () => {
    mockApiError("POST", activationPath, 422, "wrong_token_number", {
      tokenUid: "wrong",
    });

    await activateToken();

    expect(
      await screen.findByText("That isn't the number on this token."),
    ).toBeOnTheScreen();
  });

  test("is blocked after confirmation", async () => {
    mockChange(`/rfid-orders/${RFID_ORDER.id}/block`, {
      ...RFID_ORDER,
      blockedAt: "2027-01-10T12:00:00Z",
    });

    await press("Lost it? Block");
    await pressInDialog("Block token");

    expect(await screen.findByText("Blocked")).toBeOnTheScreen();
  });
});

test("says when a token without a number was ordered", async () => {
  await renderTokens([{ ...RFID_ORDER, tokenUid: null }]);

  expect(await screen.findByText(/^Ordered \d/)).toBeOnTheScreen();
});
