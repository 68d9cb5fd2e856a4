/** Returns the URI of `relativePath` in `directoryUri`. `relativePath` is not percent-encoded. */
export function joinUri(directoryUri: string, relativePath: string): string {
  const segments = relativePath.split('/').filter((segment) => segment !== '');
  if (segments.includes('..')) {
    throw new RangeError(`relativePath must stay inside its directory, received ${relativePath}`);
  }
  return [directoryUri.replace(/\/$/, ''), ...segments.map(encodeURIComponent)].join('/');
}

/** Returns the decoded last segment of `uri`. */
export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

/** Returns `fileName`, or the first of "name (2).ext", "name (3).ext" and so on that is not in `takenNames`. */
export function findFreeFileName(fileName: string, takenNames: ReadonlySet<string>): string {
  let candidate = fileName;
  for (let copyNumber = 2; takenNames.has(candidate); copyNumber += 1) {
    candidate = fileName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
  }
  return candidate;
}
