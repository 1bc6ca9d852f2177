const { withAndroidManifest } = require("expo/config-plugins");

/**
 * Declares URL schemes in the manifest's `<queries>`. From Android 11, `canOpenURL` sees no others.
 *
 * @type {import("expo/config-plugins").ConfigPlugin<{ schemes: string[] }>}
 */
module.exports = function withIntentQueries(config, { schemes }) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const intent = schemes.map((scheme) => ({
      action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
      data: [{ $: { "android:scheme": scheme } }],
    }));
    manifest.queries = [...(manifest.queries ?? []), { intent }];
    return mod;
  });
};
