import {useWindowDimensions} from 'react-native';

const COMPACT_HEIGHT_POINTS = 500;

/** True for a phone in landscape. */
export function useIsCompactHeight() {
  return useWindowDimensions().height < COMPACT_HEIGHT_POINTS;
}
