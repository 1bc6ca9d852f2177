import type { NotificationService } from "@/platform/notifications/types";

import { createPreviewPermission } from "./previewPermission";

export const previewNotifications: NotificationService = {
  permission: createPreviewPermission("notifications"),
  configureChannel: async () => undefined,
  getPushToken: async () => ({ platform: "android", token: "preview" }),
  addPushTokenListener: () => () => undefined,
  addTapListener: () => () => undefined,
};
