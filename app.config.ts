import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "eu.ohmward.app";
const DARK_BACKGROUND = "#050510";
const LIGHT_BACKGROUND = "#F0F6F3";
const FONT_DIRECTORY = "./node_modules/@expo-google-fonts/exo-2";

const fonts = [
  {
    fontFamily: "Exo2-Regular",
    weight: 400,
    fileName: "400Regular/Exo2_400Regular.ttf",
  },
  {
    fontFamily: "Exo2-SemiBold",
    weight: 600,
    fileName: "600SemiBold/Exo2_600SemiBold.ttf",
  },
  {
    fontFamily: "Exo2-Bold",
    weight: 700,
    fileName: "700Bold/Exo2_700Bold.ttf",
  },
].map(({ fileName, ...font }) => ({
  ...font,
  path: `${FONT_DIRECTORY}/${fileName}`,
}));

const config: ExpoConfig = {
  name: "Ohmward",
  slug: "ohmward",
  scheme: "ohmward",
  version: "0.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      LSApplicationQueriesSchemes: ["comgooglemaps", "waze"],
      // Spoken directions continue while the phone is locked.
      UIBackgroundModes: ["audio"],
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The query cache holds receipts and addresses.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon-foreground.png",
      backgroundImage: "./assets/adaptive-icon-background.png",
      monochromeImage: "./assets/adaptive-icon-foreground.png",
    },
  },
  // Translations of the iOS permission prompts below.
  locales: Object.fromEntries(
    ["de", "es", "fr", "it", "nl"].map((language) => [
      language,
      `./assets/locales/${language}.json`,
    ]),
  ),
  experiments: { reactCompiler: true },
  plugins: [
    [
      "expo-font",
      {
        // iOS finds a font by its PostScript name, and Android gets a family of the same name.
        ios: { fonts: fonts.map(({ path }) => path) },
        android: {
          fonts: fonts.map(({ fontFamily, path, weight }) => ({
            fontFamily,
            fontDefinitions: [{ path, weight }],
          })),
        },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: {
          image: "./assets/splash.png",
          backgroundColor: DARK_BACKGROUND,
        },
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-localization",
      { supportedLocales: ["en", "de", "es", "fr", "it", "nl"] },
    ],
    "expo-web-browser",
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: "#04704F",
        defaultChannel: "alerts",
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Ohmward shows charging stations near you and guides you to them.",
        locationAlwaysAndWhenInUsePermission:
          "Ohmward tells you when a station near you is free, also while the app is closed.",
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission:
          "Ohmward scans the code on a charging point and photographs problems.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Ohmward attaches the photo you choose to your problem report.",
        microphonePermission: false,
      },
    ],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY },
    ],
    [
      "./plugins/with-intent-queries",
      { schemes: ["geo", "google.navigation", "waze"] },
    ],
    "./plugins/with-car-screen",
    // Uploads source maps during a native build.
    ...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
  ],
};

export default config;
