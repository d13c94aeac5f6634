import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../../theme';
import type {Tone} from '../AppText';
import {DRAWN} from './drawn';
import streamline from './streamline.json';

const GLYPHS = {...streamline, ...DRAWN};

export type GlyphName = keyof typeof GLYPHS;

interface Props {
  name: GlyphName;
  size?: number;
  tone?: Tone;
}

export const Glyph = memo(function Glyph({name, size = 24, tone = 'foreground'}: Props) {
  const fill = usePalette()[tone];
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      {GLYPHS[name].map((path, at) => (
        <Path key={at} d={path} fill={fill} />
      ))}
    </Svg>
  );
});
