import AsyncStorage from "@react-native-async-storage/async-storage";

import { createPersistOptions } from "@/api/queryClient";
import { createRuntime, type Runtime } from "@/lib/runtime";
import type { PlatformServices } from "@/platform/types";

import { API_URL } from "./api";

let runtimes: Runtime[] = [];

afterEach(() => {
  runtimes.forEach(({ queryClient }) => queryClient.clear());
  runtimes = [];
});

/** Creates a runtime that leaves no timer or storage write behind. */
export function createTestRuntime(services: PlatformServices): Runtime {
  const runtime = createRuntime({ apiUrl: API_URL, services });
  runtimes.push(runtime);

  // Garbage collection timers would keep Jest from exiting.
  const { queries, mutations } = runtime.queryClient.getDefaultOptions();
  runtime.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
    mutations: { ...mutations, gcTime: Infinity },
  });
  runtime.persistOptions = {
    ...createPersistOptions({
      ...AsyncStorage,
      // Cache writes are throttled, so one from an earlier app or test could arrive late.
      async setItem(key, value) {
        if (runtimes.at(-1) === runtime) await AsyncStorage.setItem(key, value);
      },
    }),
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
  return runtime;
}
