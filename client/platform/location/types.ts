import type { Coordinates } from "@/lib/geography";
import type { Permission } from "@/platform/permissions";

export interface LocationService {
  permission: Permission;
  backgroundPermission: Permission;
  /**
   * Reports the last known position, if there is one, and then each change while the app is in the
   * foreground. Resolves to the function that stops the updates. Rejects if location is turned off.
   */
  watchPosition(
    onPosition: (position: Coordinates) => void,
  ): Promise<() => void>;
  /** Starts or stops the low-power updates that continue while the app is in the background. */
  setBackgroundUpdatesEnabled(isEnabled: boolean): Promise<void>;
}
