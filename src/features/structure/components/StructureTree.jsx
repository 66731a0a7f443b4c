import {useEffect, useEffectEvent, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button, EmptyState, List, SearchField} from '../../../components';
import {spacing} from '../../../theme';
import {
  isolatePart,
  selectCanEditLayout,
  selectionChanged,
  setPartVisibility,
} from '../../models';
import {getRowNote} from '../structureText';
import {LoadNotes} from './LoadNotes';
import {StructureRow} from './StructureRow';

/** `rows` comes from `useStructureRows`, and `hiddenParts` from `useHiddenParts`. */
export function StructureTree({
  model,
  partTree,
  assets,
  rows,
  hiddenParts: {hiddenPartCount, isNodeHidden},
  selectedNodeId,
}) {
  const dispatch = useDispatch();
  const canChangeVisibility = useSelector(selectCanEditLayout);
  const listRef = useRef(null);
  const pressedNodeIdRef = useRef(null);

  function scrollToSelection() {
    const index = rows.visibleNodes.findIndex(
      node => node.id === selectedNodeId,
    );
    if (index !== -1) {
      listRef.current.scrollToIndex({index, viewPosition: 0.5});
    }
  }

  // Scrolling would move a pressed row away from the touch.
  const handleSelectionChange = useEffectEvent(() => {
    if (selectedNodeId !== pressedNodeIdRef.current) {
      scrollToSelection();
    }
    pressedNodeIdRef.current = null;
  });
  useEffect(() => handleSelectionChange(), [selectedNodeId]);

  const handleSearchChange = useEffectEvent(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
    if (!rows.isFiltered) {
      scrollToSelection();
    }
  });
  useEffect(() => handleSearchChange(), [rows.searchText]);

  function selectNode(target) {
    pressedNodeIdRef.current = target.partId;
    Keyboard.dismiss();
    dispatch(selectionChanged({...target, isFramed: true}));
  }

  function showAllParts() {
    const [root] = partTree.getNodes();
    dispatch(
      setPartVisibility({modelId: model.id, partId: root.id, isVisible: true}),
    );
  }

  function renderRow({item: node}) {
    const target = {modelId: model.id, partId: node.id};
    const isExpanded = rows.expandedFlags[node.index] === 1;
    const isHidden = isNodeHidden(node);
    return (
      <StructureRow
        node={node}
        label={rows.labels[node.index]}
        terms={rows.terms}
        isExpanded={isExpanded}
        isSelected={node.id === selectedNodeId}
        isHidden={isHidden}
        note={getRowNote(node, assets)}
        canChangeVisibility={canChangeVisibility}
        onSelect={() => selectNode(target)}
        onToggleExpansion={() => rows.setExpanded(node.id, !isExpanded)}
        onToggleVisibility={() =>
          dispatch(setPartVisibility({...target, isVisible: isHidden}))
        }
        onIsolate={() => dispatch(isolatePart(target))}
      />
    );
  }

  return (
    <>
      <View style={styles.toolbar}>
        <SearchField
          label="Search parts"
          value={rows.searchText}
          onChangeText={rows.changeSearchText}
          style={styles.searchField}
        />
        {hiddenPartCount > 0 && canChangeVisibility && (
          <Button
            title="Show all"
            variant="tinted"
            isCompact
            onPress={showAllParts}
          />
        )}
      </View>
      <List
        ref={listRef}
        data={rows.visibleNodes}
        keyExtractor={node => node.id}
        renderItem={renderRow}
        onLoad={scrollToSelection}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          rows.isFiltered ? null : <LoadNotes model={model} assets={assets} />
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="magnify"
            title={`Nothing named “${rows.searchText.trim()}”`}
            message="Try a shorter piece of the name."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  searchField: {flex: 1},
});
