import assert from 'node:assert/strict';
import { glob, readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse as parsePlist } from 'plist';
import { ROOT_DIRECTORY } from './expo-command.ts';

type InfoPlist = Record<string, unknown> & { UIBackgroundModes: string[] };

type PrivacyManifest = {
  NSPrivacyAccessedAPITypes?: { NSPrivacyAccessedAPIType: string; NSPrivacyAccessedAPITypeReasons: string[] }[];
};

const EXPECTED_BACKGROUND_MODES = ['audio', 'fetch', 'location', 'processing'];

const EXPECTED_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

async function readPlist<Content>(filePath: string): Promise<Content> {
  return parsePlist(await readFile(filePath, 'utf8')) as Content;
}

function checkInfoPlist(infoPlist: InfoPlist): void {
  assert.deepEqual(infoPlist.UIBackgroundModes.toSorted(), EXPECTED_BACKGROUND_MODES);
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Dark');

  // The development client adds the local network key and removes it from release builds.
  const permissionKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  assert.deepEqual(permissionKeys.toSorted(), EXPECTED_PERMISSION_KEYS);
  for (const key of permissionKeys) {
    assert.match(String(infoPlist[key]), /^Streetglow /, `${key} has a config plugin's default text`);
  }
}

async function readApiReasons(manifestPath: string): Promise<string[]> {
  const { NSPrivacyAccessedAPITypes: apiTypes = [] } = await readPlist<PrivacyManifest>(manifestPath);
  return apiTypes.flatMap((apiType) =>
    apiType.NSPrivacyAccessedAPITypeReasons.map((reason) => `${apiType.NSPrivacyAccessedAPIType} ${reason}`),
  );
}

/** Apple does not read the manifests of statically linked libraries, so the app's manifest repeats their reasons. */
async function checkPrivacyManifest(manifestPath: string): Promise<void> {
  const declaredReasons = await readApiReasons(manifestPath);
  const libraryPatterns = ['{expo,react-native}*/ios/PrivacyInfo.xcprivacy', 'react-native/**/PrivacyInfo.xcprivacy'];
  const modulesDirectory = path.join(ROOT_DIRECTORY, 'node_modules');
  for await (const libraryPath of glob(libraryPatterns, { cwd: modulesDirectory })) {
    for (const reason of await readApiReasons(path.join(modulesDirectory, libraryPath))) {
      assert.ok(declaredReasons.includes(reason), `PRIVACY_MANIFEST lacks ${reason}, which ${libraryPath} declares`);
    }
  }
}

export async function checkIosProject(iosDirectory: string): Promise<void> {
  const targetDirectory = path.join(iosDirectory, 'Streetglow');
  checkInfoPlist(await readPlist(path.join(targetDirectory, 'Info.plist')));
  await checkPrivacyManifest(path.join(targetDirectory, 'PrivacyInfo.xcprivacy'));

  // A data protection entitlement would make the database unreadable behind the lock screen.
  const entitlements = await readPlist<object>(path.join(targetDirectory, 'Streetglow.entitlements'));
  assert.deepEqual(Object.keys(entitlements).toSorted(), ['aps-environment', 'com.apple.developer.applesignin']);
}
