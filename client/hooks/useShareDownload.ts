import { useMutation } from "@tanstack/react-query";

import { getErrorMessage } from "@/api/errors";
import { usePlatform } from "@/context/RuntimeContext";
import { useToast } from "@/context/ToastContext";
import type { SharedFile } from "@/platform/types";

const BINARY_REQUEST = {
  responseType: "arraybuffer",
  throwOnError: true,
} as const;

type Download = (options: typeof BINARY_REQUEST) => Promise<{ data: unknown }>;

/** Downloads a file from the API, byte for byte, and opens the share sheet with it. */
export function useShareDownload(
  file: Omit<SharedFile, "contents">,
  download: Download,
) {
  const { files } = usePlatform();
  const showToast = useToast();

  return useMutation({
    async mutationFn() {
      const { data } = await download(BINARY_REQUEST);
      await files.shareFile({
        ...file,
        contents: new Uint8Array(data as ArrayBuffer),
      });
    },
    onError: (error) => showToast(getErrorMessage(error), "danger"),
  });
}
