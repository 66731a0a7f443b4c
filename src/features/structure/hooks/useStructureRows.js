import {useMemo, useState} from 'react';
import {parseSearchTerms} from '../../../search';
import {searchStructure} from '../searchStructure';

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
 * The search text, expansion and resulting rows of a tree. A search has its own
 * expansion, so clearing it restores the tree as it was.
 */
export function useStructureRows(structureIndex, selectedNodeId) {
  const [searchText, setSearchText] = useState('');
  const [browseExpansion, setBrowseExpansion] = useState(() => new Map());
  const [searchExpansion, setSearchExpansion] = useState(() => new Map());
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
    searchText,
    changeSearchText(text) {
      setSearchText(text);
      setSearchExpansion(new Map());
    },
    setExpanded: (nodeId, isExpanded) =>
      setExpansion(new Map(expansion).set(nodeId, isExpanded)),
  };
}
