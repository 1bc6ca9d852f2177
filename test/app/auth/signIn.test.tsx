import { screen, waitFor } from "@testing-library/react-native";

import { fillField, press } from "../support/actions";
import {
  getRequests,
  mockApi,
  mockApiError,
  mockApiTimeout,
} from "../support/api";
import { setOnline } from "../support/network";
import { getCurrentRoute, renderApp, USER } from "../support/renderApp";

async function submitCredentials(email = USER.email) {
  await fillField("E-mail", email);
  await fillField("Password", "correct horse");
  await press("Sign in");
}

beforeEach(() => {
  mockApi("POST", "/auth/login", { token: "new-token", user: USER });
  mockApi("GET", "/account", USER);
});

test("opens on Sign-in at the first launch", async () => {
  await renderApp({ isFirstLaunch: true });

  expect(getCurrentRoute().name).toBe("SignIn");
});

test("opens on the map after a restart in guest mode", async () => {
  const { unmount } = await renderApp({ isFirstLaunch: true });
  await press("Continue as guest");
  unmount();

  await renderApp({ isFirstLaunch: true });

  expect(getCurrentRoute().name).toBe("Map");
});

test("stores the token in secure storage and opens the map", async () => {
  const { services } = await renderApp({ isFirstLaunch: true });

  await submitCredentials();

  await waitFor(() => expect(getCurrentRoute().name).toBe("Map"));
  expect(services.secureStorage.setItem).toHaveBeenCalledWith(
    "sessionToken",
    "new-token",
  );
});

test("removes the space that a keyboard adds to the address", async () => {
  await renderApp({ isFirstLaunch: true });

  await submitCredentials(`${USER.email} `);

  await waitFor(() => expect(getCurrentRoute().name).toBe("Map"));
  expect(getRequests("POST", "/auth/login")[0].body.email).toBe(USER.email);
});

test("refuses a malformed address without a request", async () => {
  await renderApp({ isFirstLaunch: true });

  await submitCredentials("mara@");

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(getRequests("POST", "/auth/login")).toEqual([]);
});

test("keeps the input after wrong credentials", async () => {
  mockApiError("POST", "/auth/login", 401, "invalid_credentials");
  await renderApp({ isFirstLaunch: true });

  await submitCredentials();

  expect(await screen.findByText(/don't match/)).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(USER.email);
});

test("says so when the server is too slow", async () => {
  mockApiTimeout("POST", "/auth/login");
  await renderApp({ isFirstLaunch: true });

  await submitCredentials();

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
});

test("disables Sign in while offline, and says why", async () => {
  await renderApp({ isFirstLaunch: true });

  setOnline(false);

  expect(screen.getByRole("button", { name: "Sign in" })).toBeDisabled();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test("reveals the password on request", async () => {
  await renderApp({ isFirstLaunch: true });

  await press("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp(
    "secureTextEntry",
    false,
  );
});

test("returns to the screen from which a guest opened Sign-in", async () => {
  await renderApp({ route: "Account" });
  await press("Sign in");

  await submitCredentials();

  expect(await screen.findByText(USER.displayName)).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe("Account");
});
