import { usePlatform } from "@/context/RuntimeContext";
import { reportError } from "@/lib/reportError";

/** Returns a function that opens the app's page in the system settings. */
export function useOpenSettings(): () => void {
  const { links } = usePlatform();

  return () => void links.openSettings().catch(reportError);
}
