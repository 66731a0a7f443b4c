import {useQuery} from '@tanstack/react-query';

import {useServices} from '../services';
import {createQueryOptions} from './createQueryOptions';
import {getElementParameters} from './getElementParameters';

/** `{ownerIds}`: the occurrences of an assembly whose mates CAD has not locked. */
export function useMateOwners(elementRef, {isEnabled}) {
  const {cad} = useServices();
  return useQuery({
    ...createQueryOptions(
      cad,
      'listMateOwners',
      getElementParameters(elementRef),
    ),
    enabled: isEnabled,
  });
}
