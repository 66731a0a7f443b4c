import {ScrollView, StyleSheet} from 'react-native';

import {Chip, useChipScroller} from '../../../../components';
import {spacing} from '../../../../theme';

const ICONS_BY_KIND = {company: 'domain', team: 'account-multiple-outline'};

export function FilterChips({filters, selectedId, onSelect}) {
  const {scrollerProps, getChipProps} = useChipScroller(selectedId);
  return (
    <ScrollView
      {...scrollerProps}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}>
      {filters.map(({id, kind, name}) => (
        <Chip
          key={id}
          title={name}
          aria-label={`${name} documents`}
          icon={ICONS_BY_KIND[kind]}
          variant="filter"
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
          {...getChipProps(id)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: spacing.md,
  },
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  chip: {maxWidth: 220, paddingHorizontal: spacing.lg},
});
