import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './check-android-project.ts';
import { checkAutolinking } from './check-autolinking.ts';
import { checkBundles } from './check-bundles.ts';
import { checkIosProject } from './check-ios-project.ts';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runExpoCommand } from './expo-command.ts';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'config', 'modules', 'package.json', 'src'];

/** Prebuild writes into its project and edits package.json, so it runs on a copy. */
async function generateNativeProjects(projectDirectory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(MOBILE_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true });
  }
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  await runExpoCommand('expo', ['prebuild', '--no-install'], projectDirectory);
}

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'streetglow-check-native-'));
try {
  console.log('Checking the autolinking of the local modules');
  await checkAutolinking();

  console.log('Checking permissions, background modes and privacy settings in the output of prebuild');
  await generateNativeProjects(temporaryDirectory);
  await checkIosProject(path.join(temporaryDirectory, 'ios'));
  await checkAndroidProject(path.join(temporaryDirectory, 'android'));

  console.log('Exporting the production entry');
  await checkBundles(path.join(temporaryDirectory, 'bundles'));

  console.log('All native checks passed');
} finally {
  await rm(temporaryDirectory, { recursive: true });
}
