import { useCallback, useEffect, useRef, useState, useSyncExternalStore, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { AppError } from '../domain/errors';
import { useForegroundTimeout } from '../hooks/useForegroundTimeout';
import { useImageSource } from '../hooks/useImageSource';
import { useServiceContext } from '../hooks/useServiceContext';
import type { CaptureJob } from '../rendering/capture/captureQueue';
import { CertificateView } from '../rendering/CertificateView';

const CAPTURE_TIMEOUT_MS = 30_000;

/** JPG has no alpha channel, and would turn a transparent pixel black. */
const JPG_BACKGROUND_COLOR = 'white';

function CaptureView({ job }: { job: CaptureJob }): ReactElement {
  const { viewCapturer } = useServiceContext();
  const getImageSource = useImageSource();
  const viewRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [areImagesDisplayed, setAreImagesDisplayed] = useState(false);
  const { scene, width, height, format, outputUri } = job.request;

  const rejectWithTimeout = useCallback(
    () => job.reject(new AppError('captureTimeout', `Capture ${job.id} exceeded ${CAPTURE_TIMEOUT_MS} ms`)),
    [job],
  );
  useForegroundTimeout(rejectWithTimeout, CAPTURE_TIMEOUT_MS);

  useEffect(() => {
    const view = viewRef.current;
    if (!view || !isLaidOut || !areImagesDisplayed) return;
    // The first frame mounts the native views, and the second has drawn them.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() =>
        viewCapturer.captureView(view, { width, height, format, outputUri }).then(job.resolve, job.reject),
      );
    });
    return () => cancelAnimationFrame(frameId);
  }, [isLaidOut, areImagesDisplayed, viewCapturer, job, width, height, format, outputUri]);

  function rejectWithImageError(path: string): void {
    job.reject(new AppError('certificateImageMissing', `The image at path "${path}" failed to load`));
  }

  const pixelRatio = PixelRatio.get();
  const backgroundColor = format === 'jpg' ? JPG_BACKGROUND_COLOR : undefined;
  // The aspect ratios in points and in pixels differ by rounding. The scene covers the view, so no edge is blank.
  const sceneWidth = Math.max(width, Math.ceil((height * scene.width) / scene.height));
  return (
    <View aria-hidden style={styles.host}>
      <View
        ref={viewRef}
        testID="capture-view"
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
        style={[styles.page, { width: width / pixelRatio, height: height / pixelRatio, backgroundColor }]}
      >
        <CertificateView
          scene={scene}
          width={sceneWidth / pixelRatio}
          getImageSource={getImageSource}
          onImagesDisplayed={() => setAreImagesDisplayed(true)}
          onImageError={rejectWithImageError}
        />
      </View>
    </View>
  );
}

/** Draws the current job of the capture queue at its true pixel size. Mount it behind the opaque navigator. */
export function CaptureHost(): ReactElement | null {
  const { captureQueue } = useServiceContext();
  const job = useSyncExternalStore(captureQueue.subscribe, captureQueue.getCurrentJob);
  return job && <CaptureView key={job.id} job={job} />;
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, start: 0, pointerEvents: 'none' },
  page: { direction: 'ltr', overflow: 'hidden' },
});
