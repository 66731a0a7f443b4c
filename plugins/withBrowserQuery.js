const {withAndroidManifest, withInfoPlist} = require('expo/config-plugins');

const UNUSED_USAGE_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const BROWSER_INTENT = {
  action: [{$: {'android:name': 'android.intent.action.VIEW'}}],
  category: [{$: {'android:name': 'android.intent.category.BROWSABLE'}}],
  data: [{$: {'android:scheme': 'https'}}],
};

function removeUnusedUsageKeys(config) {
  UNUSED_USAGE_KEYS.forEach(key => delete config.modResults[key]);
  return config;
}

function restoreBrowserQuery(config) {
  config.modResults.manifest.queries[0].intent = [BROWSER_INTENT];
  return config;
}

/** Viro's plugin always adds microphone and photo strings, and overwrites <queries>. */
module.exports = function withViroCorrections(config) {
  return withAndroidManifest(
    withInfoPlist(config, removeUnusedUsageKeys),
    restoreBrowserQuery,
  );
};
