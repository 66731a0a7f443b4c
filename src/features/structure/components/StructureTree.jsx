import {useDispatch, useSelector} from 'react-redux';
import {List} from '../../../components';
import {
  selectCanEditLayout,
  isolateParts,
  setPartVisibility,
} from '../../models';
import {useSelectionScroll} from '../hooks/useSelectionScroll';
import {getRowNote} from '../structureText';
import {LoadNotes} from './LoadNotes';
import {NoMatches} from './NoMatches';
import {StructureRow} from './StructureRow';

/** `rows` comes from `useStructureRows`. `selectedFlags` is by part index. */
export function StructureTree({
  model,
  assets,
  rows,
  searchText,
  isNodeHidden,
  selectedFlags,
  selectedNodeId,
  footer,
  onSelect,
}) {
  const dispatch = useDispatch();
  const canChangeVisibility = useSelector(selectCanEditLayout);
  const {listRef, scrollToSelection, selectRow} = useSelectionScroll({
    selectedNodeId,
    searchText,
    findSelectedIndex: () =>
      rows.visibleNodes.findIndex(node => node.id === selectedNodeId),
    onSelect,
  });

  function isNodeSelected({partStart, partEnd}) {
    return (
      selectedFlags[partStart] === 1 &&
      !selectedFlags.subarray(partStart, partEnd).includes(0)
    );
  }

  function renderRow({item: node}) {
    const target = {modelId: model.id, partIds: [node.id]};
    const isExpanded = rows.expandedFlags[node.index] === 1;
    const isHidden = isNodeHidden(node);
    return (
      <StructureRow
        node={node}
        label={rows.labels[node.index]}
        partNumber={rows.isFiltered ? rows.partNumbers[node.index] : null}
        terms={rows.terms}
        isExpanded={isExpanded}
        isSelected={isNodeSelected(node)}
        canIsolate={node.id === selectedNodeId && canChangeVisibility}
        isHidden={isHidden}
        note={getRowNote(node, assets)}
        canChangeVisibility={canChangeVisibility}
        onSelect={() => selectRow([node.id])}
        onToggleExpansion={() => rows.setExpanded(node.id, !isExpanded)}
        onToggleVisibility={() =>
          dispatch(setPartVisibility({...target, isVisible: isHidden}))
        }
        onIsolate={() => dispatch(isolateParts(target))}
      />
    );
  }

  return (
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
      ListEmptyComponent={<NoMatches searchText={searchText} />}
      ListFooterComponent={footer}
    />
  );
}
