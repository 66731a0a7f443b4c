import {View} from 'react-native';

import {List, SectionLabel} from '../../../components';
import {createThemedStyles, radii, spacing} from '../../../theme';

const getItemKey = item => item.key;
const getItemType = item => item.type;

/** A virtualised list of labelled cards, for the items of `listItems.js`. */
export function SectionedList({items, renderRow, ...listProps}) {
  const styles = useStyles();

  function renderItem({item}) {
    if (item.type === 'label') {
      return <SectionLabel>{item.title}</SectionLabel>;
    }
    const isFeatured = item.type === 'featured';
    return (
      <View
        style={[
          styles.row,
          (isFeatured || item.isFirst) && styles.firstRow,
          (isFeatured || item.isLast) && styles.lastRow,
          isFeatured && !item.isLast && styles.separatedRow,
        ]}>
        {renderRow(item.value, {isFeatured})}
      </View>
    );
  }

  return (
    <List
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  separatedRow: {marginBottom: spacing.md},
}));
