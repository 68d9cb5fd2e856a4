import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { RadialGradient } from 'react-native-svg';
import { CertificateView, type CertificateViewProps } from '../../src/rendering/CertificateView';
import { getFaceTextStyle } from '../../src/rendering/getFaceTextStyle';
import type { SceneLayer } from '../../src/rendering/scene';
import { buildImageLayer, buildNameLayer, buildScene, buildShapeLayer } from '../support/sceneFactories';

const LOGO = buildImageLayer('images/logo.png');
const SEAL = buildImageLayer('images/seal.png');

function buildView(contentLayers: SceneLayer[], props: Partial<CertificateViewProps> = {}): ReactElement {
  return (
    <CertificateView
      scene={buildScene({ contentLayers })}
      width={400}
      getImageSource={(path) => ({ uri: `file:///${path}` })}
      {...props}
    />
  );
}

function displayImage(index: number): void {
  fireEvent(screen.getAllByTestId('certificate-image')[index], 'display');
}

test('the page keeps the aspect ratio of the scene', () => {
  render(buildView([]));

  expect(screen.getByTestId('certificate-view')).toHaveStyle({ width: 400, height: 300 });
});

test('the page is never mirrored', () => {
  render(buildView([]));

  expect(screen.getByTestId('certificate-view')).toHaveStyle({ direction: 'ltr' });
});

test('text ignores the system font scale', () => {
  render(buildView([buildNameLayer()]));

  expect(screen.getByText('Amara Okafor')).toHaveProp('allowFontScaling', false);
});

test('thumbnail text has its exact size after the platform rounds the font size', () => {
  render(buildView([buildNameLayer({ fontSize: 9 })], { width: 100 }));

  const { fontSize, transform } = StyleSheet.flatten(screen.getByText('Amara Okafor').props.style);
  const pixelSize = fontSize * PixelRatio.get();
  const roundedPixelSize = Platform.OS === 'android' ? Math.ceil(pixelSize) : pixelSize;
  expect((roundedPixelSize / PixelRatio.get()) * transform[1].scale).toBeCloseTo(1.125);
});

test('a bundled bold face sets no fontWeight', () => {
  expect(getFaceTextStyle('loraBold')).toEqual({ fontFamily: 'Lora_700Bold' });
});

test('a system face names a family that the platform has', () => {
  expect(getFaceTextStyle('systemSerif', 'ja').fontFamily).toBe(
    Platform.select({ ios: 'Hiragino Mincho ProN', android: 'serif' }),
  );
});

test('two views of one scene have different gradient ids', () => {
  const layer = buildShapeLayer({ fill: { kind: 'radial', stops: [{ offset: 0, color: '#ffcc00' }] } });
  render(
    <>
      {buildView([layer])}
      {buildView([layer])}
    </>,
  );

  const [first, second] = screen.UNSAFE_getAllByType(RadialGradient);
  expect(first.props.id).not.toBe(second.props.id);
});

test('onImageError receives the path of the image', () => {
  const onImageError = jest.fn();
  render(buildView([LOGO], { onImageError }));

  fireEvent(screen.getByTestId('certificate-image'), 'error', { nativeEvent: { error: 'No such file' } });

  expect(onImageError).toHaveBeenCalledWith('images/logo.png');
});

describe('onImagesDisplayed', () => {
  const onImagesDisplayed = jest.fn();
  beforeEach(() => onImagesDisplayed.mockClear());

  test('is called at once for a scene without images', () => {
    render(buildView([], { onImagesDisplayed }));

    expect(onImagesDisplayed).toHaveBeenCalledTimes(1);
  });

  test('waits for the last image', () => {
    render(buildView([LOGO, SEAL], { onImagesDisplayed }));

    displayImage(0);
    expect(onImagesDisplayed).toHaveBeenCalledTimes(0);
    displayImage(1);
    expect(onImagesDisplayed).toHaveBeenCalledTimes(1);
  });

  test('is called again for a new scene whose images are already on screen', () => {
    render(buildView([LOGO], { onImagesDisplayed }));
    displayImage(0);

    screen.rerender(buildView([buildNameLayer(), LOGO], { onImagesDisplayed }));

    expect(onImagesDisplayed).toHaveBeenCalledTimes(2);
  });

  test('waits for an image that was removed and added again', () => {
    render(buildView([LOGO]));
    displayImage(0);
    screen.rerender(buildView([]));

    screen.rerender(buildView([LOGO], { onImagesDisplayed }));

    expect(onImagesDisplayed).toHaveBeenCalledTimes(0);
  });
});
