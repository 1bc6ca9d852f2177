export interface TestCard {
  number: string;
  network: "Visa" | "Mastercard";
  description: string;
  behaviour:
    "approve" | "decline_setup" | "decline_payments" | "decline_charges";
}

export const TEST_CARDS = {
  visa: {
    number: "4242424242424242",
    network: "Visa",
    description: "Approves everything",
    behaviour: "approve",
  },
  mastercard: {
    number: "5555555555554444",
    network: "Mastercard",
    description: "Approves everything",
    behaviour: "approve",
  },
  insufficientFunds: {
    number: "4000000000009995",
    network: "Visa",
    description: "Is saved, then declines every payment",
    behaviour: "decline_payments",
  },
  holdsOnly: {
    number: "4000000000000341",
    network: "Visa",
    description: "Approves reservations, declines other payments",
    behaviour: "decline_charges",
  },
  refused: {
    number: "4000000000000002",
    network: "Visa",
    description: "Cannot be saved",
    behaviour: "decline_setup",
  },
} satisfies Record<string, TestCard>;

export function findTestCard(number: string): TestCard | undefined {
  const digits = number.replace(/[\s-]/g, "");
  return Object.values(TEST_CARDS).find((card) => card.number === digits);
}
