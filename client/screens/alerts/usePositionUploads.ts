import { useEffect, useRef } from "react";

import { useAuth } from "@/context/AuthContext";
import { usePlatform } from "@/context/RuntimeContext";
import { useAlertSettings } from "@/hooks/useAlertSettings";
import { useDevicePosition } from "@/hooks/useDevicePosition";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import { usePermission } from "@/hooks/usePermission";
import { uploadAlertPosition } from "@/lib/alertPosition";
import { type Coordinates, getDistanceKm } from "@/lib/geography";
import { reportError } from "@/lib/reportError";

const MIN_UPLOAD_DISTANCE_KM = 0.3;
/** Well below the 2 hours after which the server discards a position. */
const MAX_UPLOAD_INTERVAL_MS = 20 * 60_000;
const CHECK_INTERVAL_MS = 60_000;

function useForegroundUploads(areAlertsEnabled: boolean): void {
  const { position } = useDevicePosition(areAlertsEnabled);
  const isOnline = useIsOnline();
  const now = useNow(CHECK_INTERVAL_MS);
  const lastUpload = useRef<{ position: Coordinates; uploadedAt: number }>(
    undefined,
  );

  useEffect(() => {
    // The server deletes the position when alerts are turned off.
    if (!areAlertsEnabled) lastUpload.current = undefined;
    if (!areAlertsEnabled || !isOnline || !position) return;
    const isCurrent =
      lastUpload.current &&
      now - lastUpload.current.uploadedAt < MAX_UPLOAD_INTERVAL_MS &&
      getDistanceKm(lastUpload.current.position, position) <
        MIN_UPLOAD_DISTANCE_KM;
    if (isCurrent) return;

    lastUpload.current = { position, uploadedAt: now };
    uploadAlertPosition(position).catch((error: unknown) => {
      lastUpload.current = undefined;
      reportError(error);
    });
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
