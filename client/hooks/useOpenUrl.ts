import { useTranslation } from "react-i18next";

import { usePlatform } from "@/context/RuntimeContext";
import { useToast } from "@/context/ToastContext";

/** Returns a function that hands `url` to another app, and tells the driver if none takes it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const showToast = useToast();

  return (url) => {
    links
      .openUrl(url)
      .catch(() => showToast(t("cannotOpen", { url }), "danger"));
  };
}
