import {resolutionQueued} from '../commentsSlice';
import {getThreadId} from '../threadIds';
import {createEntryFields} from './createEntryFields';

/** Resolves or reopens `thread` through the outbox. */
export function queueResolution({elementRef, thread, isResolved}) {
  return (dispatch, _getState, services) => {
    dispatch(
      resolutionQueued({
        ...createEntryFields(services, elementRef),
        type: 'resolution',
        threadId: getThreadId(thread),
        isResolved,
      }),
    );
  };
}
