const { readFile, writeFile } = require("node:fs/promises");
const path = require("node:path");

const {
  AndroidConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} = require("expo/config-plugins");

const CATEGORY_PROPERTY = "ReactNativeAutoPlay_androidAutoAppCategory";
const KEEP_RULE =
  "-keep class com.margelo.nitro.swe.iternio.reactnativeautoplay.** { *; }";

/** The library declares these for voice input and telemetry, which the app does not use. */
const UNUSED_PERMISSIONS = [
  "android.permission.RECORD_AUDIO",
  "com.google.android.gms.permission.CAR_FUEL",
  "com.google.android.gms.permission.CAR_MILEAGE",
  "com.google.android.gms.permission.CAR_SPEED",
];

/** @typedef {import("expo/config-plugins").ConfigPlugin} ConfigPlugin */

/** @type {ConfigPlugin} */
const withChargingEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults["com.apple.developer.carplay-charging"] = true;
    return mod;
  });

/** @type {ConfigPlugin} */
const withScenes = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        CPTemplateApplicationSceneSessionRoleApplication: [
          {
            UISceneClassName: "CPTemplateApplicationScene",
            UISceneConfigurationName: "CarPlayHeadUnit",
            UISceneDelegateClassName: "HeadUnitSceneDelegate",
          },
        ],
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneClassName: "UIWindowScene",
            UISceneConfigurationName: "WindowApplication",
            UISceneDelegateClassName: "WindowApplicationSceneDelegate",
          },
        ],
      },
    };
    return mod;
  });

/**
 * The default category, `navigation`, would add the permissions of a navigation app.
 *
 * @type {ConfigPlugin}
 */
const withPointOfInterestCategory = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      CATEGORY_PROPERTY,
      "poi",
    );
    return mod;
  });

/** @type {ConfigPlugin} */
const withKeepRule = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const rulesPath = path.join(
        mod.modRequest.platformProjectRoot,
        "app/proguard-rules.pro",
      );
      const rules = await readFile(rulesPath, "utf8");
      if (!rules.includes(KEEP_RULE))
        await writeFile(rulesPath, `${rules}\n${KEEP_RULE}\n`);
      return mod;
    },
  ]);

/**
 * Configures CarPlay and Android Auto for @iternio/react-native-auto-play, which has no plugin.
 *
 * @type {ConfigPlugin}
 */
module.exports = function withCarScreen(config) {
  return withPlugins(config, [
    withChargingEntitlement,
    withScenes,
    withPointOfInterestCategory,
    withKeepRule,
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
  ]);
};
