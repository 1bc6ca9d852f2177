import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import type { Coordinates } from "@/lib/geography";
import { createPermission } from "@/platform/permissions";

import type { LocationService } from "./types";

const BACKGROUND_TASK_NAME = "alert-position";

const FOREGROUND_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 20,
  timeInterval: 3_000,
  // Android's dialog pauses the app, and each resume starts a watch that would show it again.
  mayShowUserSettingsDialog: false,
};

const BACKGROUND_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Balanced,
  // A device at rest must report too, because the server discards a position after 2 hours.
  distanceInterval: 0,
  // iOS does not resume paused updates until the app is opened.
  pausesUpdatesAutomatically: false,
  timeInterval: 120_000,
  deferredUpdatesInterval: 120_000,
};

function getCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

/**
 * Registers the receiver of background positions. Call it at module scope,
 * because the system runs the task without mounting any component.
 */
export function defineBackgroundPositionTask(
  onPosition: (position: Coordinates) => Promise<void>,
): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    BACKGROUND_TASK_NAME,
    async ({ data, error }) => {
      if (error)
        throw new Error(
          `Task ${BACKGROUND_TASK_NAME} failed: ${error.message}`,
        );
      const latestLocation = data.locations.at(-1);
      if (latestLocation) await onPosition(getCoordinates(latestLocation));
    },
  );
}

export const nativeLocation: LocationService = {
  permission: createPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  backgroundPermission: createPermission(
    Location.getBackgroundPermissionsAsync,
    Location.requestBackgroundPermissionsAsync,
  ),

  async watchPosition(onPosition) {
    if (!(await Location.hasServicesEnabledAsync()))
      throw new Error("Location services are disabled on the device");
    const lastLocation = await Location.getLastKnownPositionAsync();
    if (lastLocation) onPosition(getCoordinates(lastLocation));
    const subscription = await Location.watchPositionAsync(
      FOREGROUND_OPTIONS,
      (location) => onPosition(getCoordinates(location)),
    );
    return () => subscription.remove();
  },

  async setBackgroundUpdatesEnabled(isEnabled) {
    if (isEnabled) {
      await Location.startLocationUpdatesAsync(
        BACKGROUND_TASK_NAME,
        BACKGROUND_OPTIONS,
      );
    } else if (await TaskManager.isTaskRegisteredAsync(BACKGROUND_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(BACKGROUND_TASK_NAME);
    }
  },
};
