import {canRetry} from './failurePolicy';
import {LoadStatus} from './loadState';

const {CURRENT, READING} = LoadStatus;

/** Reads the manifest of an idle model again if it was cached without its mates. */
export function startDueMatesRead(state, timestamp) {
  const {status, areMatesMissing, matesFailure, checkedMicroversionId} = state;
  return status === CURRENT &&
    areMatesMissing &&
    canRetry(matesFailure, timestamp)
    ? {...state, status: READING, triggerMicroversionId: checkedMicroversionId}
    : state;
}
