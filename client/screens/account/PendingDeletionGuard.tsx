import { useEffect } from "react";

import { useAccount } from "@/hooks/useAccount";
import { navigationRef } from "@/navigation/navigationRef";

/**
 * Repeats the question of `PendingDeletionScreen` to a driver who left it unanswered, who would
 * otherwise use an account that is about to be deleted. Render it after the root navigator.
 */
export function PendingDeletionGuard() {
  const deletesAt = useAccount().data?.deletesAt;

  useEffect(() => {
    if (deletesAt) navigationRef.navigate("PendingDeletion", { deletesAt });
  }, [deletesAt]);

  return null;
}
