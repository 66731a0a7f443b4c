import {View} from 'react-native';
import {AppText, Button, useIsNarrowLayout} from '../../../components';
import {createThemedStyles, spacing} from '../../../theme';
import {formatInteger} from '../../preferences';
import {SelectionActions} from './SelectionActions';

/**
 * SelectionFooter replaces this under the finger. The button is where that has
 * only text, so the second tap of a double tap does not isolate.
 */
export function MatchFooter({matchCount, onSelectAll}) {
  const styles = useStyles();
  const summary = `${formatInteger(matchCount)} found`;
  return (
    <View style={styles.footer}>
      <Button
        title="Select all"
        aria-label={`${summary}. Select all`}
        variant="tinted"
        isCompact
        onPress={onSelectAll}
      />
      <AppText variant="bodyStrong" style={styles.summary}>
        {summary}
      </AppText>
    </View>
  );
}

export function SelectionFooter(props) {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={useStyles().footer}>
      <SelectionActions hasTitles={!isNarrow} {...props} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.fill,
  },
  summary: {flex: 1, textAlign: 'right'},
}));
