import {useId} from 'react';
import {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

import {studioColors} from '../theme';

/** Fills its parent Svg with a backdrop for a model. `colors` run from the centre outwards. */
export function StudioGradient({colors = studioColors}) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="45%" r="75%">
          {colors.map((color, index) => (
            <Stop
              key={color}
              offset={index / (colors.length - 1)}
              stopColor={color}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </>
  );
}
