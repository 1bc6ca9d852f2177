import { setImmediate } from "node:timers/promises";

import { startCarScreen } from "@/car/startCarScreen";

import { QUOTE, VEHICLE } from "../charging/fixtures";
import { createPoint, mockMapStations, mockStation } from "../map/fixtures";
import { mockApi } from "../support/api";
import { createTestRuntime } from "../support/runtime";
import { createFakeServices } from "../support/services";
import { MASTERCARD, VISA } from "../wallet/fixtures";

export const STATION = "Limburg Süd";
export const STATION_ROW = "Limburg Süd: 5 of 8 free · 300 kW · 1.1 km";
export const QUOTE_PATH = "/connectors/connector-E01/quote";

let disconnect = () => undefined;

beforeEach(() => {
  mockMapStations();
  mockStation({ chargePoints: [createPoint()] });
  mockApi("GET", "/sessions/active", { session: null });
  mockApi("GET", "/payment-methods", [MASTERCARD, VISA]);
  mockApi("GET", "/vehicles", [VEHICLE]);
  mockApi("GET", QUOTE_PATH, { ...QUOTE, connectorId: "connector-E01" });
});

afterEach(() => disconnect());

/** The fakes answer in microtasks, which all run before the next turn of the event loop. */
export function flushPromises() {
  return setImmediate();
}

/** Connects a fake car to the app, with no React component mounted. */
export async function connectCar(
  services = createFakeServices({ token: "token" }),
) {
  let templates = [];
  let sendCommand;
  const openUrl = jest.fn(async () => undefined);
  const runtime = createTestRuntime(services);
  startCarScreen(runtime, {
    addConnectionListener(onConnect) {
      disconnect = onConnect({
        showTemplates: (nextTemplates) => (templates = nextTemplates),
        addCommandListener: (listener) => (sendCommand = listener),
        openUrl,
      });
    },
  });
  await flushPromises();

  const getTemplate = () => templates.at(-1);

  return {
    services,
    runtime,
    disconnect,
    openUrl,
    getTemplate,
    getRows: () =>
      getTemplate().rows.map(({ title, detail }) => `${title}: ${detail}`),
    getActionLabels: () => getTemplate().actions.map(({ label }) => label),
    /** Presses the rows or actions with these `names`, one after the other. */
    async press(...names: string[]) {
      for (const name of names) {
        const { rows, actions = [] } = getTemplate();
        const target = [...actions, ...rows].find(
          ({ label, title }) => (label ?? title) === name,
        );
        sendCommand(name === "Back" ? { type: "back" } : target.command);
        await flushPromises();
      }
    },
  };
}
