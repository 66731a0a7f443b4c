import {View} from 'react-native';

import {
  Chip,
  FontScaleLimit,
  useIsKeyboardVisible,
  useIsShortLayout,
} from '../../../components';
import {createThemedStyles, spacing} from '../../../theme';
import {MarkerSwitch} from '../scene/MarkerSwitch';

const LIST_TITLES = {open: 'Open', resolved: 'Resolved'};

/** On a short screen, the tabs give their room to the composer while the keyboard is up. */
export function ListTabs({threadsByList, listName, onSelect}) {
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
