import {View} from 'react-native';

import {
  Chip,
  FontScaleLimit,
  useIsKeyboardVisible,
  useIsShortLayout,
} from '../../../components';
import {createThemedStyles, spacing} from '../../../theme';
import {MarkerSwitch} from '../scene/MarkerSwitch';
import {CommentListBanner} from './CommentListStates';

const LIST_TITLES = {open: 'Open', resolved: 'Resolved'};

/** The tabs and the banner of `query`. A short screen has no room for them above the keyboard. */
export function ListHeader({threadsByList, listName, query, onSelect}) {
  const styles = useStyles();
  const isShort = useIsShortLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isShort && isKeyboardVisible) {
    return null;
  }
  return (
    <FontScaleLimit surface="panel">
      <View style={styles.tabs}>
        {Object.entries(LIST_TITLES).map(([name, title]) => (
          <Chip
            key={name}
            title={`${title} ${threadsByList[name].length}`}
            isSelected={name === listName}
            onPress={() => onSelect(name)}
            style={[styles.tab, name === listName && styles.selectedTab]}
          />
        ))}
        <MarkerSwitch />
      </View>
      <CommentListBanner query={query} />
    </FontScaleLimit>
  );
}

const useStyles = createThemedStyles(colors => ({
  tabs: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  tab: {flexShrink: 1, paddingHorizontal: spacing.lg},
  selectedTab: {backgroundColor: colors.label},
}));
