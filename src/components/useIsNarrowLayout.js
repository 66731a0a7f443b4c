import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 370;

/** True on a small phone, and wherever large text leaves as little room. */
export function useIsNarrowLayout() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
