import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileService } from "@/platform/types";

const DIRECTORY_NAME = "shared";

export const nativeFiles: FileService = {
  // The receiving app may read the file after the sheet has closed, so it is not deleted here.
  async shareFile({ fileName, mimeType, contents }) {
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(contents);
    await shareAsync(file.uri, { mimeType });
  },

  async deleteSharedFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
