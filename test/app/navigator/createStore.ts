import { setImmediate } from "node:timers/promises";

import { QueryClient } from "@tanstack/react-query";

import { client } from "@/api/generated/client.gen";
import { getBattery } from "@/lib/guidance/estimates";
import { GuidanceStore } from "@/lib/guidance/guidanceStore";
import { i18n } from "@/lib/i18n";
import { storeSession } from "@/lib/sessionCache";

import { createSession, SESSION_ID } from "../charging/fixtures";
import { API_URL, mockApi } from "../support/api";
import { createFakeServices } from "../support/services";
import {
  JOURNEY,
  mockStopStatuses,
  PLAN,
  sendFixes,
  TO_STOP,
} from "./fixtures";

export const LIMIT_PATH = `/sessions/${SESSION_ID}/limit`;

beforeEach(async () => {
  client.setConfig({ baseURL: API_URL });
  await i18n.changeLanguage("en");
  mockStopStatuses();
  mockApi("POST", "/directions", TO_STOP);
  mockApi("POST", "/routes", PLAN);
  mockApi("PUT", LIMIT_PATH, createSession({ revision: 1 }));
});

/** Creates a guidance store on fake services, with no React component mounted. */
function createStore() {
  const { driving } = createFakeServices({});
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const store = new GuidanceStore(driving, queryClient);
  return {
    store,
    driving,
    queryClient,
    drive: (fixes) => sendFixes(driving, fixes),
    getSocPct: () => getBattery(store.getState()).socPct,
    getTargetName: () => store.getState().journey.leg.target.name,
    listSpokenTexts: () => driving.speak.mock.calls.map(([text]) => text),
    setSocPct: (socPct) =>
      store.correctBattery({ ...store.getState().battery, socPct }),
    async reportSession(overrides) {
      storeSession(queryClient, createSession(overrides));
      await setImmediate();
    },
  };
}

export function startJourney(journey = JOURNEY) {
  const context = createStore();
  context.store.setJourney(journey);
  context.store.startTracking();
  return context;
}

/** Creates a store from what earlier ones have stored. */
export async function restartApp() {
  const context = createStore();
  await context.store.restoreJourney();
  context.store.startTracking();
  return context;
}
