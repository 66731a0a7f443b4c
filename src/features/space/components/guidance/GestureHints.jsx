import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {AppText, FloatingPanel, Icon} from '../../../../components';
import {spacing} from '../../../../theme';
import {selectRecentSpaces} from '../../../models';
import {selectMembership} from '../../../session';

const MAX_HINTED_SPACE_COUNT = 2;

const HINTS = [
  {icon: 'gesture-swipe', text: 'Drag'},
  {icon: 'rotate-360', text: 'Twist'},
  {icon: 'gesture-tap-hold', text: 'Hold to pick up'},
];

const selectIsHinted = state =>
  selectMembership(state) === null &&
  selectRecentSpaces(state).length <= MAX_HINTED_SPACE_COUNT;

/** Names the gestures in a user's first spaces. */
export function GestureHints() {
  if (!useSelector(selectIsHinted)) {
    return null;
  }
  return (
    <FloatingPanel style={styles.pill}>
      {HINTS.map(({icon, text}) => (
        <View key={icon} style={styles.hint}>
          <Icon name={icon} size={16} color="link" />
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
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    pointerEvents: 'none',
  },
  hint: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
