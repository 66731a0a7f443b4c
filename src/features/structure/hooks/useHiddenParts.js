import {useMemo} from 'react';

/** An assembly counts as hidden when every part below it is. */
export function useHiddenParts(partTree, hiddenNodeIds) {
  return useMemo(() => {
    const hiddenFlags = new Uint8Array(partTree.partCount);
    for (const partIndex of partTree.collectPartIndices(hiddenNodeIds)) {
      hiddenFlags[partIndex] = 1;
    }
    return {
      hiddenPartCount: hiddenFlags.reduce((sum, flag) => sum + flag, 0),
      isNodeHidden: ({partStart, partEnd}) =>
        !hiddenFlags.subarray(partStart, partEnd).includes(0),
    };
  }, [partTree, hiddenNodeIds]);
}
