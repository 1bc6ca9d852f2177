import type { Permission, PermissionState } from "@/platform/permissions";

/** Creates a permission that is granted unless the preview's address has `?deny=NAME`. */
export function createPreviewPermission(name: string): Permission {
  const getState = async (): Promise<PermissionState> =>
    new URLSearchParams(location.search).getAll("deny").includes(name)
      ? "denied"
      : "granted";
  return { getState, request: getState };
}
