import {useSyncExternalStore} from 'react';

import {useServices} from '../../../services';

/** Returns `{status, accountName}`, or null when no CAD account is linked. */
export function useCadLink() {
  const {cad} = useServices();
  return useSyncExternalStore(cad.subscribe, cad.getLink);
}
