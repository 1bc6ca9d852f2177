import { mockApi } from "../support/api";
import { WALLET_RESPONSES } from "./fixtures";

export function mockWallet() {
  Object.entries(WALLET_RESPONSES).forEach(([path, body]) =>
    mockApi("GET", path, body),
  );
}

/** Makes the hosted page end in `status`, after which the driver has `cards`. */
export function mockCardSetup(status: string, cards: { id: string }[] = []) {
  mockApi(
    "POST",
    "/card-setups",
    { id: "setup", url: "https://cards.example.com/setup" },
    201,
  );
  mockApi("GET", "/card-setups/setup", () => {
    mockApi("GET", "/payment-methods", cards);
    return {
      id: "setup",
      status,
      paymentMethodId: status === "succeeded" ? cards.at(-1).id : null,
    };
  });
}
