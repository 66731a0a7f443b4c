import {useMemo, useState} from 'react';
import {parseSearchTerms} from '../../../search';
import {searchStructure} from '../searchStructure';

const NO_EXPANSION = new Map();

function expandAncestors(expansionById, partTree, nodeId) {
  const expansion = new Map(expansionById);
  let ancestorId = partTree.getNode(nodeId)?.parentId;
  while (ancestorId) {
    expansion.set(ancestorId, true);
    ancestorId = partTree.getNode(ancestorId).parentId;
  }
  return expansion;
}

/**
 * The expansion and resulting rows of a tree. A search has its own
 * expansion, so clearing it restores the tree as it was.
 */
export function useStructureRows(structureIndex, searchText, selectedNodeId) {
  const [browseExpansion, setBrowseExpansion] = useState(NO_EXPANSION);
  const [searchExpansion, setSearchExpansion] = useState(NO_EXPANSION);
  const [expandedSearchText, setExpandedSearchText] = useState(searchText);
  if (searchText !== expandedSearchText) {
    setExpandedSearchText(searchText);
    setSearchExpansion(NO_EXPANSION);
  }
  const [revealedNodeId, setRevealedNodeId] = useState(null);
  if (selectedNodeId !== revealedNodeId) {
    setRevealedNodeId(selectedNodeId);
    setBrowseExpansion(
      expandAncestors(browseExpansion, structureIndex.partTree, selectedNodeId),
    );
  }

  const [expansion, setExpansion] =
    parseSearchTerms(searchText).length === 0
      ? [browseExpansion, setBrowseExpansion]
      : [searchExpansion, setSearchExpansion];
  const result = useMemo(
    () => searchStructure(structureIndex, searchText, expansion),
    [structureIndex, searchText, expansion],
  );

  return {
    ...result,
    labels: structureIndex.labels,
    partNumbers: structureIndex.partNumbers,
    setExpanded: (nodeId, isExpanded) =>
      setExpansion(new Map(expansion).set(nodeId, isExpanded)),
  };
}
