import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { nativeDriving } from "@/platform/driving/nativeDriving";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock("expo-speech", () => ({}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: {},
  ActivityType: {},
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const NOTICE = { title: "Guiding", body: "Tap to return" };
const LOCATION = {
  timestamp: 5,
  coords: { latitude: 50, longitude: 8, accuracy: 4, heading: -1, speed: -1 },
};
const [taskName, runTask] = TaskManager.defineTask.mock.calls[0];

beforeEach(() => jest.clearAllMocks());

test("the background task reports fixes, with unknown values as null", async () => {
  const onFix = jest.fn();
  await nativeDriving.startTracking(onFix, NOTICE);

  await runTask({ data: { locations: [LOCATION] } });

  expect(onFix).toHaveBeenCalledWith({
    lat: 50,
    lon: 8,
    timestamp: 5,
    accuracyM: 4,
    heading: null,
    speedMps: null,
  });
});

test("runs the task as a foreground service", async () => {
  await nativeDriving.startTracking(jest.fn(), NOTICE);

  const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;
  expect(options.foregroundService.notificationTitle).toBe("Guiding");
});

test("releases the screen when the tracking stops", async () => {
  const stopTracking = await nativeDriving.startTracking(jest.fn(), NOTICE);

  await stopTracking();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(
    activateKeepAwakeAsync.mock.lastCall[0],
  );
});

test("a task without a listener ends itself", async () => {
  await (
    await nativeDriving.startTracking(jest.fn(), NOTICE)
  )();
  Location.stopLocationUpdatesAsync.mockClear();

  await runTask({ data: { locations: [LOCATION] } });

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});
