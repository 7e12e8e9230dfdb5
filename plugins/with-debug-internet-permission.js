const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION =
  '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>';

async function addInternetPermission(manifestPath) {
  const manifest = await readFile(manifestPath, 'utf8');
  if (manifest.includes(INTERNET_PERMISSION)) return;
  await writeFile(manifestPath, manifest.replace('<application', `${INTERNET_PERMISSION}\n    <application`));
}

/** The main manifest removes INTERNET. Debug builds load their bundle from Metro, so they get it back. */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        await addInternetPermission(path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
};
