import {createContext} from 'react';
import {useWindowDimensions} from 'react-native';

// Multiples of the default text size. Over the scene, text must leave room for the model.
const LIMITS_BY_SURFACE = {screen: 2, sheet: 1.6, panel: 1.3};
// On a narrower phone the limits shrink in proportion, so that the same words fit a line.
const REFERENCE_WIDTH = 390;

export const FontScaleLimitContext = createContext(LIMITS_BY_SURFACE.screen);

/** Sets how far the text of `children` grows with the system's text size. */
export function FontScaleLimit({surface, children}) {
  const {width, height} = useWindowDimensions();
  const widthRatio = Math.min(width, height, REFERENCE_WIDTH) / REFERENCE_WIDTH;
  const limit = Math.max(1, LIMITS_BY_SURFACE[surface] * widthRatio);
  return (
    <FontScaleLimitContext value={limit}>{children}</FontScaleLimitContext>
  );
}
