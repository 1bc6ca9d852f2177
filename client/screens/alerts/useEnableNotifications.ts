import { getErrorMessage } from "@/api/errors";
import { usePlatform } from "@/context/RuntimeContext";
import { useToast } from "@/context/ToastContext";
import { usePermission } from "@/hooks/usePermission";
import { uploadPushToken } from "@/screens/alerts/usePushRegistration";

/**
 * Returns a function that asks for the permission and registers the device. It resolves to whether
 * notifications can now arrive, so that no alert is turned on that could never be delivered.
 */
export function useEnableNotifications(): () => Promise<boolean> {
  const { notifications } = usePlatform();
  const permission = usePermission("notifications");
  const showToast = useToast();

  async function registerDevice(): Promise<boolean> {
    if ((await permission.request()) !== "granted") return false;
    await uploadPushToken(await notifications.getPushToken());
    return true;
  }

  return () =>
    registerDevice().catch((error: unknown) => {
      showToast(getErrorMessage(error), "danger");
      return false;
    });
}
