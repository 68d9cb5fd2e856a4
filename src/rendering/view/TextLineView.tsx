import type { ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, type TextStyle } from 'react-native';
import type { Box } from '../../domain/geometry';
import type { LanguageTag } from '../../domain/languages';
import { getFaceTextStyle } from '../getFaceTextStyle';
import type { TextLine } from '../scene';
import { getTextFrame } from './textFrame';

interface TextLineViewProps {
  line: TextLine;
  scale: number;
  language?: LanguageTag;
  testID?: string;
}

/** In pixels. Keeps floating-point error from rounding a whole font size up to the next. */
const ROUNDING_TOLERANCE = 0.001;

/**
 * Android rounds a font size up to whole pixels, which can double it in a thumbnail. There the line is laid out at
 * the scale that gives the rounded size, and a transform reduces it to `scale`.
 */
function getLayoutScale(fontSize: number, scale: number): number {
  if (Platform.OS !== 'android') return scale;
  const unscaledPixelSize = fontSize * PixelRatio.get();
  return (Math.ceil(unscaledPixelSize * scale) - ROUNDING_TOLERANCE) / unscaledPixelSize;
}

/** Returns the centre of `frameBox` after the rotation of `line` around the centre of its own box. */
function getFrameCenter(
  frameBox: Box,
  { box, letterSpacing, rotation = 0 }: TextLine,
): { x: number; y: number } {
  // Android puts half of the letter spacing before each character; other engines put all of it after.
  const leadingSpacing = Platform.OS === 'android' ? letterSpacing / 2 : 0;
  const boxCenterX = box.x + box.width / 2;
  const offset = frameBox.x + frameBox.width / 2 - leadingSpacing - boxCenterX;
  const radians = (rotation * Math.PI) / 180;
  return {
    x: boxCenterX + offset * Math.cos(radians),
    y: box.y + box.height / 2 + offset * Math.sin(radians),
  };
}

function getLineStyle(line: TextLine, frameBox: Box, scale: number): TextStyle {
  const layoutScale = getLayoutScale(line.fontSize, scale);
  const center = getFrameCenter(frameBox, line);
  const width = frameBox.width * layoutScale;
  const lineHeight = frameBox.height * layoutScale;
  return {
    left: center.x * scale - width / 2,
    top: center.y * scale - lineHeight / 2,
    width,
    lineHeight,
    fontSize: line.fontSize * layoutScale,
    // On iOS a letterSpacing of 0 disables kerning.
    letterSpacing: line.letterSpacing === 0 ? undefined : line.letterSpacing * layoutScale,
    color: line.color,
    textAlign: line.align,
    writingDirection: line.direction,
    transform: [{ rotate: `${line.rotation ?? 0}deg` }, { scale: scale / layoutScale }],
  };
}

/** Sets no `numberOfLines`: the frame is too wide for the line to wrap, and truncation would lose text. */
export function TextLineView({ line, scale, language, testID }: TextLineViewProps): ReactElement {
  const frame = getTextFrame(line, 1 / (scale * PixelRatio.get()));
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      textBreakStrategy="simple"
      style={[styles.line, getFaceTextStyle(line.faceId, language), getLineStyle(line, frame.box, scale)]}
    >
      {frame.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', includeFontPadding: false },
});
