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
          {studioColors.map((color, index) => (
            <Stop
              key={color}
              offset={index / (studioColors.length - 1)}
              stopColor={color}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </>
  );
}
