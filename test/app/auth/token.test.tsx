import { act, screen, waitFor } from "@testing-library/react-native";

import { getAccount } from "@/api/generated";
import { createAuthStore } from "@/lib/authStore";

import {
  getRequests,
  mockApi,
  mockApiDeferred,
  mockApiError,
} from "../support/api";
import { getCurrentRoute, renderApp, TOKEN } from "../support/renderApp";
import { createTestRuntime } from "../support/runtime";
import {
  createFakeSecureStorage,
  createFakeServices,
} from "../support/services";

test("sends the stored token as a bearer header", async () => {
  await renderApp({ isSignedIn: true });

  await getAccount();

  expect(getRequests("GET", "/account").at(-1).headers.Authorization).toBe(
    `Bearer ${TOKEN}`,
  );
});

test("sends no token for a guest", async () => {
  await renderApp();

  await getAccount();

  expect(getRequests("GET", "/account")[0].headers).not.toHaveProperty(
    "Authorization",
  );
});

test("a 401 clears the token and returns to Sign-in", async () => {
  const { services } = await renderApp({ isSignedIn: true });
  mockApiError("GET", "/account", 401, "invalid_token");

  await act(() => getAccount());

  await waitFor(() => expect(getCurrentRoute().name).toBe("SignIn"));
  expect(screen.getByText("You were signed out.")).toBeOnTheScreen();
  expect(await services.secureStorage.getItem("sessionToken")).toBeNull();
});

test("a response that arrives after the sign-out yields no data", async () => {
  const { authStore } = createTestRuntime(createFakeServices({ token: TOKEN }));
  const sendResponse = mockApiDeferred("GET", "/account", { id: "driver" });
  const request = getAccount({ throwOnError: true });
  await waitFor(() => expect(getRequests("GET", "/account")).toHaveLength(1));

  await authStore.signOut("requested");
  sendResponse();

  await expect(request).rejects.toThrow("sign-in has ended");
});

test("a 401 stops the background positions while no screen is mounted", async () => {
  const { services } = createTestRuntime(createFakeServices({ token: TOKEN }));
  mockApiError("GET", "/account", 401, "invalid_token");

  await getAccount();

  expect(services.location.setBackgroundUpdatesEnabled).toHaveBeenCalledWith(
    false,
  );
});

test("a server error keeps the driver signed in", async () => {
  const { services } = await renderApp({ isSignedIn: true });
  mockApi("GET", "/account", "Bad gateway", 502);

  await act(() => getAccount());

  expect(await services.secureStorage.getItem("sessionToken")).toBe(TOKEN);
});

test("reads the token again after a failed read", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  const storage = createFakeSecureStorage({ sessionToken: TOKEN });
  storage.getItem.mockRejectedValueOnce(new Error("the keychain is locked"));
  const authStore = createAuthStore(storage);

  const tokens = [await authStore.loadToken(), await authStore.loadToken()];

  expect(tokens).toEqual([undefined, TOKEN]);
});
