import { fontFamilies } from "@/constants/theme";
import { reportError } from "@/lib/reportError";
import type { NotificationService } from "@/platform/notifications/types";

import { launchParameters } from "./launchParameters";
import { createPreviewPermission } from "./previewPermission";

const POLL_INTERVAL_MS = 1_000;
const BANNER_DURATION_MS = 15_000;
const BANNER_STYLE = `
  position: fixed; z-index: 100000; top: 8px; left: 8px; right: 8px; padding: 12px 16px;
  border: 0; border-radius: 20px; background: #2B2D3AF2; color: #FFFFFF; cursor: pointer;
  font: 15px/20px ${fontFamilies.regular}; text-align: left; white-space: pre-line;
  box-shadow: 0 8px 24px #00000066`;

interface DeliveredNotification {
  id: number;
  title: string;
  body: string;
  data: unknown;
}

/** A new token on each load keeps earlier notifications from appearing again. */
const token = `preview-${Math.random().toString(36).slice(2)}`;

function showBanner(
  { title, body }: DeliveredNotification,
  onTap: () => void,
): void {
  const banner = document.createElement("button");
  banner.dataset.testid = "notification";
  banner.style.cssText = BANNER_STYLE;
  banner.textContent = `${title}\n${body}`;
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Shows what the server sent to the push stand-in for this page's token, as a tappable banner. */
function pollNotifications(onTap: (data: unknown) => void): () => void {
  const standInUrl =
    launchParameters.get("push") ?? process.env.EXPO_PUBLIC_PUSH_STAND_IN_URL;
  if (!standInUrl) return () => undefined;
  const shownIds = new Set<number>();

  async function showNewNotifications(): Promise<void> {
    if (!navigator.onLine) return;
    const response = await fetch(`${standInUrl}/notifications?token=${token}`);
    const notifications: DeliveredNotification[] = await response.json();
    for (const notification of notifications.filter(
      ({ id }) => !shownIds.has(id),
    )) {
      shownIds.add(notification.id);
      showBanner(notification, () => onTap(notification.data));
    }
  }

  const timer = setInterval(
    () => showNewNotifications().catch(reportError),
    POLL_INTERVAL_MS,
  );
  return () => clearInterval(timer);
}

export const previewNotifications: NotificationService = {
  permission: createPreviewPermission("notifications"),
  configureChannel: async () => undefined,
  getPushToken: async () => ({ platform: "android", token }),
  unregister: async () => undefined,
  addPushTokenListener: () => () => undefined,
  addTapListener: pollNotifications,
};
