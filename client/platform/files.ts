import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileService } from "@/platform/types";

export const nativeFiles: FileService = {
  async shareFile({ fileName, mimeType, contents }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(contents);
    await shareAsync(file.uri, { mimeType });
  },
};
