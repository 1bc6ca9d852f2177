import { screen } from "@testing-library/react-native";

import { fillField, press } from "../support/actions";
import { mockApi, mockApiError } from "../support/api";
import { renderApp, USER } from "../support/renderApp";

function renderProfile(overrides = {}) {
  return renderApp({
    route: "Profile",
    isSignedIn: true,
    user: { ...USER, ...overrides },
  });
}

async function changePassword() {
  await renderProfile();
  await press("Change password");
  await fillField("Current password", "correct horse");
  await fillField("New password", "battery staple");
  await press("Save password");
}

test("confirms the address with the mailed code", async () => {
  mockApi("POST", "/account/email-verification", USER);
  await renderProfile({ isEmailVerified: false });

  await press(/Unconfirmed/);
  await fillField("Code", "12345678");
  await press("Confirm");

  expect(await screen.findByText("Confirmed")).toBeOnTheScreen();
});

test("changes the password", async () => {
  mockApi("PUT", "/account/password", "", 204);

  await changePassword();

  expect(await screen.findByText("Password changed")).toBeOnTheScreen();
});

test("marks a wrong current password", async () => {
  mockApiError("PUT", "/account/password", 422, "wrong_password", {
    currentPassword: "wrong",
  });

  await changePassword();

  expect(
    await screen.findByText("That isn't your current password."),
  ).toBeOnTheScreen();
});

test("offers no password change to an account without one", async () => {
  await renderProfile({ hasPassword: false });

  await screen.findByText(USER.email);

  expect(screen.queryByRole("button", { name: "Change password" })).toBeNull();
});
