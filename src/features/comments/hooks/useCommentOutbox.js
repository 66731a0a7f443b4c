import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {useToast} from '../../../components';
import {useServices} from '../../../services';
import {startOutbox} from '../outbox/startOutbox';

const FAILURE_TEXT =
  'A comment didn’t reach Onshape. It’s kept in Settings, under Unsent comments.';

/** Delivers unsent comments. It is mounted once, above every screen. */
export function useCommentOutbox() {
  const store = useStore();
  const showToast = useToast();
  const {cad, network, queryClient} = useServices();
  useEffect(
    () =>
      startOutbox({
        store,
        cad,
        network,
        queryClient,
        onFailure: () => showToast({tone: 'error', message: FAILURE_TEXT}),
      }),
    [store, cad, network, queryClient, showToast],
  );
}
