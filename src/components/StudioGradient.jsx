import {useId} from 'react';
import {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

import {studioColors} from '../theme';

/** Fills its parent Svg with the backdrop of the 3D view. */
export function StudioGradient() {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="45%" r="75%">
          <Stop offset={0.15} stopColor={studioColors.center} />
          <Stop offset={1} stopColor={studioColors.edge} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </>
  );
}
