import { setTimeout } from "node:timers/promises";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager } from "@tanstack/react-query";
import { act, configure, render, waitFor } from "@testing-library/react-native";

import App from "@/App";
import { PREFERENCES_KEY } from "@/lib/storage";
import { navigationRef } from "@/navigation/navigationRef";
import type { PlatformServices } from "@/platform/types";

import { mockApi } from "./api";
import { createTestRuntime } from "./runtime";
import { createFakeServices } from "./services";

const TAB_TRANSITION_MS = 50;
const TAB_NAMES = ["Trip", "Favourites", "Map", "Wallet", "Account"];

export const TOKEN = "session-token";
export const USER = {
  id: "7b0c1f0e-5d55-4a39-9d53-0d3c1b1f7a10",
  email: "mara@example.com",
  displayName: "Mara Visser",
  isEmailVerified: true,
  hasPassword: true,
  language: "en",
  deletionRequestedAt: null,
  deletesAt: null,
};

interface RenderOptions {
  /** A tab, or a stack screen that opens above the tabs. Defaults to the map. */
  route?: string;
  params?: object;
  isSignedIn?: boolean;
  user?: object;
  isFirstLaunch?: boolean;
  /** The link that launches the app. */
  link?: string;
  services?: Partial<PlatformServices>;
}

// With an empty cache, a wait can include the Babel transform of lazily loaded modules.
configure({ asyncUtilTimeout: 60_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

/** Renders the whole app on fake services. A second call in one test acts as a restart. */
export async function renderApp({
  route,
  params,
  isSignedIn = false,
  user = USER,
  isFirstLaunch = false,
  link,
  services: serviceOverrides,
}: RenderOptions = {}) {
  if (!isFirstLaunch && !(await AsyncStorage.getItem(PREFERENCES_KEY))) {
    await AsyncStorage.setItem(
      PREFERENCES_KEY,
      JSON.stringify({ hasChosenGuestMode: true }),
    );
  }
  if (isSignedIn) mockApi("GET", "/account", user);

  const services = {
    ...createFakeServices({ token: isSignedIn ? TOKEN : undefined, link }),
    ...serviceOverrides,
  };
  const runtime = createTestRuntime(services);

  const { unmount } = render(<App runtime={runtime} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) {
    await act(async () =>
      TAB_NAMES.includes(route)
        ? navigationRef.navigate("Tabs", { screen: route, params })
        : navigationRef.navigate(route, params),
    );
  }
  // The tab view updates its state on a timer after each transition.
  await act(() => setTimeout(TAB_TRANSITION_MS));

  return { services, queryClient: runtime.queryClient, unmount };
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

export function waitForRoute(name: string) {
  return waitFor(() => expect(getCurrentRoute()?.name).toBe(name));
}

/** Waits until the persisted query cache contains each of `texts`. */
export function waitForCacheWrite(...texts: string[]) {
  return waitFor(async () => {
    const cache = await AsyncStorage.getItem("REACT_QUERY_OFFLINE_CACHE");
    texts.forEach((text) => expect(cache).toContain(text));
  });
}
