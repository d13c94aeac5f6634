import {weakMapMemoize} from '@reduxjs/toolkit';
import type {ComponentType} from 'react';
import {StyleSheet, Text, TextInput, type TextProps} from 'react-native';
import type {TextSize} from '../src/shared/device';

function scaled<Props extends Pick<TextProps, 'style' | 'maxFontSizeMultiplier'>>(
  Plain: ComponentType<Props>,
  scale: number,
) {
  if (scale === 1) return Plain;
  return function Scaled(props: Props) {
    const factor = Math.min(scale, props.maxFontSizeMultiplier || Infinity);
    const {fontSize, lineHeight} = StyleSheet.flatten(props.style);
    const size = {
      fontSize: fontSize && fontSize * factor,
      lineHeight: lineHeight && lineHeight * factor,
    };
    return <Plain {...props} style={[props.style, size]} />;
  };
}

/** A phone enlarges each text by itself, up to its `maxFontSizeMultiplier`. A browser doesn't. */
export const textSizeAt = weakMapMemoize((scale: number): TextSize => ({
  scale,
  Text: scaled(Text, scale),
  TextInput: scaled(TextInput, scale),
}));
