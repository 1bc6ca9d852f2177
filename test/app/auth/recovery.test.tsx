import { screen, waitFor } from "@testing-library/react-native";

import { fillField, press } from "../support/actions";
import { getRequests, mockApi, mockApiError } from "../support/api";
import { renderApp, USER, waitForRoute } from "../support/renderApp";

describe("password reset", () => {
  async function resetPassword() {
    mockApi("POST", "/auth/password-reset/code", "", 204);
    await renderApp({ isFirstLaunch: true });
    await fillField("E-mail", USER.email);
    await press("Forgot password?");
    await press("Send code");
    await fillField("Code", "12345678");
    await fillField("New password", "correct horse");
    await press("Save and sign in");
  }

  test("signs in with the mailed code and a new password", async () => {
    mockApi("POST", "/auth/password-reset", { token: "new-token", user: USER });

    await resetPassword();

    await waitForRoute("Map");
    expect(getRequests("POST", "/auth/password-reset")[0].body).toEqual({
      email: USER.email,
      code: "12345678",
      password: "correct horse",
    });
  });

  test("marks a wrong code", async () => {
    mockApiError("POST", "/auth/password-reset", 422, "invalid_code", {
      code: "wrong",
    });

    await resetPassword();

    expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  });
});

describe("an identity provider", () => {
  async function continueWithProvider(returnUrl) {
    mockApi("GET", "/app-config", {
      identityProviders: [{ id: "example", name: "Example" }],
    });
    mockApi("POST", "/auth/providers/start", {
      authorizationUrl: "https://id.example.com/auth",
      codeVerifier: "verifier",
    });
    mockApi("POST", "/auth/providers/complete", {
      token: "new-token",
      user: USER,
    });
    const { services } = await renderApp({ isFirstLaunch: true });
    services.browser.openSignInPage.mockResolvedValue(returnUrl);
    await press("Continue with Example");
    await waitFor(() =>
      expect(services.browser.openSignInPage).toHaveBeenCalled(),
    );
  }

  test("has no button unless it is configured", async () => {
    mockApi("GET", "/app-config", { identityProviders: [] });

    await renderApp({ isFirstLaunch: true });

    expect(screen.queryByRole("button", { name: /Continue with/ })).toBeNull();
  });

  test("signs in with the code from the return address", async () => {
    await continueWithProvider("ohmward://return?code=a%2Bb");

    await waitForRoute("Map");
    expect(
      getRequests("POST", "/auth/providers/complete")[0].body,
    ).toMatchObject({ code: "a+b", codeVerifier: "verifier" });
  });

  test("reports a failure of the provider", async () => {
    await continueWithProvider("ohmward://return?error=invalid_scope");

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  test("changes nothing when the driver closes its page", async () => {
    await continueWithProvider(null);

    await screen.findByRole("button", {
      name: "Continue with Example",
      disabled: false,
    });
    expect(getRequests("POST", "/auth/providers/complete")).toEqual([]);
  });
});
