import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { clearPersonalStorage } from "@/lib/storage";

import {
  createFailedSession,
  createSession,
  SESSION_ID,
} from "../charging/fixtures";
import { fillField, press } from "../support/actions";
import { getRequests, mockApi, mockApiTimeout } from "../support/api";
import { setOnline } from "../support/network";
import { renderApp, waitForRoute } from "../support/renderApp";

const CONFIG = {
  supportPhone: "+442079460000",
  privacyUrl: "https://example.com/privacy",
  termsUrl: null,
  identityProviders: [],
};

async function sendSuggestion(text, isSignedIn = true) {
  await renderApp({ route: "Support", isSignedIn });
  await fillField("Your suggestion", text);
  await press("Send suggestion");
}

beforeEach(() => {
  mockApi("GET", "/app-config", CONFIG);
  mockApi("POST", "/suggestions", {}, 201);
});

test("groups the digits of the support number", async () => {
  await renderApp({ route: "Support" });

  expect(await screen.findByText("+44 20 7946 0000")).toBeOnTheScreen();
});

test("calls a number that the operator has written with spaces", async () => {
  mockApi("GET", "/app-config", { ...CONFIG, supportPhone: "0800 123 456" });
  const { services } = await renderApp({ route: "Support" });

  await press("Call support");

  expect(services.links.openUrl).toHaveBeenCalledWith("tel:0800123456");
});

test("calls the support line", async () => {
  const { services } = await renderApp({ route: "Support" });

  await press("Call support");

  expect(services.links.openUrl).toHaveBeenCalledWith("tel:+442079460000");
});

test("calls the stored number when the cache is gone and the server does not answer", async () => {
  const { unmount } = await renderApp();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem("supportPhone")).not.toBeNull(),
  );
  unmount();
  await clearPersonalStorage();
  mockApiTimeout("GET", "/app-config");
  const { services } = await renderApp({ route: "Support" });

  await press("Call support");

  expect(services.links.openUrl).toHaveBeenCalledWith("tel:+442079460000");
});

test.each([
  ["running", createSession],
  ["failed", createFailedSession],
])("calls the support line from a %s charge", async (_, createState) => {
  mockApi("GET", `/sessions/${SESSION_ID}`, createState());
  const { services } = await renderApp({
    route: "ActiveCharging",
    params: { sessionId: SESSION_ID },
    isSignedIn: true,
  });

  await press(/Need help/);

  expect(services.links.openUrl).toHaveBeenCalledWith("tel:+442079460000");
});

test("sends a suggestion of 1,000 emoji and empties the form", async () => {
  await sendSuggestion("⚡🔌".repeat(500));

  expect(await screen.findByText("0 of 1,000 characters")).toBeOnTheScreen();
  expect(getRequests("POST", "/suggestions")).toHaveLength(1);
});

test("refuses a suggestion of 1,001 characters", async () => {
  await sendSuggestion("a".repeat(1001));

  expect(
    await screen.findByText(/Use at most 1000 characters/),
  ).toBeOnTheScreen();
});

test("keeps a suggestion that could not be sent", async () => {
  mockApiTimeout("POST", "/suggestions");

  await sendSuggestion("More shade");

  await screen.findByText(/taking too long/);
  expect(screen.getByLabelText("Your suggestion")).toHaveDisplayValue(
    "More shade",
  );
});

test("asks a guest to sign in before sending", async () => {
  await sendSuggestion("More shade", false);

  await waitForRoute("SignIn");
});

test("cannot send while offline", async () => {
  await renderApp({ route: "Support", isSignedIn: true });

  setOnline(false);

  expect(
    screen.getByRole("button", { name: "Send suggestion" }),
  ).toBeDisabled();
});

test("About credits the data sources and links only what is configured", async () => {
  await renderApp({ route: "About" });

  expect(
    await screen.findByRole("button", { name: "Privacy policy" }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Terms of use" })).toBeNull();
  expect(screen.getByText("© OpenStreetMap contributors")).toBeOnTheScreen();
});
