import {View} from 'react-native';

import {AppText, IconButton, Touchable} from '../../../components';
import {createThemedStyles, spacing} from '../../../theme';
import {describeView} from '../viewText';
import {ViewPicture} from './ViewPicture';

export function ViewRow({view, isShown, onPress, onOpenMenu}) {
  const styles = useStyles();
  return (
    <View role="listitem" style={[styles.row, isShown && styles.shown]}>
      <Touchable
        aria-label={`Show ${view.name}`}
        aria-selected={isShown}
        accessibilityHint={describeView(view)}
        onPress={onPress}
        style={styles.summary}>
        <ViewPicture view={view} style={styles.picture} />
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={isShown ? 'link' : 'label'}
            numberOfLines={2}>
            {view.name}
          </AppText>
          <AppText variant="secondary" color="secondaryLabel" numberOfLines={2}>
            {describeView(view)}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        label={`Options for ${view.name}`}
        color="secondaryLabel"
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  shown: {backgroundColor: colors.primaryTint},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: 5,
  },
  picture: {width: 92, height: 66},
  text: {flex: 1},
}));
