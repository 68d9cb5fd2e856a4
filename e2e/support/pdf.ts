// These readers run the command-line tools of Poppler.
import { execFileSync } from 'node:child_process';
import type { Size } from '../../src/domain/geometry';

/** Returns the selectable text. A form feed ends each page. */
export function readPdfText(pdf: Uint8Array): string {
  return execFileSync('pdftotext', ['-', '-'], { input: pdf, encoding: 'utf8', maxBuffer: Infinity });
}

function readInfoNumbers(pdf: Uint8Array, pattern: RegExp): number[] {
  const info = execFileSync('pdfinfo', ['-'], { input: pdf, encoding: 'utf8' });
  const match = pattern.exec(info);
  if (!match) throw new Error(`The output of pdfinfo must match ${pattern}, received ${info}`);
  return match.slice(1).map(Number);
}

export function readPdfPageCount(pdf: Uint8Array): number {
  return readInfoNumbers(pdf, /^Pages: +(\d+)/m)[0];
}

/** Returns the size of the first page in whole points. */
export function readPdfPageSize(pdf: Uint8Array): Size {
  const [width, height] = readInfoNumbers(pdf, /^Page size: +([\d.]+) x ([\d.]+)/m).map(Math.round);
  return { width, height };
}

/** pdftotext guesses spaces from the gaps of a script font, so they are removed. */
export function readPageTexts(pdf: Uint8Array): string[] {
  return readPdfText(pdf).replaceAll(' ', '').split('\f').slice(0, -1);
}
