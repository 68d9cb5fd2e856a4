import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import type { Size } from '../domain/geometry';
import type { FileStore } from './fileStore';
import { addPageRule } from './pageRule';
import { createSerialQueue } from './serialQueue';
import { toStorageError } from './storageErrors';

export interface PdfOptions {
  /** In points. */
  page: Size;
  /** In points, on every side. The default is 0. The printer adds the `@page` rule, so the HTML has none. */
  margin?: number;
  outputUri: string;
}

export interface Printer {
  /** Calls run one at a time and have a timeout. */
  printToPdf(html: string, options: PdfOptions): Promise<void>;
  /** Resolves on cancellation too. */
  openPrintDialog(pdfUri: string, page: Size): Promise<void>;
}

const PRINT_TIMEOUT_SECONDS = 120;
const IOS_CANCELLATION_MESSAGE = 'Printing did not complete';

// iOS takes margins from the options only, and Android from the `@page` rule only.
function buildPrintOptions(html: string, { page, margin = 0 }: PdfOptions): FilePrintOptions {
  const size = { width: Math.round(page.width), height: Math.round(page.height) };
  if (Platform.OS === 'android') return { ...size, html: addPageRule(html, margin), textZoom: 100 };
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return { ...size, html: addPageRule(html, 0), margins };
}

/** expo-print never settles if its WebView process is terminated. Resolves to the URI of the PDF. */
function printWithTimeout(options: FilePrintOptions): Promise<string> {
  return new Promise((resolve, reject) => {
    // Counting ticks excludes the time for which the app is suspended.
    let elapsedSeconds = 0;
    const interval = setInterval(() => {
      elapsedSeconds += 1;
      if (elapsedSeconds < PRINT_TIMEOUT_SECONDS) return;
      clearInterval(interval);
      reject(new Error(`printToFileAsync exceeded its timeout of ${PRINT_TIMEOUT_SECONDS} seconds`));
    }, 1000);
    printToFileAsync(options)
      .then(({ uri }) => resolve(uri))
      .catch((error: unknown) => reject(toStorageError(error)))
      .finally(() => clearInterval(interval));
  });
}

export function createDevicePrinter(fileStore: FileStore): Printer {
  // Concurrent calls hang on Android.
  const enqueueTask = createSerialQueue();
  return {
    async printToPdf(html, options) {
      const temporaryUri = await enqueueTask(() => printWithTimeout(buildPrintOptions(html, options)));
      await fileStore.moveFile(temporaryUri, options.outputUri);
    },
    async openPrintDialog(pdfUri, page) {
      try {
        await printAsync({ uri: pdfUri, orientation: page.width > page.height ? 'landscape' : 'portrait' });
      } catch (error) {
        if (!String(error).includes(IOS_CANCELLATION_MESSAGE)) throw error;
      }
    },
  };
}
