const withAndroidXml = require('./android-xml');

/** `blockedPermissions` edits the main manifest, which would cut debug builds off from Metro. */
module.exports = (config) =>
  withAndroidXml(config, 'release/AndroidManifest.xml', {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': [
        { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
      ],
    },
  });
