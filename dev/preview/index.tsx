import "@expo/metro-runtime";

import { Dashboard } from "./car/Dashboard";
import { previewCar } from "./car/previewCar";
import { Exo2_400Regular } from "@expo-google-fonts/exo-2/400Regular";
import { Exo2_600SemiBold } from "@expo-google-fonts/exo-2/600SemiBold";
import { Exo2_700Bold } from "@expo-google-fonts/exo-2/700Bold";
import { registerRootComponent } from "expo";
import { useFonts } from "expo-font";

import { parseApiUrl } from "@/api/apiUrl";
import App from "@/App";
import { startCarScreen } from "@/car/startCarScreen";
import { fontFamilies } from "@/constants/theme";
import { createRuntime, type Runtime } from "@/lib/runtime";

import { createPreviewDriving } from "./driving";
import { installFontScale } from "./fontScale";
import { previewMapServices } from "./map";
import { launchWithLink, previewLinks } from "./links";
import { previewBrowser, previewFiles, previewSecureStorage } from "./services";

const query = new URLSearchParams(window.location.search);

launchWithLink(query.get("link"));
installFontScale();

const runtime: Runtime = createRuntime({
  apiUrl: parseApiUrl(query.get("api") ?? process.env.EXPO_PUBLIC_API_URL, {
    requireHttps: false,
  }),
  services: {
    ...previewMapServices,
    // A page has no system dialogs or keyboard to theme.
    appearance: { setTheme: () => undefined },
    secureStorage: previewSecureStorage,
    files: previewFiles,
    browser: previewBrowser,
    links: previewLinks,
    driving: createPreviewDriving(() => runtime.guidance),
  },
});

const isCarScreen = query.get("screen") === "car";
if (isCarScreen) startCarScreen(runtime, previewCar);

function Preview() {
  // A phone build embeds these fonts.
  const [areFontsLoaded] = useFonts({
    [fontFamilies.regular]: Exo2_400Regular,
    [fontFamilies.semiBold]: Exo2_600SemiBold,
    [fontFamilies.bold]: Exo2_700Bold,
  });

  if (areFontsLoaded && isCarScreen) return <Dashboard />;
  return areFontsLoaded ? <App runtime={runtime} /> : null;
}

registerRootComponent(Preview);
