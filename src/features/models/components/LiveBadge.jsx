import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {AppText, FloatingPanel, Touchable} from '../../../components';
import {TOUCH_TARGET_SIZE, radii, spacing, useTheme} from '../../../theme';
import {selectLiveState} from '../live/liveState';
import {LiveDetailDialog} from './LiveDetailDialog';
import {LIVE_STATE_STYLES} from './liveTexts';

const UPDATING_HOLD_MS = 800;

/** Prolongs 'updating', because a small update ends before it can be read. */
function useDisplayedLiveState() {
  const liveState = useSelector(selectLiveState);
  const [isHeld, setIsHeld] = useState(false);
  if (liveState === 'updating' && !isHeld) {
    setIsHeld(true);
  }
  useEffect(() => {
    if (isHeld && liveState !== 'updating') {
      const timer = setTimeout(() => setIsHeld(false), UPDATING_HOLD_MS);
      return () => clearTimeout(timer);
    }
  }, [isHeld, liveState]);
  return isHeld && liveState === 'live' ? 'updating' : liveState;
}

/** Shows the worst sync state in the space. A tap gives the cause. */
export function LiveBadge() {
  const {colors} = useTheme();
  const [isDetailOpen, setIsDetailOpen] = useState(false);
  const {label, color} = LIVE_STATE_STYLES[useDisplayedLiveState()];

  return (
    <>
      <Touchable
        aria-label={`Sync status: ${label}`}
        aria-live="polite"
        onPress={() => setIsDetailOpen(true)}>
        <FloatingPanel style={styles.badge}>
          <View style={[styles.dot, {backgroundColor: colors[color]}]} />
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.15}>
            {label}
          </AppText>
        </FloatingPanel>
      </Touchable>
      {isDetailOpen && (
        <LiveDetailDialog onClose={() => setIsDetailOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
  },
  dot: {width: 8, height: 8, borderRadius: radii.pill},
});
