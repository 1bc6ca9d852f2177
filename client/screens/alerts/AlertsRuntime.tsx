import { useNotificationTaps } from "@/screens/alerts/useNotificationTaps";
import { usePositionUploads } from "@/screens/alerts/usePositionUploads";
import { usePushRegistration } from "@/screens/alerts/usePushRegistration";

/** Keeps notifications working on every screen. Render it after the root navigator. */
export function AlertsRuntime() {
  usePushRegistration();
  usePositionUploads();
  useNotificationTaps();

  return null;
}
