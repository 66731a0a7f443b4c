import {useDeferredValue, useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {matchesChanged} from '../../models';

/** Lights up the matches of a search `result`, or none for null. Typing has priority. */
export function useMatchHighlight(modelId, result) {
  const dispatch = useDispatch();
  const listMatchedIds = useDeferredValue(result?.listMatchedIds);
  useEffect(() => {
    if (listMatchedIds) {
      // Immer does not visit the items of a frozen array.
      const partIds = Object.freeze(listMatchedIds());
      dispatch(matchesChanged({modelId, partIds}));
      return () => dispatch(matchesChanged(null));
    }
  }, [dispatch, listMatchedIds, modelId]);
}
