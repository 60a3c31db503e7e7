const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

// expo-camera's manifest asks Play services, under this name, to download a barcode scanner.
const DOWNLOAD_REQUEST = 'com.google.mlkit.vision.DEPENDENCIES';

const withoutDocumentScanner = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return mod;
  });

const withoutDownloadRequest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, DOWNLOAD_REQUEST);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []),
      { $: { 'android:name': DOWNLOAD_REQUEST, 'tools:node': 'remove' } },
    ];
    return mod;
  });

/**
 * Leaves out what expo-camera's own `barcodeScannerEnabled: false` does not. Gradle reads both
 * switches only because package.json has expo-camera built from source.
 */
module.exports = (config) => withoutDownloadRequest(withoutDocumentScanner(config));
