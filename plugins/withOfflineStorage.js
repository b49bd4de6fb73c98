const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withDangerousMod, withGradleProperties, withPlugins } = require('expo/config-plugins');

/** The default of 6 MB holds about 37 usual homes. This is a ceiling; no space is reserved. */
const DATABASE_SIZE_MB = 1024;

/** Merged into release builds only, because a debug build loads its bundle from Metro. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withReleaseManifest(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const releaseDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release');
      await fs.mkdir(releaseDirectory, { recursive: true });
      await fs.writeFile(path.join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withOfflineStorage(config) {
  return withPlugins(config, [withDatabaseSize, withReleaseManifest]);
};
