const { withPodfile } = require('expo/config-plugins');

const SWITCH = "ENV['EXPO_MLKIT_OCR_DISABLE_MLKIT'] = '1'\n";

/**
 * Makes expo-mlkit-ocr read with Apple's Vision, and link no ML Kit, which reports usage. The
 * library's own plugin sets the same switch, but breaks the Podfile when it runs a second time.
 */
module.exports = (config) =>
  withPodfile(config, (mod) => {
    mod.modResults.contents = SWITCH + mod.modResults.contents.replace(SWITCH, '');
    return mod;
  });
