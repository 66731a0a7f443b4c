import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'react-redux';

import {useToast} from '../../../components';
import {useServices} from '../../../services';
import {useWriteAccessRedirect, useWriteAccessRequest} from '../../cadLink';
import {
  needsWriteAccess,
  selectOutbox,
  writeAccessGranted,
} from '../commentsSlice';
import {getWriteAccessReason} from '../getWriteAccessReason';
import {startCommentOutbox} from '../outbox/startCommentOutbox';

const SUBJECTS_BY_TYPE = {
  comment: 'A comment',
  picture: 'A picture',
  resolution: 'A change to a comment',
};

/** Delivers the outbox. It is mounted once, above every screen. */
export function useCommentOutbox() {
  const store = useStore();
  const showToast = useToast();
  const services = useServices();
  const requestWriteAccess = useWriteAccessRequest();

  const reportFailure = useEffectEvent(entry => {
    const subject = SUBJECTS_BY_TYPE[entry.type];
    if (!needsWriteAccess(entry)) {
      showToast({
        tone: 'error',
        message: `${subject} didn’t reach Onshape. It’s kept in Settings, under Unsent comments.`,
      });
      return;
    }
    // It may report a resolution that has now been refused.
    showToast(null);
    // An earlier entry that is still waiting has already opened the request.
    if (selectOutbox(store.getState()).filter(needsWriteAccess).length === 1) {
      // Comments are written in Space, which is dark.
      requestWriteAccess({reason: getWriteAccessReason(entry), scheme: 'dark'});
    }
  });

  useWriteAccessRedirect(() => store.dispatch(writeAccessGranted()));

  useEffect(
    () =>
      startCommentOutbox({
        store,
        services,
        onFinalFailure: entry => reportFailure(entry),
      }),
    [store, services],
  );
}
