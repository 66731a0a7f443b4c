import {useEffect, useEffectEvent, useMemo, useRef} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Banner, EmptyState, List, SearchField} from '../../../components';
import {spacing} from '../../../theme';
import {
  isolatePart,
  selectCanEditLayout,
  selectionChanged,
  setPartVisibility,
} from '../../models';
import {formatCount, formatNotes} from '../structureText';
import {StructureRow} from './StructureRow';

function createHiddenFlags(partTree, hiddenNodeIds) {
  const hiddenFlags = new Uint8Array(partTree.partCount);
  for (const partIndex of partTree.collectPartIndices(hiddenNodeIds))
    hiddenFlags[partIndex] = 1;
  return hiddenFlags;
}

/** `rows` comes from `useStructureRows`. */
export function StructureTree({
  model,
  assets: {partTree, notes},
  rows,
  selectedNodeId,
}) {
  const dispatch = useDispatch();
  const canChangeVisibility = useSelector(selectCanEditLayout);
  const listRef = useRef(null);
  const pressedNodeIdRef = useRef(null);
  const hiddenFlags = useMemo(
    () => createHiddenFlags(partTree, model.hiddenPartIds),
    [partTree, model.hiddenPartIds],
  );
  const hiddenPartCount = useMemo(
    () => hiddenFlags.reduce((sum, flag) => sum + flag, 0),
    [hiddenFlags],
  );

  function scrollToSelection() {
    const index = rows.visibleNodes.findIndex(
      node => node.id === selectedNodeId,
    );
    if (index !== -1) listRef.current.scrollToIndex({index, viewPosition: 0.5});
  }

  // A row that the user pressed stays under their finger.
  const handleSelectionChange = useEffectEvent(() => {
    if (selectedNodeId !== pressedNodeIdRef.current) scrollToSelection();
    pressedNodeIdRef.current = null;
  });
  useEffect(() => handleSelectionChange(), [selectedNodeId]);

  const handleSearchChange = useEffectEvent(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
    if (!rows.isFiltered) scrollToSelection();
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
    const isHidden = !hiddenFlags
      .subarray(node.partStart, node.partEnd)
      .includes(0);
    return (
      <StructureRow
        node={node}
        label={rows.labels[node.index]}
        searchText={rows.searchText}
        isExpanded={isExpanded}
        isSelected={node.id === selectedNodeId}
        isHidden={isHidden}
        hasNote={notes.some(note => note.partId === node.id)}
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
      <SearchField
        label="Search parts"
        value={rows.searchText}
        onChangeText={rows.changeSearchText}
        style={styles.inset}
      />
      <List
        ref={listRef}
        data={rows.visibleNodes}
        keyExtractor={node => node.id}
        renderItem={renderRow}
        onLoad={scrollToSelection}
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="magnify"
            title={`Nothing named “${rows.searchText.trim()}”`}
            message="Try a shorter piece of the name."
          />
        }
      />
      {hiddenPartCount > 0 && (
        <Banner
          icon="eye-off-outline"
          message={`${formatCount(hiddenPartCount, 'part')} hidden`}
          action={
            canChangeVisibility && {title: 'Show all', onPress: showAllParts}
          }
          style={styles.inset}
        />
      )}
      {notes.length > 0 && (
        <Banner
          tone="warning"
          message={formatNotes(notes)}
          style={styles.inset}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
});
