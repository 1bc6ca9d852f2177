interface FileExpectation {
  /** Relative to the output of `expo prebuild`. */
  file: string;
  patterns: RegExp[];
}

export const NATIVE_PROJECT_EXPECTATIONS: FileExpectation[] = [
  {
    file: "ios/Ohmward/Supporting/de.lproj/InfoPlist.strings",
    patterns: [/NSCameraUsageDescription"? = "Ohmward scannt/],
  },
  {
    file: "ios/Ohmward/Info.plist",
    patterns: [
      /<string>ohmward<\/string>/,
      /NSLocationWhenInUseUsageDescription/,
      /NSCameraUsageDescription/,
      /UIBackgroundModes<\/key>[^]*<string>location<\/string>/,
      /UIBackgroundModes<\/key>[^]*<string>audio<\/string>/,
      /<string>comgooglemaps<\/string>/,
      /Exo2_700Bold\.ttf/,
      /NSAllowsArbitraryLoads<\/key>\s*<false\/>/,
      /UIApplicationSupportsMultipleScenes<\/key>\s*<true\/>/,
      /<string>HeadUnitSceneDelegate<\/string>/,
      /<string>WindowApplicationSceneDelegate<\/string>/,
    ],
  },
  {
    file: "ios/Ohmward/Ohmward.entitlements",
    patterns: [/aps-environment/, /carplay-charging<\/key>\s*<true\/>/],
  },
  {
    // A car can launch the app without the phone's scene, so JavaScript must start here.
    file: "ios/Ohmward/AppDelegate.swift",
    patterns: [
      /didFinishLaunchingWithOptions[^]*window = UIWindow\([^]*startReactNative\(/,
    ],
  },
  {
    // The native splash screen module never hides in an app with scenes.
    file: "package.json",
    patterns: [/"ios": {\s*"exclude": \[\s*"expo-splash-screen"/],
  },
  {
    file: "android/gradle.properties",
    patterns: [/^ReactNativeAutoPlay_androidAutoAppCategory=poi$/m],
  },
  {
    file: "android/app/proguard-rules.pro",
    patterns: [/^-keep class [\w.]+\.reactnativeautoplay\.\*\* /m],
  },
  {
    file: "android/app/src/main/AndroidManifest.xml",
    patterns: [
      /android:scheme="ohmward"/,
      /android:scheme="geo"/,
      /ACCESS_BACKGROUND_LOCATION/,
      /FOREGROUND_SERVICE_LOCATION/,
      /android:allowBackup="false"/,
      /RECORD_AUDIO" tools:node="remove"/,
      /CAR_SPEED" tools:node="remove"/,
    ],
  },
];
