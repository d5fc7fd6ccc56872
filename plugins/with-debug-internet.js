const { join } = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { Manifest, Permissions } = AndroidConfig;

// The app uses no network, so app.json blocks the permission. A debug build still loads its code from Metro.
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      for (const buildType of ['debug', 'debugOptimized']) {
        const path = join(
          project.modRequest.platformProjectRoot,
          'app/src',
          buildType,
          'AndroidManifest.xml',
        );
        const manifest = await Manifest.readAndroidManifestAsync(path);
        Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await Manifest.writeAndroidManifestAsync(path, manifest);
      }
      return project;
    },
  ]);
