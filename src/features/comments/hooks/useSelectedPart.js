import {ROOT_NODE_ID} from 'dryfit-functions/shared/partTree';
import {useSelector} from 'react-redux';

import {selectSelection, useModelAssets} from '../../models';

/** Returns `{partId, partName, partPoint}` of the selected part or subassembly, or null. */
export function useSelectedPart() {
  const selection = useSelector(selectSelection);
  const assets = useModelAssets(selection?.modelId);
  const node = selection && assets?.partTree.getNode(selection.partId);
  return node && node.id !== ROOT_NODE_ID
    ? {partId: node.id, partName: node.name, partPoint: selection.partPoint}
    : null;
}
