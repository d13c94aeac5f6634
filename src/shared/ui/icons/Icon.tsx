import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../../theme';
import type {Tone} from '../AppText';
import {DRAWN} from './drawn';
import streamline from './streamline.json';

const ICONS = {...streamline, ...DRAWN};

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon = memo(function Icon({name, size = 24, tone = 'foreground'}: Props) {
  const fill = usePalette()[tone];
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <Path d={ICONS[name]} fill={fill} />
    </Svg>
  );
});
