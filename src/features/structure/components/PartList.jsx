import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText, IconButton, List, Touchable} from '../../../components';
import {createThemedStyles, spacing, TOUCH_TARGET_SIZE} from '../../../theme';
import {selectCanEditLayout, setPartVisibility} from '../../models';
import {formatInteger} from '../../preferences';
import {useSelectionScroll} from '../hooks/useSelectionScroll';
import {formatPartColor, getGroupNote} from '../structureText';
import {MatchedText} from './MatchedText';
import {NoMatches} from './NoMatches';

function PartRow({
  model,
  group,
  color,
  note,
  terms,
  isSelected,
  isHidden,
  onSelect,
}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const canChangeVisibility = useSelector(selectCanEditLayout);
  const {name, partIds, properties} = group;
  const detail = [properties?.partNumber, properties?.materialName]
    .filter(Boolean)
    .join(' · ');
  const shownColor = isSelected ? 'link' : 'label';
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        aria-label={[
          `Select ${name}`,
          `quantity ${partIds.length}`,
          detail,
          note?.text,
        ]
          .filter(Boolean)
          .join(', ')}
        aria-selected={isSelected}
        onPress={onSelect}
        style={styles.summary}>
        <View style={[styles.swatch, {backgroundColor: color}]} />
        <View style={styles.name}>
          <MatchedText
            text={name}
            terms={terms}
            color={isHidden ? 'secondaryLabel' : shownColor}
            // A vendor's name ends with what distinguishes it, such as a length.
            numberOfLines={4}
          />
          {detail !== '' && (
            <MatchedText
              text={detail}
              terms={terms}
              variant="label"
              color="secondaryLabel"
              numberOfLines={2}
            />
          )}
          {note && (
            <AppText variant="label" color={note.color}>
              {note.text}
            </AppText>
          )}
        </View>
        <AppText variant="readout">× {formatInteger(partIds.length)}</AppText>
      </Touchable>
      <IconButton
        icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
        label={`${isHidden ? 'Show' : 'Hide'} ${name}`}
        color="secondaryLabel"
        disabled={!canChangeVisibility}
        onPress={() =>
          dispatch(
            setPartVisibility({
              modelId: model.id,
              partIds,
              isVisible: isHidden,
            }),
          )
        }
      />
    </View>
  );
}

/** One row for each PartGroup, marked if any of its parts is selected. The flags are by part index. */
export function PartList({
  model,
  assets,
  groups,
  searchText,
  terms,
  hiddenFlags,
  selectedFlags,
  selectedNodeId,
  header,
  onSelect,
}) {
  const {listRef, scrollToSelection, selectRow} = useSelectionScroll({
    selectedNodeId,
    searchText,
    findSelectedIndex: () =>
      groups.findIndex(({partIds}) => partIds.includes(selectedNodeId)),
    onSelect,
  });

  function renderRow({item: group}) {
    // After a live update, `assets` is newer than `groups` for a few frames.
    const partIndex = assets.partTree.getPartIndex(group.partIds[0]);
    const geometry =
      partIndex !== -1 && assets.batchedModel.getPartGeometry(partIndex);
    return (
      <PartRow
        model={model}
        group={group}
        color={geometry ? formatPartColor(geometry) : 'transparent'}
        note={getGroupNote(group, assets)}
        terms={terms}
        isSelected={group.partIndices.some(index => selectedFlags[index])}
        isHidden={group.partIndices.every(index => hiddenFlags[index])}
        onSelect={() => selectRow(group.partIds)}
      />
    );
  }

  return (
    <List
      ref={listRef}
      data={groups}
      keyExtractor={group => group.partIds[0]}
      renderItem={renderRow}
      onLoad={scrollToSelection}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoMatches searchText={searchText} />}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm},
  selectedRow: {backgroundColor: colors.primaryTint},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
  swatch: {
    width: 16,
    height: 16,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.secondaryLabel,
  },
  name: {flex: 1},
}));
