import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

/** `children` are the trailing actions. A root screen has no `onBack`. */
export function ScreenHeader({title, onBack, children}) {
  return (
    <View style={styles.header}>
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
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
      {children}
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
});
