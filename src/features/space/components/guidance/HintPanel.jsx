import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  AppText,
  FloatingPanel,
  IconTile,
  useIsNarrowLayout,
  useVoiceOverAnnouncement,
} from '../../../../components';
import {spacing} from '../../../../theme';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';

// While the phone sweeps across surfaces, the hint changes faster than it can be spoken.
const ANNOUNCEMENT_DELAY_MS = 1000;

function useDebouncedAnnouncement(message) {
  const [debouncedMessage, setDebouncedMessage] = useState(null);
  useEffect(() => {
    const timerId = setTimeout(
      () => setDebouncedMessage(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timerId);
  }, [message]);
  useVoiceOverAnnouncement(debouncedMessage);
}

/** One line of guidance, with `trailing` beside it and `children` below it. */
export function HintPanel({icon, title, detail, trailing, children}) {
  const isNarrow = useIsNarrowLayout();
  const isInSideColumn = useIsCompactHeight();
  const hasIcon = !isInSideColumn && !isNarrow;
  useDebouncedAnnouncement(`${title}. ${detail}`);
  return (
    <FloatingPanel style={styles.panel}>
      <View style={styles.row}>
        {hasIcon && <IconTile name={icon} />}
        <View accessible role="status" aria-live="polite" style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="secondaryLabel">
            {detail}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.md, padding: 14},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flexGrow: 1, flexBasis: 120},
});
