import type { FileStore } from '../../src/platform/fileStore';
import {
  createCaptureQueue,
  type CaptureQueue,
  type CaptureRequest,
} from '../../src/rendering/capture/captureQueue';
import { buildImageBytes } from '../support/imageBytes';

export interface FakeCaptureQueue extends CaptureQueue {
  requests: CaptureRequest[];
}

/** Completes each request without a capture view, with a blank image of the requested format and size. */
export function createFakeCaptureQueue(fileStore: FileStore): FakeCaptureQueue {
  const requests: CaptureRequest[] = [];
  return {
    ...createCaptureQueue(),
    requests,
    async captureScene(request) {
      requests.push(request);
      fileStore.writeBytes(request.outputUri, buildImageBytes(request.format, request, requests.length));
    },
  };
}
