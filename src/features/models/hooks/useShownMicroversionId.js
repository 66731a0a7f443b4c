import {useSelector} from 'react-redux';

import {selectLoadState} from '../state/loadStatusSlice';

/**
 * The latest document state that the model is known to show, or null. An edit of an
 * exploded view or a part number changes it, although the manifest may stay the same.
 */
export function useShownMicroversionId(modelId) {
  return useSelector(
    state =>
      selectLoadState(state, modelId)?.coveredMicroversionIds.at(-1) ?? null,
  );
}
