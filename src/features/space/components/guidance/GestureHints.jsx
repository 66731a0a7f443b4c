import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {AppText, FloatingPanel, Icon} from '../../../../components';
import {spacing} from '../../../../theme';
import {selectCanEditLayout, selectRecentSpaces} from '../../../models';

const MAX_HINTED_SPACE_COUNT = 2;

const HINTS = [
  {icon: 'gesture-swipe', text: 'Drag'},
  {icon: 'rotate-360', text: 'Twist'},
  {icon: 'gesture-tap-hold', text: 'Hold to pick up'},
];

const GUEST_HINTS = [
  {icon: 'account-outline', text: 'The host scales and arranges the models'},
];

function selectHints(state) {
  if (!selectCanEditLayout(state)) {
    return GUEST_HINTS;
  }
  const isNewUser = selectRecentSpaces(state).length <= MAX_HINTED_SPACE_COUNT;
  return isNewUser ? HINTS : null;
}

/** Names the gestures in a user's first spaces, and explains their absence to a guest. */
export function GestureHints() {
  const hints = useSelector(selectHints);
  if (!hints) {
    return null;
  }
  return (
    <FloatingPanel style={styles.pill}>
      {hints.map(({icon, text}) => (
        <View key={icon} style={styles.hint}>
          <Icon name={icon} size={16} color="secondaryLabel" />
          <AppText variant="secondary" maxFontSizeMultiplier={1.1}>
            {text}
          </AppText>
        </View>
      ))}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    pointerEvents: 'none',
  },
  hint: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
