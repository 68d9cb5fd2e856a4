import type { Font } from 'fontkit/core';

function canDecodeAscii(): boolean {
  try {
    return Boolean(new TextDecoder('ascii'));
  } catch {
    return false;
  }
}

/** Throws if `bytes` is not a TrueType font. fontkit is large, so it is evaluated on the first call. */
export function parseFont(bytes: Uint8Array): Font {
  // fontkit reads table tags with the global TextDecoder, and that of Expo supports UTF-8 only.
  if (!canDecodeAscii()) globalThis.TextDecoder = require('@exodus/bytes/encoding-lite.js').TextDecoder;
  const fontkit: typeof import('fontkit/core') = require('fontkit/core');
  fontkit.registerFormat(require('fontkit/formats/TTFFont').TTFFont);
  return fontkit.create(bytes) as Font;
}
