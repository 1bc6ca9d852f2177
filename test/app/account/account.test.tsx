import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { getAccountQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { palettes } from "@/constants/theme";

import { press, pressInDialog } from "../support/actions";
import { getRequests, mockApi, mockApiTimeout } from "../support/api";
import { setOnline } from "../support/network";
import {
  getCurrentRoute,
  renderApp,
  USER,
  waitForCacheWrite,
} from "../support/renderApp";

async function signOut() {
  await screen.findByText(USER.displayName);
  await press("Sign out");
  await pressInDialog("Sign out");
  await waitFor(() => expect(getCurrentRoute().name).toBe("SignIn"));
}

beforeEach(() => mockApi("POST", "/auth/logout", "", 204));

test("offers a guest Sign in and no Sign out", async () => {
  await renderApp({ route: "Account" });

  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Sign out" })).toBeNull();
});

test.each(["Vehicles", "Alerts"])("leads to %s", async (name) => {
  await renderApp({ route: "Account", isSignedIn: true });

  await press(new RegExp(name));

  expect(getCurrentRoute().name).toBe(name);
});

test.each([
  ["Light", palettes.light],
  ["Dark", palettes.dark],
])("keeps the %s theme after a restart", async (name, palette) => {
  const { unmount } = await renderApp({ route: "Account" });
  await press(/Appearance/);
  await press(name, "radio");
  unmount();

  await renderApp({ route: "Account" });

  expect(screen.getByRole("heading", { name: "Account" })).toHaveStyle({
    color: palette.text,
  });
});

test("passes the chosen theme to the system", async () => {
  const { services } = await renderApp({ route: "Account" });
  await press(/Appearance/);

  await press("Light", "radio");

  expect(services.appearance.setTheme).toHaveBeenLastCalledWith("light");
});

test("shows the cached profile after an offline restart", async () => {
  const { unmount } = await renderApp({ route: "Account", isSignedIn: true });
  await waitForCacheWrite(USER.email);
  unmount();
  setOnline(false);

  await renderApp({ route: "Account", isSignedIn: true });

  expect(await screen.findByText(USER.displayName)).toBeOnTheScreen();
});

test("sign-out revokes the token on the server", async () => {
  await renderApp({ route: "Account", isSignedIn: true });

  await signOut();

  expect(getRequests("POST", "/auth/logout")).toHaveLength(1);
});

test("sign-out removes cached and stored personal data", async () => {
  await AsyncStorage.setItem("lastPlace", '"Utrecht"');
  const { queryClient } = await renderApp({
    route: "Account",
    isSignedIn: true,
  });

  await signOut();

  expect(queryClient.getQueryData(getAccountQueryKey())).toBeUndefined();
  expect(await AsyncStorage.getItem("lastPlace")).toBeNull();
});

test("sign-out deletes shared files and stops notifications, also offline", async () => {
  mockApiTimeout("POST", "/auth/logout");
  const { services } = await renderApp({ route: "Account", isSignedIn: true });

  await signOut();

  expect(services.files.deleteSharedFiles).toHaveBeenCalled();
  expect(services.notifications.unregister).toHaveBeenCalled();
});

test("sign-out removes the token when the server does not answer", async () => {
  mockApiTimeout("POST", "/auth/logout");
  const { services } = await renderApp({ route: "Account", isSignedIn: true });

  await signOut();

  expect(await services.secureStorage.getItem("sessionToken")).toBeNull();
});
