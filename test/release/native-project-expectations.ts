interface FileExpectation {
  /** Relative to the output of `expo prebuild`. */
  file: string;
  patterns: RegExp[];
}

export const NATIVE_PROJECT_EXPECTATIONS: FileExpectation[] = [
  {
    file: "ios/Ohmward/Info.plist",
    patterns: [
      /<string>ohmward<\/string>/,
      /NSLocationWhenInUseUsageDescription/,
      /NSCameraUsageDescription/,
      /UIBackgroundModes<\/key>[^]*<string>location<\/string>/,
      /<string>comgooglemaps<\/string>/,
      /Exo2_700Bold\.ttf/,
      /NSAllowsArbitraryLoads<\/key>\s*<false\/>/,
    ],
  },
  { file: "ios/Ohmward/Ohmward.entitlements", patterns: [/aps-environment/] },
  {
    file: "android/app/src/main/AndroidManifest.xml",
    patterns: [
      /android:scheme="ohmward"/,
      /android:scheme="geo"/,
      /ACCESS_BACKGROUND_LOCATION/,
      /android:allowBackup="false"/,
    ],
  },
];
