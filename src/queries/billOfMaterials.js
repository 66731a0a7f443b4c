import {useServices} from '../services';
import {createQueryOptions} from './createQueryOptions';
import {getElementParameters} from './getElementParameters';
import {useMicroversionQuery} from './useMicroversionQuery';

/**
 * `{rows, microversionId}` of an element, read once for each `microversionId`
 * while `isEnabled`. Until then, as offline, the rows of an earlier one remain.
 */
export function useBillOfMaterials(elementRef, {microversionId, isEnabled}) {
  const {cad} = useServices();
  const parameters = {
    ...getElementParameters(elementRef),
    kind: elementRef.kind,
  };
  const options = {
    ...createQueryOptions(cad, 'getBillOfMaterials', parameters),
    queryFn: () =>
      cad.callOperation('getBillOfMaterials', {...parameters, microversionId}),
  };
  return useMicroversionQuery(options, isEnabled ? microversionId : null);
}
