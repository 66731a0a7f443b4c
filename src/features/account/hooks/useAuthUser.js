import {useSyncExternalStore} from 'react';

import {useServices} from '../../../services';

/** Returns `{user, isRestoring}`; `user` is null when signed out. */
export function useAuthUser() {
  const {auth} = useServices();
  return useSyncExternalStore(auth.subscribe, auth.getState);
}
