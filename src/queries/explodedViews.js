import {useServices} from '../services';
import {createQueryOptions} from './createQueryOptions';
import {useMicroversionQuery} from './useMicroversionQuery';

/**
 * Queries an assembly's exploded `{views, microversionId}`. They are read once for
 * each `microversionId`, and not while it is null. The last result is kept offline.
 */
export function useExplodedViewList(elementRef, microversionId) {
  const {cad} = useServices();
  const {documentId, workspaceId, versionId, elementId, configuration, kind} =
    elementRef;
  const options = createQueryOptions(cad, 'listExplodedViews', {
    documentId,
    workspaceId,
    versionId,
    elementId,
    configuration,
  });
  return useMicroversionQuery(
    options,
    kind === 'assembly' ? microversionId : null,
  );
}
