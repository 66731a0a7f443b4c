import {useSelector} from 'react-redux';

import {selectSelection, useModelAssets} from '../../models';

/** Returns `{partId, partName, partPoint}`, or null unless a part is selected. */
export function useSelectedPart() {
  const selection = useSelector(selectSelection);
  const assets = useModelAssets(selection?.modelId);
  const node = selection && assets?.partTree.getNode(selection.partId);
  return node?.kind === 'part'
    ? {partId: node.id, partName: node.name, partPoint: selection.partPoint}
    : null;
}
