import { useTranslation } from "react-i18next";

import { usePlatform } from "@/context/RuntimeContext";
import { useToast } from "@/context/ToastContext";
import { createGpx, type GpxRoute } from "@/lib/gpx";

/** Returns a function that opens the system's share sheet with `route` as a GPX file. */
export function useShareRoute(): (route: GpxRoute) => Promise<void> {
  const { t } = useTranslation("map");
  const { files } = usePlatform();
  const showToast = useToast();

  return (route) =>
    files
      .shareFile({
        fileName: "ohmward-route.gpx",
        mimeType: "application/gpx+xml",
        contents: createGpx(route),
      })
      .catch(() => showToast(t("shareFailed"), "danger"));
}
