import {weakMapMemoize} from '@reduxjs/toolkit';
import {memo} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import type {TemplateKey} from '../../../entities/gift';
import {balloonRide} from './balloonRide';
import {cake} from './cake';
import {carnations} from './carnations';
import {INKS} from './inks';
import {COLUMNS, pathsOf, ROWS, type Scene} from './pixels';
import {present} from './present';

const SCENES: Record<TemplateKey, Scene> = {
  basic: present,
  birthday: cake,
  jobChange: balloonRide,
  thanks: carnations,
};

const cachedPathsOf = weakMapMemoize(pathsOf);

interface Props {
  template: TemplateKey;
  width: number;
}

export const PixelArt = memo(function PixelArt({template, width}: Props) {
  const scene = SCENES[template];
  return (
    <Svg
      width={width}
      height={(width * ROWS) / COLUMNS}
      viewBox={`0 0 ${COLUMNS} ${ROWS}`}
      aria-hidden>
      {/* Fills the hairlines that smoothing leaves between two inks. */}
      <Rect width={COLUMNS} height={ROWS} fill={INKS[scene.ground(0, 0)]} />
      {Object.entries(cachedPathsOf(scene)).map(([ink, path]) => (
        <Path key={ink} d={path} fill={INKS[ink]} />
      ))}
    </Svg>
  );
});
