const MAX_NOTIFICATION_COUNT = 10_000;

export interface DeliveredNotification {
  /** Increases with each delivery. */
  id: number;
  platform: "ios" | "android";
  token: string;
  title: string;
  body: string;
  /** What expo-notifications gives the app as `content.data`. */
  data: Record<string, unknown>;
}

/** The most recent deliveries, oldest first. */
export class NotificationLog {
  private readonly notifications: DeliveredNotification[] = [];
  private lastId = 0;

  add(notification: Omit<DeliveredNotification, "id">): number {
    this.lastId += 1;
    this.notifications.push({ id: this.lastId, ...notification });
    if (this.notifications.length > MAX_NOTIFICATION_COUNT) {
      this.notifications.shift();
    }
    return this.lastId;
  }

  list(token?: string): DeliveredNotification[] {
    return this.notifications.filter(
      (notification) => token === undefined || notification.token === token,
    );
  }
}
