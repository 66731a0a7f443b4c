import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {AppText, Icon, Touchable} from '../../../components';
import {
  darkColors,
  radii,
  spacing,
  ThemeProvider,
  useTheme,
} from '../../../theme';
import {MAX_MODEL_COUNT, selectModels} from '../../models';

/** A button with the count of open models. It renders nothing at zero. */
export function SpaceBar({onPress}) {
  const {isDark} = useTheme();
  const modelCount = useSelector(state => selectModels(state).length);
  if (modelCount === 0) {
    return null;
  }

  const summary = `${modelCount} of ${MAX_MODEL_COUNT} models in your space`;
  const backgroundColor = isDark ? darkColors.inset : darkColors.card;
  return (
    <ThemeProvider scheme="dark">
      <Touchable
        aria-label={summary}
        accessibilityHint="Opens your space"
        onPress={onPress}
        style={[styles.bar, {backgroundColor}]}>
        <Icon name="cube-scan" />
        <AppText style={styles.summary}>{summary}</AppText>
        <AppText variant="bodyStrong" color="link">
          Open
        </AppText>
      </Touchable>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  summary: {flex: 1},
});
