const {withAndroidManifest} = require('expo/config-plugins');

const BROWSER_INTENT = {
  action: [{$: {'android:name': 'android.intent.action.VIEW'}}],
  category: [{$: {'android:name': 'android.intent.category.BROWSABLE'}}],
  data: [{$: {'android:scheme': 'https'}}],
};

/** Restores the <queries> entry for browsers, which Viro's plugin overwrites. */
module.exports = function withBrowserQuery(config) {
  return withAndroidManifest(config, manifestConfig => {
    manifestConfig.modResults.manifest.queries[0].intent = [BROWSER_INTENT];
    return manifestConfig;
  });
};
