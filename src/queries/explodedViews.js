import {useServices} from '../services';
import {createQueryOptions} from './createQueryOptions';
import {getElementParameters} from './getElementParameters';
import {useMicroversionQuery} from './useMicroversionQuery';

/**
 * Queries an assembly's exploded `{views, microversionId}`. They are read once for
 * each `microversionId`, and not while it is null. The last result is kept offline.
 */
export function useExplodedViewList(elementRef, microversionId) {
  const {cad} = useServices();
  const options = createQueryOptions(
    cad,
    'listExplodedViews',
    getElementParameters(elementRef),
  );
  return useMicroversionQuery(
    options,
    elementRef.kind === 'assembly' ? microversionId : null,
  );
}
