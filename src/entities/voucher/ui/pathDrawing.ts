import {drawingSVG, type DrawingContext} from '@bwip-js/react-native';
import type {Size} from '../../../shared/device';

/** A code's black parts as one SVG path, to be filled even-odd. */
export interface CodeShape extends Size {
  path: string;
}

/** Has bwip-js draw a `CodeShape`. Its own SVG has several paths, and would need parsing. */
export function pathDrawing(): DrawingContext<CodeShape> {
  const shape = {path: '', width: 0, height: 0};
  return {
    ...drawingSVG(),
    init: (width, height) => void Object.assign(shape, {width, height}),
    // Every line is a bar, and its middle comes rounded up.
    line(middle, _top, _middle, _bottom, thickness) {
      const left = middle - Math.ceil(thickness / 2);
      shape.path += `M${left} 0h${thickness}V${shape.height}H${left}Z`;
    },
    polygon(corners) {
      shape.path += `M${corners.join('L')}Z`;
    },
    end: () => shape,
  };
}
