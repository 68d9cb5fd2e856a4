import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, PixelRatio, type AppStateStatus } from 'react-native';
import { CaptureHost } from '../../src/components/CaptureHost';
import { ServicesContext } from '../../src/hooks/useServiceContext';
import type { CaptureRequest } from '../../src/rendering/capture/captureQueue';
import { layoutCertificate } from '../../src/rendering/layoutCertificate';
import { createServiceContext, type ServiceContext } from '../../src/services/serviceContext';
import { createTestAdapters } from '../support/createTestAdapters';
import { buildDesign, buildValues } from '../support/factories';

const HIDDEN = { includeHiddenElements: true };
const FORM_IMAGE = { path: 'images/form.jpg', width: 842, height: 595 };
const FORM_SCENE = layoutCertificate(
  buildDesign({ background: { kind: 'image', image: FORM_IMAGE, masks: [] } }),
  buildValues(),
);

let context: ServiceContext;
let capturedNames: string[];
let errorCodes: string[];

beforeEach(() => {
  jest.useFakeTimers();
  capturedNames = [];
  errorCodes = [];
  const captureView = async () =>
    void capturedNames.push(screen.getByTestId('certificate-text-name', HIDDEN).props.children);
  context = createServiceContext({ ...createTestAdapters(), viewCapturer: { captureView } });
  render(
    <ServicesContext value={context}>
      <CaptureHost />
    </ServicesContext>,
  );
});

afterEach(() => jest.useRealTimers());

function requestCapture(overrides: Partial<CaptureRequest> = {}): void {
  const request: CaptureRequest = {
    scene: FORM_SCENE,
    format: 'png',
    width: 3508,
    height: 2480,
    outputUri: 'file:///app/cache/capture',
    ...overrides,
  };
  act(() => void context.captureQueue.captureScene(request).catch(({ code }) => errorCodes.push(code)));
}

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function changeAppState(appState: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
}

test('the capture view has the requested pixel size divided by the pixel ratio', () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(4);

  requestCapture();

  expect(screen.getByTestId('capture-view', HIDDEN)).toHaveStyle({ width: 877, height: 620 });
});

test('the capture view of a JPG is opaque', () => {
  requestCapture({ format: 'jpg' });

  expect(screen.getByTestId('capture-view', HIDDEN)).toHaveStyle({ backgroundColor: 'white' });
});

test('queued captures each show their own recipient', async () => {
  for (const name of ['Ada', 'Ben', 'Ben'])
    requestCapture({ scene: layoutCertificate(buildDesign(), buildValues({ name })) });

  for (let jobCount = 0; jobCount < 3; jobCount += 1) await advanceTime(100);

  expect(capturedNames).toEqual(['Ada', 'Ben', 'Ben']);
});

test('a capture waits until its image is displayed', async () => {
  requestCapture();
  await advanceTime(1000);
  expect(capturedNames).toEqual([]);

  act(() => screen.getByTestId('certificate-image', HIDDEN).props.onDisplay());
  await advanceTime(100);

  expect(capturedNames).toEqual(['Amara Okafor']);
});

test('an image that fails to load rejects the capture', async () => {
  requestCapture();

  fireEvent(screen.getByTestId('certificate-image', HIDDEN), 'error', { nativeEvent: { error: 'missing' } });
  await advanceTime(0);

  expect(errorCodes).toEqual(['certificateImageMissing']);
});

test('a capture times out only in the foreground', async () => {
  requestCapture();
  changeAppState('background');
  await advanceTime(600_000);
  expect(errorCodes).toEqual([]);

  changeAppState('active');
  await advanceTime(30_000);

  expect(errorCodes).toEqual(['captureTimeout']);
});
