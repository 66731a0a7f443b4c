import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../../../theme';

/** The distance in points from each screen edge to the floating controls. */
export function useControlInsets() {
  const {top, bottom, left, right} = useSafeAreaInsets();
  return {
    top: Math.max(top + spacing.xs, spacing.md),
    bottom: Math.max(bottom, spacing.md),
    left: Math.max(left, spacing.md),
    right: Math.max(right, spacing.md),
  };
}
