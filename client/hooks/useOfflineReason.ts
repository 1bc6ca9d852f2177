import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/hooks/useIsOnline";

/** Returns the `disabledReason` of a button that needs the network, or undefined while online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  return useIsOnline() ? undefined : t("offline.actionDisabled");
}
