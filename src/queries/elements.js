import {useQuery} from '@tanstack/react-query';

import {useServices} from '../services';
import {createQueryOptions} from './createQueryOptions';

/** Queries the `{elements}` of a workspace or version. */
export function useElements({documentId, workspaceId, versionId}, {isEnabled}) {
  const {cad} = useServices();
  const parameters = {documentId, workspaceId, versionId};
  return useQuery({
    ...createQueryOptions(cad, 'listElements', parameters),
    enabled: isEnabled,
  });
}
