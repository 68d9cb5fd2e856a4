// Checks that native builds for both platforms include the local billing module.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

const localModuleNames = readdirSync('modules');
assert.notEqual(localModuleNames.length, 0, 'modules/ must hold the billing module');

for (const platform of ['apple', 'android']) {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );
  const linkedModules: { packageName: string }[] = JSON.parse(output).modules;
  for (const moduleName of localModuleNames) {
    const isLinked = linkedModules.some(({ packageName }) => packageName === moduleName);
    assert.ok(isLinked, `modules/${moduleName} must be autolinked for platform ${platform}`);
    console.log(`modules/${moduleName} is autolinked for ${platform}.`);
  }
}
