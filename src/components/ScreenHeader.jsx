import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

/** `children` are the trailing actions. A root screen has no `onBack`. */
export function ScreenHeader({title, onBack, children}) {
  const hasLargeText = useWindowDimensions().fontScale > 1;
  return (
    <View style={[styles.header, !onBack && styles.rootHeader]}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label="Back"
          variant="card"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <AppText
        role="heading"
        variant={onBack ? 'heading' : 'title'}
        numberOfLines={hasLargeText ? 2 : 1}
        style={onBack ? styles.title : styles.rootTitle}>
        {title}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  backButton: {marginRight: spacing.xs},
  title: {flex: 1},
  // With large text, the actions move below a title that needs their room.
  rootHeader: {flexWrap: 'wrap'},
  rootTitle: {flexGrow: 1},
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
