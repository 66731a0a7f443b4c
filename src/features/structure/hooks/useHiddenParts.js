import {useMemo} from 'react';
import {createPartFlags} from '../../models';

/** An assembly counts as hidden when every part below it is. */
export function useHiddenParts(partTree, hiddenNodeIds) {
  return useMemo(() => {
    const hiddenFlags = createPartFlags(partTree, hiddenNodeIds);
    return {
      hiddenFlags,
      hiddenPartCount: hiddenFlags.reduce((sum, flag) => sum + flag, 0),
      isNodeHidden: ({partStart, partEnd}) =>
        !hiddenFlags.subarray(partStart, partEnd).includes(0),
    };
  }, [partTree, hiddenNodeIds]);
}
