import { fireEvent, render, screen } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { nativeCamera } from "@/platform/camera/nativeCamera";
import {
  defineBackgroundPositionTask,
  nativeLocation,
} from "@/platform/location/nativeLocation";
import { nativeNotifications } from "@/platform/notifications/nativeNotifications";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ status: "denied" }),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock("expo-camera", () => {
  const { View } = jest.requireActual("react-native");
  return {
    Camera: {},
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});
jest.mock("expo-image-picker", () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  launchImageLibraryAsync: jest.fn(),
}));

function createLocation(latitude: number) {
  return { coords: { latitude, longitude: 8 } };
}

beforeEach(() => jest.resetAllMocks());

describe("location", () => {
  beforeEach(() => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
  });

  test("reports the permission's status", async () => {
    expect(await nativeLocation.permission.getState()).toBe("denied");
  });

  test("reports the last known position before the first fix", async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(createLocation(50));
    Location.watchPositionAsync.mockImplementation(async (_, onLocation) =>
      onLocation(createLocation(51)),
    );
    const onPosition = jest.fn();

    await nativeLocation.watchPosition(onPosition);

    expect(onPosition.mock.calls.flat()).toEqual([
      { lat: 50, lon: 8 },
      { lat: 51, lon: 8 },
    ]);
  });

  test("rejects a watch while location services are disabled", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    await expect(nativeLocation.watchPosition(jest.fn())).rejects.toThrow(
      "Location services are disabled",
    );
  });

  test("removes the subscription when the watch stops", async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });

    (await nativeLocation.watchPosition(jest.fn()))();

    expect(remove).toHaveBeenCalled();
  });

  test("passes the latest position of a background batch on", async () => {
    const onPosition = jest.fn();
    defineBackgroundPositionTask(onPosition);
    const [, runTask] = TaskManager.defineTask.mock.lastCall;

    await runTask({
      data: { locations: [createLocation(50), createLocation(51)] },
      error: null,
    });

    expect(onPosition.mock.calls).toEqual([[{ lat: 51, lon: 8 }]]);
  });

  test("starts background updates for the defined task", async () => {
    defineBackgroundPositionTask(jest.fn());

    await nativeLocation.setBackgroundUpdatesEnabled(true);

    expect(Location.startLocationUpdatesAsync.mock.lastCall[0]).toBe(
      TaskManager.defineTask.mock.lastCall[0],
    );
  });

  test("keeps background updates coming from a device at rest", async () => {
    await nativeLocation.setBackgroundUpdatesEnabled(true);

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  });

  test.each([true, false])(
    "stops background updates only if they run (%s)",
    async (isRegistered) => {
      TaskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);

      await nativeLocation.setBackgroundUpdatesEnabled(false);

      expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(
        isRegistered ? 1 : 0,
      );
    },
  );
});

describe("notifications", () => {
  test("returns the device's own token", async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({
      type: Platform.OS,
      data: "a1b2",
    });

    expect(await nativeNotifications.getPushToken()).toEqual({
      platform: Platform.OS,
      token: "a1b2",
    });
  });

  test.each([
    [true, "undetermined"],
    [false, "denied"],
  ])("reads denied with canAskAgain %s as %s", async (canAskAgain, state) => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: "denied",
      granted: false,
      canAskAgain,
    });

    expect(await nativeNotifications.permission.getState()).toBe(state);
  });

  test("creates a channel on Android only", async () => {
    await nativeNotifications.configureChannel("alerts", "Free stations");

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === "android" ? 1 : 0,
    );
  });

  test("reports and clears the tap that launched the app", () => {
    const data = { stationId: "1" };
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data } } },
    });
    const onTap = jest.fn();

    nativeNotifications.addTapListener(onTap);

    expect(onTap).toHaveBeenCalledWith(data);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe("camera", () => {
  test("reports the text of a scanned code", () => {
    const onScan = jest.fn();
    render(<nativeCamera.QrScanner onScan={onScan} />);

    fireEvent(screen.getByTestId("camera"), "barcodeScanned", {
      type: "qr",
      data: "DE*OHM*E01",
    });

    expect(onScan).toHaveBeenCalledWith("DE*OHM*E01");
  });

  test("returns no photo when the picker is cancelled", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      canceled: true,
      assets: null,
    });

    expect(await nativeCamera.pickPhoto()).toBeNull();
  });

  test("uploads a photo from its URI", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: "file:///photo.png", mimeType: "image/png" }],
    });
    const form = { append: jest.fn() };

    (await nativeCamera.pickPhoto()).appendToForm(form, "photo");

    expect(form.append).toHaveBeenCalledWith("photo", {
      uri: "file:///photo.png",
      name: "photo",
      type: "image/png",
    });
  });
});
