import type { Component } from 'react';
import { StyleSheet, type LayoutChangeEvent, type ViewProps } from 'react-native';

const DEFAULT_SIZE = { width: 390, height: 300 };

const PresetView: typeof Component<ViewProps> = require('@react-native/jest-preset/jest/mocks/View').default;

/** Jest has no layout engine. This view reports one layout on mount: its numeric style size, or a default. */
export class LaidOutView extends PresetView {
  componentDidMount(): void {
    const { onLayout, style } = this.props;
    if (!onLayout) return;
    const { width, height } = StyleSheet.flatten(style) ?? {};
    const layout = {
      x: 0,
      y: 0,
      width: typeof width === 'number' ? width : DEFAULT_SIZE.width,
      height: typeof height === 'number' ? height : DEFAULT_SIZE.height,
    };
    onLayout({ nativeEvent: { layout }, persist() {} } as LayoutChangeEvent);
  }
}
