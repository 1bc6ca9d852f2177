import type { Permission, PermissionState } from "@/platform/permissions";

/** Creates a permission that is granted unless the preview's address has `?deny=NAME,NAME`. */
export function createPreviewPermission(name: string): Permission {
  const getState = async (): Promise<PermissionState> =>
    new URLSearchParams(location.search).get("deny")?.split(",").includes(name)
      ? "denied"
      : "granted";
  return { getState, request: getState };
}
