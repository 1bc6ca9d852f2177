import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Location from "expo-location";
import * as Speech from "expo-speech";
import * as TaskManager from "expo-task-manager";

import { reportError } from "@/lib/reportError";

import type { DrivingService, LocationFix } from "./types";

const TASK_NAME = "guidance-position";
const KEEP_AWAKE_TAG = "guidance";

const LOCATION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1_000,
};

let fixListener: ((fix: LocationFix) => void) | undefined;

/** iOS reports an unknown value as -1. */
function getKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function reportLocation({ coords, timestamp }: Location.LocationObject): void {
  fixListener?.({
    lat: coords.latitude,
    lon: coords.longitude,
    timestamp,
    accuracyM: getKnownValue(coords.accuracy),
    heading: getKnownValue(coords.heading),
    speedMps: getKnownValue(coords.speed),
  });
}

TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    if (error) throw new Error(`Task ${TASK_NAME} failed: ${error.message}`);
    // The system restores the task after the app's process has ended, when nothing listens.
    if (fixListener) data.locations.forEach(reportLocation);
    else await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
);

export const nativeDriving: DrivingService = {
  async startTracking(onFix, notice) {
    fixListener = onFix;
    // The watch has the lower latency, but only the task continues in the background.
    const watch = await Location.watchPositionAsync(
      LOCATION_OPTIONS,
      reportLocation,
    );
    try {
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        ...LOCATION_OPTIONS,
        activityType: Location.ActivityType.AutomotiveNavigation,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: notice.title,
          notificationBody: notice.body,
          killServiceOnDestroy: true,
        },
      });
    } catch (error) {
      watch.remove();
      throw error;
    }
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(reportError);

    return async () => {
      watch.remove();
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(reportError);
      await Location.stopLocationUpdatesAsync(TASK_NAME);
      fixListener = undefined;
    };
  },

  // With an audio session of its own, iOS lowers other audio during the prompt.
  speak: (text, language) =>
    Speech.speak(text, { language, useApplicationAudioSession: false }),
  stopSpeaking: () => void Speech.stop().catch(reportError),
};
