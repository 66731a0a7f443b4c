import {
  detachFinished,
  replyDetached,
  selectSubmittingId,
} from '../commentsSlice';

/**
 * Sends the outbox entry `id` as a new thread. Its new id is on disk before the first
 * request, because a restart would otherwise offer to post it once more.
 */
export function detachReply(id) {
  return async (dispatch, getState, {crashLog, createUuid, flushState}) => {
    if (selectSubmittingId(getState())) {
      return;
    }
    dispatch(replyDetached({id, newId: createUuid()}));
    await flushState().catch(crashLog.recordError);
    dispatch(detachFinished());
  };
}
