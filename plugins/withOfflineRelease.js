const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod, withEntitlementsPlist } = require('expo/config-plugins');

/** Merged into release builds only, since a debug build needs the network to reach Metro. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** Takes away Android's network permission, and the push entitlement that iOS would get. */
module.exports = function withOfflineRelease(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withDangerousMod(withoutPush, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return mod;
    },
  ]);
};
