import { screen, waitFor } from "@testing-library/react-native";

import { fillField, press } from "../support/actions";
import { getRequests, mockApi, mockApiError } from "../support/api";
import { getCurrentRoute, renderApp, USER } from "../support/renderApp";

async function submitSignUp(password = "correct horse") {
  await renderApp({ isFirstLaunch: true });
  await press("Create an account");
  await fillField("Name", USER.displayName);
  await fillField("E-mail", USER.email);
  await fillField("Password", password);
  await press("Create account");
}

test("creates the account and opens the map", async () => {
  mockApi("POST", "/auth/signup", { token: "new-token", user: USER });

  await submitSignUp();

  await waitFor(() => expect(getCurrentRoute().name).toBe("Map"));
  expect(getRequests("POST", "/auth/signup")[0].body).toEqual({
    displayName: USER.displayName,
    email: USER.email,
    language: "en",
    password: "correct horse",
  });
});

test("names the minimum length of a password", async () => {
  await submitSignUp("short");

  expect(
    await screen.findByText("Use at least 8 characters."),
  ).toBeOnTheScreen();
});

test("shows a taken address beside its field", async () => {
  mockApiError("POST", "/auth/signup", 409, "email_taken", { email: "taken" });

  await submitSignUp();

  expect(await screen.findByText(/already an account/)).toBeOnTheScreen();
});

test("submits again after the taken address is changed", async () => {
  mockApiError("POST", "/auth/signup", 409, "email_taken", { email: "taken" });
  await submitSignUp();
  await screen.findByText(/already an account/);
  mockApi("POST", "/auth/signup", { token: "new-token", user: USER });

  await fillField("E-mail", "other@example.com");
  await press("Create account");

  await waitFor(() => expect(getCurrentRoute().name).toBe("Map"));
});
