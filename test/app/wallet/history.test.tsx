import { screen, waitFor } from "@testing-library/react-native";

import { press } from "../support/actions";
import { mockApi } from "../support/api";
import { setOnline } from "../support/network";
import { getCurrentRoute, renderApp, waitForRoute } from "../support/renderApp";
import { SESSION_SUMMARY } from "./fixtures";
import { mockWallet } from "./mockWallet";

function renderHistory(sessions = [SESSION_SUMMARY]) {
  mockApi("GET", "/sessions", { sessions, nextCursor: null });
  return renderApp({ route: "History", isSignedIn: true });
}

beforeEach(mockWallet);

test("leads a new driver to the map", async () => {
  await renderHistory([]);

  await press("Find a station");

  await waitForRoute("Map");
});

test("opens the receipt of a charge", async () => {
  await renderHistory();

  await press(/Limburg Süd/);

  expect(getCurrentRoute()).toMatchObject({
    name: "Receipt",
    params: { sessionId: SESSION_SUMMARY.id },
  });
});

test.each([
  [{ state: "failed", kwh: 0 }, /Didn't start/],
  [{ state: "failed" }, /Ended early/],
  [{ paymentStatus: "outstanding" }, /Payment due/],
])("marks a session with %j", async (overrides, expected) => {
  await renderHistory([{ ...SESSION_SUMMARY, ...overrides }]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("loads the next page at the end of the list", async () => {
  const olderSession = {
    ...SESSION_SUMMARY,
    id: "older",
    stationName: "Hotel Lahnblick",
  };
  mockApi("GET", "/sessions", ({ query }) =>
    query.cursor
      ? { sessions: [olderSession], nextCursor: null }
      : { sessions: [SESSION_SUMMARY], nextCursor: SESSION_SUMMARY.id },
  );

  await renderApp({ route: "History", isSignedIn: true });

  expect(await screen.findByText("Hotel Lahnblick")).toBeOnTheScreen();
});

test("exports the history as CSV", async () => {
  mockApi("GET", "/receipts.csv", new ArrayBuffer(4));
  const { services } = await renderHistory();

  await press("Export as CSV");

  await waitFor(() =>
    expect(services.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fileName: "ohmward-charges.csv",
        mimeType: "text/csv",
      }),
    ),
  );
});

test("says that it is offline when nothing is cached", async () => {
  setOnline(false);

  await renderHistory();

  expect(
    await screen.findByRole("heading", { name: "You're offline" }),
  ).toBeOnTheScreen();
});
