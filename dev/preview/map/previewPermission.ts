import type { Permission, PermissionState } from "@/platform/permissions";

import { launchParameters } from "./launchParameters";

/** Creates a permission that is granted unless the preview's address has `?deny=NAME,NAME`. */
export function createPreviewPermission(name: string): Permission {
  const getState = async (): Promise<PermissionState> =>
    launchParameters.get("deny")?.split(",").includes(name)
      ? "denied"
      : "granted";
  return { getState, request: getState };
}
