import { screen, waitFor } from "@testing-library/react-native";

import { press } from "../support/actions";
import { getRequests, mockApi } from "../support/api";
import { renderApp, USER } from "../support/renderApp";
import { mockWallet } from "../wallet/mockWallet";

beforeEach(async () => {
  mockWallet();
  mockApi("PATCH", "/account", ({ body }) => ({ ...USER, ...body }));
  await renderApp({ route: "Account", isSignedIn: true });
  await press(/Language/);
  await press("Deutsch", "radio");
});

test("shows the chosen language at once", async () => {
  expect(
    await screen.findByRole("heading", { name: "Konto" }),
  ).toBeOnTheScreen();
});

test("formats money in the chosen language", async () => {
  await press("Wallet", "tab");

  expect(await screen.findByText("86,40 €")).toBeOnTheScreen();
});

test("tells the server, for mail and notifications", async () => {
  await waitFor(() =>
    expect(getRequests("PATCH", "/account")).toMatchObject([
      { body: { language: "de" } },
    ]),
  );
});
