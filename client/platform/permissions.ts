import type { PermissionResponse } from "expo";

export type PermissionState = "granted" | "denied" | "undetermined";

export interface Permission {
  getState(): Promise<PermissionState>;
  /** Shows the system prompt if the system still allows one, and returns the resulting state. */
  request(): Promise<PermissionState>;
}

/** Adapts the pair of permission functions that each Expo module exports. */
export function createPermission(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): Permission {
  return {
    getState: async () => (await getResponse()).status,
    request: async () => (await requestResponse()).status,
  };
}
