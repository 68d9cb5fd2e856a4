// Writes the data of the Licences screen from the installed runtime dependencies, fonts included.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { LicenceCatalog } from '../src/domain/licences';

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  homepage?: string;
  dependencies?: Record<string, string>;
}

const OUTPUT_PATH = 'src/screens/Licences/licences.generated.json';
const LICENCE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

// Runtime packages declare these as dependencies, but they run only on the build machine.
const BUILD_TOOL_NAMES = [
  /^@babel\/(?!runtime$)/,
  /^@(types|jest)\//,
  /^(babel|metro|jest)(-(?!runtime$)|$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro|plist|prebuild|require-utils|spawn)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(commander|expo-modules-autolinking|glob|hermes-compiler|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(name: string, parentDirectory: string): string {
  const searchPaths =
    createRequire(path.join(parentDirectory, 'package.json')).resolve.paths(`${name}/`) ?? [];
  const directory = searchPaths.map((searchPath) => path.join(searchPath, name)).find(existsSync);
  if (!directory) throw new Error(`Package ${name}, a dependency of ${parentDirectory}, is not installed`);
  return directory;
}

/** Returns the directory of each direct and transitive runtime dependency, by package name. */
function collectPackageDirectories(): Map<string, string> {
  const directories = new Map<string, string>();
  const queue = [process.cwd()];
  for (const parentDirectory of queue) {
    for (const name of Object.keys(readManifest(parentDirectory).dependencies ?? {})) {
      if (directories.has(name) || BUILD_TOOL_NAMES.some((pattern) => pattern.test(name))) continue;
      const directory = findPackageDirectory(name, parentDirectory);
      directories.set(name, directory);
      queue.push(directory);
    }
  }
  return directories;
}

/** Joins hard-wrapped lines and removes horizontal rules, so that paragraphs wrap to the width of a phone. */
function unwrapLines(text: string): string {
  return text
    .replace(/^\s*[-=*_]{4,}\s*$/gm, '\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/** Returns the attribution in the manifest for a package that is published without a licence file. */
function readLicenceText(directory: string): string {
  const fileTexts = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE_NAME.test(entry.name))
    .map((entry) => unwrapLines(readFileSync(path.join(directory, entry.name), 'utf8')));
  if (fileTexts.length > 0) return fileTexts.join('\n\n');

  const { license, author, homepage } = readManifest(directory);
  const authorName = typeof author === 'string' ? author : author?.name;
  return [authorName, homepage, `https://spdx.org/licenses/${license}.html`].filter(Boolean).join('\n\n');
}

const entries = [...collectPackageDirectories()]
  .map(([name, directory]) => ({
    name,
    licence: readManifest(directory).license ?? '',
    text: readLicenceText(directory),
  }))
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));
const texts = [...new Set(entries.map(({ text }) => text))];
const catalog: LicenceCatalog = {
  packages: entries.map(({ name, licence, text }) => ({ name, licence, textIndex: texts.indexOf(text) })),
  texts,
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalog, null, 1)}\n`);
console.log(`Wrote ${catalog.packages.length} packages and ${texts.length} texts to ${OUTPUT_PATH}.`);
