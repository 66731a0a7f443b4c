import {useEffect, useEffectEvent, useRef} from 'react';

/**
 * Scrolls a list to the row of `selectedNodeId`, and to the top for a search.
 * `findSelectedIndex` returns -1 without such a row. Rows call `selectRow(nodeIds)`,
 * which calls `onSelect` and does not scroll the row away from the touch.
 */
export function useSelectionScroll({
  selectedNodeId,
  searchText,
  findSelectedIndex,
  onSelect,
}) {
  const listRef = useRef(null);
  const pressedNodeIdRef = useRef(null);

  function scrollToSelection() {
    const index = selectedNodeId ? findSelectedIndex() : -1;
    if (index !== -1) {
      listRef.current.scrollToIndex({index, viewPosition: 0.5});
    }
  }

  const handleSelectionChange = useEffectEvent(() => {
    if (selectedNodeId !== pressedNodeIdRef.current) {
      scrollToSelection();
    }
    pressedNodeIdRef.current = null;
  });
  useEffect(() => handleSelectionChange(), [selectedNodeId]);

  const handleSearchChange = useEffectEvent(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
    if (searchText.trim() === '') {
      scrollToSelection();
    }
  });
  useEffect(() => handleSearchChange(), [searchText]);

  function selectRow(nodeIds) {
    pressedNodeIdRef.current = nodeIds[0];
    onSelect(nodeIds);
  }

  return {listRef, scrollToSelection, selectRow};
}
