import {Pressable, StyleSheet} from 'react-native';

import {DOUBLE_TAP_TIMEOUT_MS} from '../theme';
import {useHasTimedOut} from './useHasTimedOut';

/**
 * Covers its parent for a moment after it mounts, so that the second tap of a
 * double tap does not press what the first one revealed.
 */
export function TouchBlocker() {
  const isActive = !useHasTimedOut(DOUBLE_TAP_TIMEOUT_MS);
  return (
    isActive && (
      <Pressable
        testID="touch-blocker"
        aria-hidden
        focusable={false}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
