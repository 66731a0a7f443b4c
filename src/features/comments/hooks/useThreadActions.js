import {throttle} from 'es-toolkit';
import {useMemo} from 'react';
import {useDispatch} from 'react-redux';

import {useToast} from '../../../components';
import {DOUBLE_TAP_TIMEOUT_MS} from '../../../theme';
import {draftChanged} from '../commentsSlice';
import {queueResolution} from '../outbox/queueResolution';
import {revealAttachedPart} from '../revealAttachedPart';
import {getThreadId} from '../threadIds';

/** Returns what a row can do with its thread. The object keeps its identity. */
export function useThreadActions(elementRef, inputRef) {
  const dispatch = useDispatch();
  const showToast = useToast();

  return useMemo(() => {
    function toggleResolution(thread) {
      const isResolved = thread.resolution === null;
      const change = {elementRef, thread, isResolved};
      dispatch(queueResolution(change));
      showToast({
        message: `Moved to ${isResolved ? 'Resolved' : 'Open'}.`,
        icon: isResolved ? 'check' : 'restore',
        action: {
          title: 'Undo',
          onPress: () =>
            dispatch(queueResolution({...change, isResolved: !isResolved})),
        },
      });
    }

    return {
      showPart(thread) {
        const message = dispatch(revealAttachedPart(thread, {isFramed: true}));
        if (message) {
          showToast({message});
        }
      },

      startReply(thread) {
        const {documentId} = elementRef;
        dispatch(draftChanged({documentId, threadId: getThreadId(thread)}));
        inputRef.current?.focus();
      },

      // The thread leaves its list, so the second tap of a double tap hits the next one.
      toggleResolution: throttle(toggleResolution, DOUBLE_TAP_TIMEOUT_MS, {
        edges: ['leading'],
      }),
    };
  }, [dispatch, elementRef, inputRef, showToast]);
}
