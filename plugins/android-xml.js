const { withDangerousMod, XML } = require('expo/config-plugins');
const { join } = require('node:path');

/** Writes an XML file that the template lacks, at `file` under `android/app/src`. */
module.exports = (config, file, xml) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, 'app/src', file);
      await XML.writeXMLAsync({ path, xml });
      return mod;
    },
  ]);
