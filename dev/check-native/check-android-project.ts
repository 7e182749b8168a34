import { XMLParser } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { glob, readFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from './expo-command.ts';

type PermissionElement = { 'android:name': string; 'tools:node'?: string };
type AndroidManifest = { 'uses-permission'?: PermissionElement[]; application: Record<string, unknown> };

// Gradle merges these into the app's manifest.
const MODULE_MANIFEST_PATTERN = 'node_modules/{expo,react-native}*/android/src/main/AndroidManifest.xml';

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACTIVITY_RECOGNITION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const manifestParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tagName) => tagName === 'uses-permission',
});

async function readManifest(manifestPath: string): Promise<AndroidManifest> {
  return manifestParser.parse(await readFile(manifestPath, 'utf8')).manifest;
}

function getPermissionNames(elements: PermissionElement[]): Set<string> {
  return new Set(elements.map((element) => element['android:name'].replace('android.permission.', '')));
}

function mergePermissions(manifests: AndroidManifest[]): string[] {
  const elements = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const blockedElements = elements.filter((element) => element['tools:node'] === 'remove');
  return [...getPermissionNames(elements).difference(getPermissionNames(blockedElements))].toSorted();
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const appManifest = await readManifest(path.join(androidDirectory, 'app/src/main/AndroidManifest.xml'));
  const moduleManifests = await Array.fromAsync(
    glob(MODULE_MANIFEST_PATTERN, { cwd: ROOT_DIRECTORY }),
    (manifestPath) => readManifest(path.join(ROOT_DIRECTORY, manifestPath)),
  );
  assert.deepEqual(mergePermissions([appManifest, ...moduleManifests]), EXPECTED_PERMISSIONS);
  assert.partialDeepStrictEqual(appManifest.application, {
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
}
