const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidXml = require('./android-xml');

const RULES = 'no_data_extraction';
const DOMAINS = ['root', 'file', 'database', 'sharedpref']
  .flatMap((domain) => [domain, `device_${domain}`])
  .concat('external');
const EVERYTHING = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

/** From Android 12, `allowBackup: false` no longer stops a transfer to a new phone. */
module.exports = (config) => {
  const withRules = withAndroidXml(config, `main/res/xml/${RULES}.xml`, {
    'data-extraction-rules': { 'cloud-backup': EVERYTHING, 'device-transfer': EVERYTHING },
  });
  return withAndroidManifest(withRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });
};
