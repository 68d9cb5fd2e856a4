export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  const { length } = first;
  if (length !== second.length) return false;
  for (let index = 0; index < length; index += 1) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}
