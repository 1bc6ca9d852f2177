import type { Permission } from "@/platform/permissions";

/** The device's own APNs (`ios`) or FCM (`android`) token. */
export interface PushToken {
  platform: "ios" | "android";
  token: string;
}

export interface NotificationService {
  permission: Permission;
  /** Creates or renames an Android channel. `id` is the `channel_id` that the server sends. */
  configureChannel(id: string, name: string): Promise<void>;
  getPushToken(): Promise<PushToken>;
  /** Stops deliveries to this device until the next `getPushToken`. */
  unregister(): Promise<void>;
  /** Returns the function that removes the listener. */
  addPushTokenListener(onToken: (token: PushToken) => void): () => void;
  /**
   * Reports the data of each tapped notification, including the one that launched the app.
   * Returns the function that removes the listener.
   */
  addTapListener(onTap: (data: unknown) => void): () => void;
}
