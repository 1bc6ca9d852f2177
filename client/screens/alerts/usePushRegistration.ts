import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { deletePushToken, registerPushToken } from "@/api/generated";
import { useAuth } from "@/context/AuthContext";
import { usePlatform } from "@/context/RuntimeContext";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePermission } from "@/hooks/usePermission";
import { reportError } from "@/lib/reportError";
import type { PushToken } from "@/platform/notifications/types";

/** The `channel_id` values that the server sends to FCM. */
const CHANNEL_IDS = ["alerts", "charging"] as const;

export async function uploadPushToken(body: PushToken): Promise<void> {
  await registerPushToken({ body, throwOnError: true });
}

/**
 * Uploads the device's push token at each launch and whenever it changes, and removes it when the
 * permission is withdrawn. The server removes it on sign-out, together with the bearer token.
 */
export function usePushRegistration(): void {
  const { t } = useTranslation("alerts");
  const { notifications } = usePlatform();
  const { isSignedIn } = useAuth();
  const isOnline = useIsOnline();
  const { state } = usePermission("notifications");

  useEffect(() => {
    for (const id of CHANNEL_IDS)
      notifications
        .configureChannel(id, t(`channels.${id}`))
        .catch(reportError);
  }, [notifications, t]);

  useEffect(() => {
    if (!isSignedIn || !isOnline) return;
    if (state === "denied")
      deletePushToken({ throwOnError: true }).catch(reportError);
    if (state !== "granted") return;
    notifications.getPushToken().then(uploadPushToken).catch(reportError);
    return notifications.addPushTokenListener((token) =>
      uploadPushToken(token).catch(reportError),
    );
  }, [notifications, isSignedIn, isOnline, state]);
}
