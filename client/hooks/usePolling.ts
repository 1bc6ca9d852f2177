import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

type Refetch = (options: { cancelRefetch: boolean }) => unknown;

/**
 * Calls `refetch` every `intervalMs` while the app is in the foreground. Live queries cannot use
 * `refetchInterval`, because each event that updates their data restarts its timer.
 */
export function usePolling(
  refetch: Refetch,
  intervalMs: number,
  isEnabled = true,
): void {
  const handleTick = useEffectEvent(() => {
    if (focusManager.isFocused()) refetch({ cancelRefetch: false });
  });

  useEffect(() => {
    if (!isEnabled) return;
    const timer = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isEnabled]);
}
