import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {useServices} from '../../../services';
import {startOutbox} from '../outbox/startOutbox';

/** Delivers unsent comments. It is mounted once, above every screen. */
export function useCommentOutbox() {
  const store = useStore();
  const {cad, network, queryClient} = useServices();
  useEffect(
    () => startOutbox({store, cad, network, queryClient}),
    [store, cad, network, queryClient],
  );
}
