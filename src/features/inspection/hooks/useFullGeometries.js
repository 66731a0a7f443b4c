import {uniqBy} from 'es-toolkit';
import {useCallback, useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useIsOnline, useServices} from '../../../services';
import {loadFullGeometries} from '../../models';

// Limits the memory and the exports of one round. The next result requests the remainder.
export const MAX_GEOMETRIES_PER_REQUEST = 50;
const RETRY_DELAY_MS = 30_000;

/**
 * Full-detail geometry for a tool's computation.
 * - `fullGeometries` maps each drawn PartGeometry that has been loaded to its full one.
 * - `requestParts([{modelId, partIndices}])` loads those not in it. It does nothing while
 *   it cannot, and changes its identity once it can, so call it from an effect.
 * - `status` is 'idle', 'loading', 'failed' or 'offline' (failed without a connection).
 */
export function useFullGeometries() {
  const dispatch = useDispatch();
  const {modelRegistry, network} = useServices();
  const isOnline = useIsOnline();
  const [fullGeometries, setFullGeometries] = useState(() => new Map());
  const [status, setStatus] = useState('idle');

  const requestParts = useCallback(
    requests => {
      const loads = requests
        .map(({modelId, partIndices}) => ({
          modelId,
          partIndices: listUnloadedParts(
            modelRegistry.getAssets(modelId),
            partIndices,
            fullGeometries,
          ),
        }))
        .filter(({partIndices}) => partIndices.length > 0);
      if (status !== 'idle' || loads.length === 0) {
        return;
      }
      // The phone can hold more detail than it draws, so this is tried offline too.
      setStatus('loading');
      Promise.all(loads.map(load => dispatch(loadFullGeometries(load)))).then(
        entryLists => {
          setFullGeometries(
            loaded => new Map([...loaded, ...entryLists.flat()]),
          );
          setStatus('idle');
        },
        () => setStatus('failed'),
      );
    },
    [dispatch, fullGeometries, modelRegistry, status],
  );

  useEffect(() => {
    if (status !== 'failed') {
      return;
    }
    const allowRetry = () => setStatus('idle');
    const timeoutId = setTimeout(allowRetry, RETRY_DELAY_MS);
    const unsubscribe = network.subscribe(allowRetry);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [network, status]);

  return {
    fullGeometries,
    requestParts,
    status: status === 'failed' && !isOnline ? 'offline' : status,
  };
}

/** One of `partIndices` for each geometry that `fullGeometries` lacks. */
function listUnloadedParts(assets, partIndices, fullGeometries) {
  const getGeometry = partIndex =>
    assets?.batchedModel.getPartGeometry(partIndex);
  return uniqBy(partIndices, getGeometry)
    .filter(
      partIndex =>
        getGeometry(partIndex) && !fullGeometries.has(getGeometry(partIndex)),
    )
    .slice(0, MAX_GEOMETRIES_PER_REQUEST);
}
