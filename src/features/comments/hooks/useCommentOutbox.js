import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {useToast} from '../../../components';
import {useServices} from '../../../services';
import {startCommentOutbox} from '../outbox/startCommentOutbox';

const FAILURE_TEXT =
  'A comment didn’t reach Onshape. It’s kept in Settings, under Unsent comments.';

/** Delivers unsent comments. It is mounted once, above every screen. */
export function useCommentOutbox() {
  const store = useStore();
  const showToast = useToast();
  const services = useServices();
  useEffect(
    () =>
      startCommentOutbox({
        store,
        services,
        onFinalFailure: () => showToast({tone: 'error', message: FAILURE_TEXT}),
      }),
    [store, services, showToast],
  );
}
