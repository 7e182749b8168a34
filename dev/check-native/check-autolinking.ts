import assert from 'node:assert/strict';
import { runExpoCommand } from './expo-command.ts';

async function resolveModule(platform: 'android' | 'apple', packageName: string): Promise<object> {
  const output = await runExpoCommand('expo-modules-autolinking', ['resolve', '--platform', platform, '--json']);
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);
  const linkedModule = modules.find((candidate) => candidate.packageName === packageName);
  assert.ok(linkedModule, `Autolinking for ${platform} did not find the module ${packageName}`);
  return linkedModule;
}

export async function checkAutolinking(): Promise<void> {
  assert.partialDeepStrictEqual(await resolveModule('android', 'step-counter'), {
    projects: [{ modules: [{ classifier: 'app.streetglow.stepcounter.StepCounterModule' }] }],
  });
  assert.partialDeepStrictEqual(await resolveModule('apple', 'backup-exclusion'), {
    appDelegateSubscribers: ['BackupExclusionSubscriber'],
  });
}
