import { type PermissionResponse, PermissionStatus } from "expo";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createPermission } from "@/platform/permissions";

import type { NotificationService, PushToken } from "./types";

function convertToken({
  type,
  data,
}: Notifications.DevicePushToken): PushToken {
  return { platform: type === "ios" ? "ios" : "android", token: data };
}

/** Android 13 and later report `denied` before the first prompt, which can still be shown. */
async function getPermissionResponse(): Promise<PermissionResponse> {
  const response = await Notifications.getPermissionsAsync();
  const canPrompt = !response.granted && response.canAskAgain;
  return canPrompt
    ? { ...response, status: PermissionStatus.UNDETERMINED }
    : response;
}

// Without a handler, the system discards notifications that arrive in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const nativeNotifications: NotificationService = {
  permission: createPermission(
    getPermissionResponse,
    Notifications.requestPermissionsAsync,
  ),

  async configureChannel(id, name) {
    if (Platform.OS !== "android") return;
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  getPushToken: async () =>
    convertToken(await Notifications.getDevicePushTokenAsync()),

  unregister: () => Notifications.unregisterForNotificationsAsync(),

  addPushTokenListener(onToken) {
    const subscription = Notifications.addPushTokenListener((token) =>
      onToken(convertToken(token)),
    );
    return () => subscription.remove();
  },

  addTapListener(onTap) {
    const handleResponse = (
      response: Notifications.NotificationResponse,
    ): void => {
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
