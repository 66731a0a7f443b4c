import {PARTICIPANT_COLORS} from 'dryfit-functions/shared/participantColors';
import {StyleSheet, View} from 'react-native';

import {radii} from '../theme';
import {AppText} from './AppText';

/** The first letter of `name` on a disc. `color` must be a light colour. */
export function Avatar({name, color, size = 32}) {
  const [initial = ''] = name.trim();
  const backgroundColor = color ?? PARTICIPANT_COLORS[0];
  return (
    <View
      aria-hidden
      style={[styles.disc, {width: size, height: size, backgroundColor}]}>
      <AppText
        color="onPrimary"
        allowFontScaling={false}
        style={[styles.initial, {fontSize: size * 0.42}]}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  initial: {fontWeight: '700'},
});
