import type { QueryClient } from "@tanstack/react-query";

import { configureHttpClient } from "@/api/httpClient";
import {
  createPersistOptions,
  createQueryClient,
  observeDeviceState,
  type PersistOptions,
} from "@/api/queryClient";
import { type AuthStore, createAuthStore } from "@/lib/authStore";
import { GuidanceStore } from "@/lib/guidance/guidanceStore";
import { reportError } from "@/lib/reportError";
import { clearPersonalStorage } from "@/lib/storage";
import { configureValidationMessages } from "@/lib/validation";
import type { PlatformServices } from "@/platform/types";

interface RuntimeOptions {
  apiUrl: string;
  services: PlatformServices;
}

/** The parts of the app that exist before, and without, a mounted screen. */
export interface Runtime extends RuntimeOptions {
  authStore: AuthStore;
  guidance: GuidanceStore;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
}

export function createRuntime({ apiUrl, services }: RuntimeOptions): Runtime {
  const authStore = createAuthStore(services.secureStorage);
  const queryClient = createQueryClient();
  const guidance = new GuidanceStore(services.driving, queryClient);

  configureHttpClient(apiUrl, authStore);
  configureValidationMessages();
  observeDeviceState();

  authStore.subscribe(() => {
    if (authStore.getState().status !== "signedOut") return;
    guidance.endGuidance();
    queryClient.clear();
    clearPersonalStorage().catch(reportError);
    services.files.deleteSharedFiles().catch(reportError);
    // A background task can meet the 401 while no screen is mounted.
    services.location.setBackgroundUpdatesEnabled(false).catch(reportError);
    // After a sign-out without a connection, the server still holds the push token.
    services.notifications.unregister().catch(reportError);
  });
  void authStore.loadToken();
  guidance.restoreJourney().catch(reportError);

  return {
    apiUrl,
    services,
    authStore,
    guidance,
    queryClient,
    persistOptions: createPersistOptions(),
  };
}
