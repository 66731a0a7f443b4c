import {View} from 'react-native';
import {
  AppText,
  IconButton,
  SearchField,
  Touchable,
  useIsNarrowLayout,
} from '../../../components';
import {createThemedStyles, radii, spacing} from '../../../theme';

const LIST_TITLES = {tree: 'Tree', parts: 'Parts'};

/** `onShowAll` is null while there is nothing that this user can show. */
export function StructureToolbar({
  searchText,
  listName,
  onSearchTextChange,
  onListChange,
  onShowAll,
}) {
  const styles = useStyles();
  const isSearchCramped = useIsNarrowLayout() && searchText !== '';
  return (
    <View style={styles.toolbar}>
      <SearchField
        label="Search parts"
        placeholder="Name or number"
        value={searchText}
        onChangeText={onSearchTextChange}
        style={styles.searchField}
      />
      {onShowAll && !isSearchCramped && (
        <IconButton
          icon="eye-refresh-outline"
          label="Show all"
          color="link"
          onPress={onShowAll}
        />
      )}
      <View role="tablist" style={styles.tabs}>
        {Object.entries(LIST_TITLES).map(([name, title]) => (
          <Touchable
            key={name}
            role="tab"
            aria-label={title}
            aria-selected={name === listName}
            onPress={() => onListChange(name)}
            style={styles.tab}>
            {name === listName && <View style={styles.indicator} />}
            <AppText
              variant="bodyStrong"
              maxFontSizeMultiplier={1.2}
              style={styles.tabTitle}>
              {title}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  searchField: {flex: 1},
  tabs: {
    flexDirection: 'row',
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  tab: {minHeight: 50, justifyContent: 'center', paddingHorizontal: spacing.md},
  indicator: {
    position: 'absolute',
    inset: 3,
    borderRadius: radii.field - 3,
    backgroundColor: colors.label,
    opacity: 0.16,
  },
  tabTitle: {fontSize: 14},
}));
