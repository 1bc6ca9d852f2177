import { useEffect, useRef } from "react";

import { useAuth } from "@/context/AuthContext";
import { usePlatform } from "@/context/RuntimeContext";
import { useAlertSettings } from "@/hooks/useAlertSettings";
import { useDevicePosition } from "@/hooks/useDevicePosition";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import { usePermission } from "@/hooks/usePermission";
import {
  createPositionUploader,
  type UploadPosition,
} from "@/lib/alertPosition";
import { reportError } from "@/lib/reportError";

const CHECK_INTERVAL_MS = 60_000;

function useForegroundUploads(areAlertsEnabled: boolean): void {
  const { position } = useDevicePosition(areAlertsEnabled);
  const isOnline = useIsOnline();
  const now = useNow(CHECK_INTERVAL_MS);
  const uploadPosition = useRef<UploadPosition>(undefined);

  useEffect(() => {
    // The server deletes the position when alerts are turned off.
    if (!areAlertsEnabled) uploadPosition.current = undefined;
    if (!areAlertsEnabled || !isOnline || !position) return;
    uploadPosition.current = uploadPosition.current ?? createPositionUploader();
    void uploadPosition.current(position, now);
  }, [areAlertsEnabled, isOnline, position, now]);
}

/** Tells the server where the driver is while alerts are on, in the background too if permitted. */
export function usePositionUploads(): void {
  const { location } = usePlatform();
  const { isSignedIn } = useAuth();
  const settings = useAlertSettings().data;
  const backgroundState = usePermission("backgroundLocation").state;
  // Undefined while loading, when the system's background updates are left as they are.
  const areAlertsEnabled = isSignedIn && settings?.enabled;

  useForegroundUploads(areAlertsEnabled === true);

  useEffect(() => {
    if (areAlertsEnabled === undefined || backgroundState === undefined) return;
    location
      .setBackgroundUpdatesEnabled(
        areAlertsEnabled && backgroundState === "granted",
      )
      .catch(reportError);
  }, [location, areAlertsEnabled, backgroundState]);
}
