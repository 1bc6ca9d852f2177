// The browser preview that the end-to-end tests and the screenshots open.
import path from "node:path";

import { installBasemap, startExpo } from "../../dev/stack/preview";
import { runUntilInterrupted } from "../../dev/stack/processes";
import { prepareSampleDirectory } from "../../dev/stack/seed-files";
import { ports, urls } from "./addresses";

void runUntilInterrupted(async (group) => {
  installBasemap(path.join(prepareSampleDirectory(), "basemap.json"));
  startExpo(
    group,
    ["--localhost", "--port", String(ports.preview), "--max-workers", "2"],
    {
      EXPO_PUBLIC_API_URL: urls.server,
      EXPO_PUBLIC_PUSH_STAND_IN_URL: urls.push,
      // Stops Expo from downloading React Native DevTools.
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  );
});
