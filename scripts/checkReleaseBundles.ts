// Checks the output of `expo export --source-maps`: no bundle may hold dev or test code.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const DEV_SOURCE =
  /^\/(dev|test|e2e|bench|scripts)\/|\/node_modules\/(sql\.js|idb-keyval|react-native-web)\//;

const exportDirectory = process.argv[2] ?? 'dist';

function readExportedFile(relativePath: string): string {
  return readFileSync(path.join(exportDirectory, relativePath), 'utf8');
}

const { fileMetadata } = JSON.parse(readExportedFile('metadata.json'));

for (const platform of ['ios', 'android']) {
  const sources: string[] = JSON.parse(readExportedFile(`${fileMetadata[platform].bundle}.map`)).sources;
  // DEV_SOURCE could never match if the paths had another form.
  assert.ok(sources.includes('/App.tsx'), `The sources of the ${platform} bundle must include /App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE.test(source)),
    [],
  );
  console.log(`The ${platform} bundle has ${sources.length} modules, and none is dev or test code.`);
}
