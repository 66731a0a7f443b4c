import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on a small phone and in landscape, where a panel shows fewer rows. */
export function useIsShortLayout() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
