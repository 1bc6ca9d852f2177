import { act, screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "@/navigation/navigationRef";

import { fillField, press, pressInDialog } from "../support/actions";
import { getRequests, mockApi, mockApiTimeout } from "../support/api";
import {
  getCurrentRoute,
  renderApp,
  USER,
  waitForRoute,
} from "../support/renderApp";

const DELETION = {
  deletionRequestedAt: "2027-01-10T12:00:00Z",
  deletesAt: "2027-01-24T12:00:00Z",
};

async function requestDeletion() {
  await renderApp({ route: "Account", isSignedIn: true });
  await press("Delete my account");
  await pressInDialog("Delete my account");
}

async function signInDuringGracePeriod() {
  mockApi("POST", "/auth/login", {
    token: "new-token",
    user: { ...USER, ...DELETION },
  });
  await renderApp({ isFirstLaunch: true });
  await fillField("E-mail", USER.email);
  await fillField("Password", "correct horse");
  await press("Sign in");
}

test("exports the driver's data as JSON", async () => {
  mockApi("GET", "/account/export", new ArrayBuffer(2));
  const { services } = await renderApp({ route: "Account", isSignedIn: true });

  await press("Export my data");

  await waitFor(() =>
    expect(services.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: "ohmward-data.json" }),
    ),
  );
});

test("a deletion request signs out and names the date", async () => {
  mockApi("POST", "/account/deletion", DELETION);

  await requestDeletion();

  await waitForRoute("SignIn");
  expect(screen.getByText(/will be deleted on 24 Jan/)).toBeOnTheScreen();
});

test("a failed deletion request does not look successful", async () => {
  mockApiTimeout("POST", "/account/deletion");

  await requestDeletion();

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe("Account");
});

test("a driver who signs in during the grace period can keep the account", async () => {
  mockApi("DELETE", "/account/deletion", "", 204);
  await signInDuringGracePeriod();

  await press("Keep my account");

  await waitForRoute("Map");
  expect(getRequests("DELETE", "/account/deletion")).toHaveLength(1);
});

test("a driver who continues with the deletion is signed out", async () => {
  await signInDuringGracePeriod();

  await press("Continue with deletion");

  await waitForRoute("SignIn");
  expect(getRequests("DELETE", "/account/deletion")).toEqual([]);
});

test("a restart repeats the unanswered question about a pending deletion", async () => {
  await renderApp({ isSignedIn: true, user: { ...USER, ...DELETION } });

  expect(await screen.findByText("Keep your account?")).toBeOnTheScreen();
});

test("Back does not dismiss the question about a pending deletion", async () => {
  await renderApp({ isSignedIn: true, user: { ...USER, ...DELETION } });
  await waitForRoute("PendingDeletion");

  act(() => navigationRef.goBack());

  expect(getCurrentRoute().name).toBe("PendingDeletion");
});

test("the question closes if the account was kept on another device", async () => {
  const { queryClient } = await renderApp({
    isSignedIn: true,
    user: { ...USER, ...DELETION },
  });
  await waitForRoute("PendingDeletion");
  mockApi("GET", "/account", USER);

  await act(() => queryClient.invalidateQueries());

  await waitForRoute("Map");
});

test("names the day on which a pending deletion happens", async () => {
  await signInDuringGracePeriod();

  expect(
    await screen.findByText(/will be deleted on 24 Jan/),
  ).toBeOnTheScreen();
});
