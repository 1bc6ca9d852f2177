import { screen } from "@testing-library/react-native";

import { press, pressInDialog } from "../support/actions";
import { getRequests, mockApi, mockApiTimeout } from "../support/api";
import { setOnline } from "../support/network";
import {
  getCurrentRoute,
  renderApp,
  waitForCacheWrite,
  waitForRoute,
} from "../support/renderApp";
import { emitSocketEvent, setSocketConnected } from "../support/socket";
import { mockWallet } from "../wallet/mockWallet";
import {
  createAcSession,
  createCompletedSession,
  createFailedSession,
  createPendingSession,
  createSession,
  RECEIPT,
  SESSION_ID,
} from "./fixtures";

const SESSION_PATH = `/sessions/${SESSION_ID}`;

function mockSession(session) {
  mockApi("GET", "/sessions/active", {
    session: session.state === "failed" ? null : session,
  });
  mockApi("GET", SESSION_PATH, session);
}

function renderSession(session = createSession()) {
  mockSession(session);
  return renderApp({
    route: "ActiveCharging",
    params: { sessionId: SESSION_ID },
    isSignedIn: true,
  });
}

function emitSession(session) {
  emitSocketEvent("/sessions", "session", session);
}

beforeEach(mockWallet);

describe("Active charging", () => {
  test("shows the battery level, energy, cost and power", async () => {
    await renderSession();

    expect(await screen.findByText("64%")).toBeOnTheScreen();
    for (const text of ["80% in about 8 min", "35.4 kWh", "€16.71", "96 kW"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("shows the energy in the ring when there is no battery level", async () => {
    await renderSession(createAcSession());

    expect(await screen.findByText("Energy delivered")).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
  });

  test("counts down while the station has not confirmed", async () => {
    await renderSession(createPendingSession());

    expect(
      await screen.findByText("Waiting for the station"),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^[1-4]?\d s$/)).toBeOnTheScreen();
  });

  test("applies a meter value from the socket", async () => {
    await renderSession();

    emitSession(createSession({ revision: 6, kwh: 36.1 }));

    expect(await screen.findByText("36.1 kWh")).toBeOnTheScreen();
  });

  test("ignores an event that is older than the shown values", async () => {
    await renderSession();
    emitSession(createSession({ revision: 7, kwh: 37 }));

    emitSession(createSession({ revision: 6, kwh: 36.1 }));

    expect(await screen.findByText("37 kWh")).toBeOnTheScreen();
  });

  test("keeps the last values while it reconnects", async () => {
    await renderSession();

    setSocketConnected("/sessions", false);

    expect(screen.getByText("Reconnecting")).toBeOnTheScreen();
    expect(screen.getByText("35.4 kWh")).toBeOnTheScreen();
  });

  test("shows the receipt of a session that ended while disconnected", async () => {
    await renderSession();
    setSocketConnected("/sessions", false);
    mockApi("GET", SESSION_PATH, createCompletedSession());

    setSocketConnected("/sessions", true);

    await waitForRoute("Receipt");
  });

  test("stops after confirmation and then shows the receipt", async () => {
    mockApi(
      "POST",
      `${SESSION_PATH}/stop`,
      createSession({ revision: 6, state: "stopping" }),
    );
    await renderSession();

    await press("Stop charging");
    await pressInDialog("Stop charging");
    await screen.findByText("Finishing your charge");
    emitSession(createCompletedSession());

    await waitForRoute("Receipt");
  });

  test("explains a failed stop request", async () => {
    mockApiTimeout("POST", `${SESSION_PATH}/stop`);
    await renderSession();

    await press("Stop charging");
    await pressInDialog("Stop charging");

    expect(
      await screen.findByText("We couldn't stop the charge"),
    ).toBeOnTheScreen();
    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
    expect(screen.getByText(/stop it at the station/)).toBeOnTheScreen();
  });

  test("explains how to stop on site when the station does not stop", async () => {
    await renderSession(
      createSession({ state: "stopping", isStopOverdue: true }),
    );

    expect(
      await screen.findByText(/Press Stop on the station/),
    ).toBeOnTheScreen();
  });

  test("changes the limit while charging", async () => {
    mockApi("PUT", `${SESSION_PATH}/limit`, ({ body }) =>
      createSession({ revision: 6, limit: body }),
    );
    await renderSession();

    await press(/Set a limit/);
    await press("€20", "radio");
    await press("Save");

    expect(await screen.findByText("Stops at €20.00")).toBeOnTheScreen();
  });
});

describe("a failed session", () => {
  test("says that the reservation was released after a timeout", async () => {
    await renderSession(createFailedSession());

    expect(
      await screen.findByText("The station didn't start"),
    ).toBeOnTheScreen();
    expect(
      screen.getByText("The €50.00 reservation was released"),
    ).toBeOnTheScreen();
  });

  test("can be tried again", async () => {
    await renderSession(createFailedSession());

    await press("Try again");

    await waitForRoute("StartCharge");
  });

  test("leads to its receipt when energy was delivered", async () => {
    await renderSession(
      createFailedSession({
        failureReason: "station_error",
        kwh: 47.7,
        receipt: RECEIPT,
      }),
    );

    await press("View receipt");

    expect(
      await screen.findByText(/This charge ended early/),
    ).toBeOnTheScreen();
  });

  test("explains a start after the timeout", async () => {
    await renderSession(
      createFailedSession({ stopRequestedAt: new Date().toISOString() }),
    );

    expect(
      await screen.findByText("The station started too late"),
    ).toBeOnTheScreen();
  });
});

describe("the session bar", () => {
  test.each(["Trip", "Favourites", "Map", "Wallet", "Account"])(
    "opens the running session from %s",
    async (route) => {
      mockSession(createSession());
      await renderApp({ route, isSignedIn: true });

      await press("Open your charge: Charging · 64%");

      expect(getCurrentRoute().name).toBe("ActiveCharging");
    },
  );

  test("appears for a charge that a token started", async () => {
    mockApi("GET", SESSION_PATH, createSession());
    await renderApp({ route: "Account", isSignedIn: true });

    emitSession(createSession());

    expect(
      await screen.findByRole("button", { name: /Open your charge/ }),
    ).toBeOnTheScreen();
  });

  test("gives way to a message when the charge ends", async () => {
    mockSession(createSession());
    await renderApp({ route: "Account", isSignedIn: true });
    await screen.findByRole("button", { name: /Open your charge/ });

    emitSession(createCompletedSession());

    expect(
      await screen.findByText("Charging finished: €22.51"),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: /Open your charge/ }),
    ).toBeNull();
  });

  test("shows the last values after an offline restart", async () => {
    const { unmount } = await renderSession();
    await waitForCacheWrite("activeId", "Limburg Süd");
    unmount();
    setOnline(false);

    await renderApp({ route: "Account", isSignedIn: true });

    expect(await screen.findByText("Reconnecting · 64%")).toBeOnTheScreen();
  });
});

describe("a session link", () => {
  const link = `ohmward://sessions/${SESSION_ID}`;

  test("opens the receipt of a completed session", async () => {
    mockApi("GET", SESSION_PATH, createCompletedSession());

    await renderApp({ link, isSignedIn: true });

    await waitForRoute("Receipt");
  });

  test("asks a guest to sign in", async () => {
    await renderApp({ link });

    expect(
      await screen.findByText("Sign in to see this charge"),
    ).toBeOnTheScreen();
    expect(getRequests("GET", SESSION_PATH)).toEqual([]);
  });
});
