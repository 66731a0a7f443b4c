import {useStore} from 'react-redux';

import {useConfirm, useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {clearCommentRateLimits} from '../../../queries';
import {useServices} from '../../../services';
import {useWriteAccessRequest} from '../../cadLink';
import {
  editDraftChanged,
  entriesRemoved,
  entryRetried,
  selectOutbox,
} from '../commentsSlice';
import {getWriteAccessReason} from '../getWriteAccessReason';
import {findDelayingEntry} from '../outbox/blockingEntries';
import {detachReply} from '../outbox/detachReply';

const DISCARD_CONFIRMATIONS = {
  comment: {
    title: 'Discard this comment?',
    message: 'Dryfit stops sending it to Onshape, and its text is deleted.',
    confirmTitle: 'Discard comment',
  },
  thread: {
    title: 'Discard this comment and its replies?',
    message: 'Dryfit stops sending them to Onshape, and their text is deleted.',
    confirmTitle: 'Discard all',
  },
  picture: {
    title: 'Discard this picture?',
    message: 'The picture is deleted. The comment’s text was already sent.',
    confirmTitle: 'Discard picture',
  },
  resolution: {
    title: 'Discard this change?',
    message: 'The comment stays as it is in Onshape.',
    confirmTitle: 'Discard change',
  },
};

/** Returns what the user can do with the outbox entry `entry`. */
export function useEntryActions(entry) {
  const {dispatch, getState} = useStore();
  const requestConfirmation = useConfirm();
  const requestWriteAccess = useWriteAccessRequest();
  const showToast = useToast();
  const services = useServices();
  const {id, text} = entry;

  function resendEntry(entryId) {
    clearCommentRateLimits(services);
    dispatch(entryRetried(entryId));
  }

  return {
    retryEntry: () => resendEntry(id),

    skipRetryDelay: () =>
      resendEntry(findDelayingEntry(entry, selectOutbox(getState()))?.id),

    allowWriteAccess: () =>
      requestWriteAccess({reason: getWriteAccessReason(entry)}),

    sendAsNewThread: () => dispatch(detachReply(id)),

    editText: () => dispatch(editDraftChanged({id, text})),

    async copyText() {
      try {
        await services.sharing.copyText(text);
        showToast({tone: 'positive', message: 'Comment copied.'});
      } catch (error) {
        showToast({tone: 'error', message: getErrorMessage(error)});
      }
    },

    async discardEntry() {
      const dependents = selectOutbox(getState()).filter(
        ({threadId}) => threadId === id,
      );
      const hasReplies = dependents.some(({type}) => type === 'comment');
      const confirmation =
        DISCARD_CONFIRMATIONS[hasReplies ? 'thread' : entry.type];
      if (await requestConfirmation({...confirmation, isDestructive: true})) {
        dispatch(
          entriesRemoved([id, ...dependents.map(dependent => dependent.id)]),
        );
      }
    },
  };
}
