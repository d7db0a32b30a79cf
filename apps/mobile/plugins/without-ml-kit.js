const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const SCANNERS = ['expo.camera.barcode-scanner-enabled', 'expo.camera.document-scanner-enabled'];

/**
 * On Android, expo-camera scans with ML Kit, which reports usage to Google. Its own option would
 * take the scanner out of iOS too. The properties apply because package.json has the module built
 * from source. Plugins run last to first, so this one is listed before expo-camera, which resets them.
 */
module.exports = function withoutMlKit(config) {
  return withGradleProperties(config, (gradle) => {
    for (const scanner of SCANNERS) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradle.modResults, scanner, 'false');
    }
    return gradle;
  });
};
