import {pick} from 'es-toolkit';

import {useServices} from '../services';
import {createQueryOptions} from './createQueryOptions';
import {useMicroversionQuery} from './useMicroversionQuery';

const KEY_FIELDS = [
  'documentId',
  'workspaceId',
  'versionId',
  'elementId',
  'kind',
  'configuration',
];

/**
 * `{rows, microversionId}` of an element, read once for each `microversionId`
 * while `isEnabled`. Until then, as offline, the rows of an earlier one remain.
 */
export function useBillOfMaterials(elementRef, {microversionId, isEnabled}) {
  const {cad} = useServices();
  const parameters = pick(elementRef, KEY_FIELDS);
  const options = {
    ...createQueryOptions(cad, 'getBillOfMaterials', parameters),
    queryFn: () =>
      cad.callOperation('getBillOfMaterials', {...parameters, microversionId}),
  };
  return useMicroversionQuery(options, isEnabled ? microversionId : null);
}
