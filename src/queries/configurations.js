import {useMutation, useQuery} from '@tanstack/react-query';

import {useServices} from '../services';
import {createQueryOptions} from './createQueryOptions';

const CONFIGURABLE_STALE_TIME_MS = 60 * 60_000;

/** Queries the `{elementIds}` of a workspace or version that have configuration inputs. */
export function useConfigurableElements(
  {documentId, workspaceId, versionId},
  {isEnabled},
) {
  const {cad} = useServices();
  const parameters = {documentId, workspaceId, versionId};
  return useQuery({
    staleTime: CONFIGURABLE_STALE_TIME_MS,
    ...createQueryOptions(cad, 'listConfigurableElements', parameters),
    enabled: isEnabled,
  });
}

/** Queries an element's configuration `{parameters}`. */
export function useConfigurationParameters(elementRef) {
  const {cad} = useServices();
  const {documentId, workspaceId, versionId, elementId} = elementRef;
  const parameters = {documentId, workspaceId, versionId, elementId};
  return useQuery(createQueryOptions(cad, 'getConfiguration', parameters));
}

/** The mutation takes the non-default values and returns `{configuration}`. */
export function useConfigurationEncoding({documentId, versionId, elementId}) {
  const {cad, queryClient} = useServices();
  return useMutation({
    networkMode: 'always',
    async mutationFn(values) {
      if (Object.keys(values).length === 0) {
        return {configuration: ''};
      }
      // Saved, so that a downloaded configuration can be chosen offline.
      const parameters = {documentId, versionId, elementId, values};
      return queryClient.fetchQuery({
        ...createQueryOptions(cad, 'encodeConfiguration', parameters),
        networkMode: 'always',
        staleTime: Infinity,
      });
    },
  });
}
