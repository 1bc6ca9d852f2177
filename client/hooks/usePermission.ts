import { useQuery, useQueryClient } from "@tanstack/react-query";

import { usePlatform } from "@/context/RuntimeContext";
import type { PermissionState } from "@/platform/permissions";

type PermissionName =
  "location" | "backgroundLocation" | "notifications" | "camera";

interface PermissionControl {
  /** Undefined until the system has answered. */
  state: PermissionState | undefined;
  request: () => Promise<PermissionState>;
}

/** Tracks a system permission, and reads it again when the driver returns from the settings. */
export function usePermission(name: PermissionName): PermissionControl {
  const queryClient = useQueryClient();
  const { location, notifications, camera } = usePlatform();
  const permission = {
    location: location.permission,
    backgroundLocation: location.backgroundPermission,
    notifications: notifications.permission,
    camera: camera.permission,
  }[name];
  const queryKey = ["permission", name];
  const { data: state } = useQuery({
    queryKey,
    queryFn: () => permission.getState(),
    networkMode: "always",
    meta: { persist: false },
  });

  async function request(): Promise<PermissionState> {
    const nextState = await permission.request();
    // A read that began before the prompt would overwrite its answer.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, nextState);
    return nextState;
  }

  return { state, request };
}
