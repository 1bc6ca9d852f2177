import { registerRootComponent } from "expo";
import { createElement } from "react";

import { parseApiUrl } from "@/api/apiUrl";
import App from "@/App";
import { startCarScreen } from "@/car/startCarScreen";
import { createRuntime } from "@/lib/runtime";
import { nativeAppearance } from "@/platform/appearance";
import { nativeBrowser } from "@/platform/browser";
import { nativeCar, observePhoneScene } from "@/platform/car/nativeCar";
import { startCrashReports } from "@/platform/crashReports";
import { nativeDriving } from "@/platform/driving/nativeDriving";
import { nativeFiles } from "@/platform/files";
import { nativeLinks } from "@/platform/links";
import { nativeMapServices } from "@/platform/map";
import { nativeSecureStorage } from "@/platform/secureStorage";

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

const runtime = createRuntime({
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, {
    requireHttps: !__DEV__,
  }),
  services: {
    ...nativeMapServices,
    appearance: nativeAppearance,
    secureStorage: nativeSecureStorage,
    files: nativeFiles,
    browser: nativeBrowser,
    links: nativeLinks,
    driving: nativeDriving,
  },
});

observePhoneScene();
startCarScreen(runtime, nativeCar);

registerRootComponent(() => createElement(App, { runtime }));
