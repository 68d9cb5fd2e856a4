import { captureRef } from 'react-native-view-shot';
import { generateId } from '../../src/domain/ids';
import type { FileStore } from '../../src/platform/fileStore';
import { getFileName } from '../../src/platform/fileUris';
import { createDeviceImageProcessor, type ImageProcessor } from '../../src/platform/imageProcessor';
import type { Printer } from '../../src/platform/printer';
import { JPEG_QUALITY, type ViewCapturer } from '../../src/platform/viewCapturer';
import { downloadFile, fetchBytes } from './browserFiles';

/** Prints through the dev server. The print dialog is a download. */
export function createBrowserPrinter(fileStore: FileStore): Printer {
  return {
    async printToPdf(html, { outputUri, ...setup }) {
      const pdf = await fetchBytes('/print', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ html, ...setup }),
      });
      fileStore.writeBytes(outputUri, pdf);
    },
    openPrintDialog: (pdfUri) => downloadFile(fileStore, pdfUri, getFileName(pdfUri)),
  };
}

export function createBrowserViewCapturer(fileStore: FileStore): ViewCapturer {
  return {
    async captureView(view, { width, height, format, outputUri }) {
      const base64 = await captureRef(view, {
        width,
        height,
        format,
        quality: JPEG_QUALITY,
        result: 'base64',
      });
      fileStore.writeBase64(outputUri, base64);
    },
  };
}

/** Runs the device adapter on blob URLs. */
export function createBrowserImageProcessor(fileStore: FileStore): ImageProcessor {
  const deviceProcessor = createDeviceImageProcessor();
  return {
    async encodeImage(sourceUri, edit) {
      const image = await deviceProcessor.encodeImage(fileStore.getImageSource(sourceUri).uri, edit);
      const uri = fileStore.getCacheUri(`ImageManipulator/${generateId()}.${edit.format}`);
      fileStore.writeBytes(uri, await fetchBytes(image.uri));
      return { ...image, uri };
    },
  };
}
