import {useQuery} from '@tanstack/react-query';

import {useServices} from '../services';
import {createQueryOptions} from './createQueryOptions';

/** `{ownerIds}`: the occurrences of an assembly whose mates CAD has not locked. */
export function useMateOwners(elementRef, {isEnabled}) {
  const {cad} = useServices();
  const {documentId, workspaceId, versionId, elementId, configuration} =
    elementRef;
  return useQuery({
    ...createQueryOptions(cad, 'listMateOwners', {
      documentId,
      workspaceId,
      versionId,
      elementId,
      configuration,
    }),
    enabled: isEnabled,
  });
}
