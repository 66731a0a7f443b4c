import {StyleSheet} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';

export function SectionLabel({style, children}) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="secondaryLabel"
      style={[styles.label, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: spacing.lg,
    marginBottom: spacing.sm,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});
