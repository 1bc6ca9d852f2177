import { focusManager } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore } from "react";

import { usePlatform } from "@/context/RuntimeContext";
import { usePermission } from "@/hooks/usePermission";
import type { Coordinates } from "@/lib/geography";
import { reportError } from "@/lib/reportError";

interface DevicePosition {
  /** Undefined without permission and before the first fix. */
  position: Coordinates | undefined;
  /** The permission is denied, or location is turned off for the whole device. */
  isUnavailable: boolean;
}

/** Follows the device while the app is in the foreground. It never asks for the permission. */
export function useDevicePosition(isEnabled = true): DevicePosition {
  const { location } = usePlatform();
  const { state } = usePermission("location");
  const isForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const [position, setPosition] = useState<Coordinates>();
  const [hasFailed, setHasFailed] = useState(false);
  const isGranted = state === "granted";

  useEffect(() => {
    if (!isEnabled || !isGranted || !isForeground) return;
    const watch = location
      .watchPosition((nextPosition) => {
        setHasFailed(false);
        setPosition(nextPosition);
      })
      .catch((error: unknown) => {
        setHasFailed(true);
        return reportError(error);
      });
    return () => void watch.then((stopWatching) => stopWatching?.());
  }, [location, isEnabled, isGranted, isForeground]);

  return {
    position: isGranted ? position : undefined,
    isUnavailable: state === "denied" || hasFailed,
  };
}
