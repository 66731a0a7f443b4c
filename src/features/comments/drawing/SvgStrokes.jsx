import {memo} from 'react';
import {G, Path} from 'react-native-svg';

import {darkColors} from '../../../theme';
import {createStrokePath} from './strokePaths';

const STROKE_WIDTH = 4;
// The outline keeps a pale stroke visible on the 3D view's backdrop.
const OUTLINE_PROPS = {
  stroke: darkColors.background,
  strokeOpacity: 0.35,
  strokeWidth: STROKE_WIDTH + 1.5,
};

/** Draws Strokes inside an Svg. */
export const SvgStrokes = memo(function SvgStrokes({strokes}) {
  return strokes.map((stroke, index) => {
    const path = createStrokePath(stroke);
    return (
      <G key={index} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={path} {...OUTLINE_PROPS} />
        <Path d={path} stroke={stroke.color} strokeWidth={STROKE_WIDTH} />
      </G>
    );
  });
});
