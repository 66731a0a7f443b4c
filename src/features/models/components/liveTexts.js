import {format} from 'date-fns/format';

import {getErrorMessage} from '../../../errors';
import {formatCount, formatInteger} from '../../preferences';

const NO_BREAK_SPACE = '\u00a0';

export const LIVE_STATE_STYLES = {
  live: {label: 'Live', color: 'positive', icon: 'check-circle-outline'},
  updating: {label: 'Updating', color: 'warning', icon: 'sync'},
  stale: {label: 'Stale', color: 'error', icon: 'alert-circle-outline'},
};

const CONNECTION_SUMMARIES = {
  offline: 'You’re offline. Live updates resume when you reconnect.',
  unreachable: 'Can’t reach Dryfit. Live updates resume when it answers.',
  slow: 'The connection is slow, so edits take longer to appear.',
};

const STATE_SUMMARIES = {
  live: 'Edits in Onshape appear here within seconds.',
  updating: 'Getting the latest design from Onshape.',
  stale: 'What you see may not be the latest design.',
};

export function getSummaryText(liveState, connection) {
  return CONNECTION_SUMMARIES[connection] ?? STATE_SUMMARIES[liveState];
}

/** Such as '14 of 17 parts'. */
export function formatLoadedParts({partCount, missingPartCount}) {
  const loadedCount = formatInteger(partCount - missingPartCount);
  return `${loadedCount} of ${formatCount(partCount, 'part')}`;
}

function getCauseText(model) {
  const {state, errorCode, retryAt, isStreaming, elementRef} = model;
  if (retryAt) {
    const time = format(retryAt, 'p').replace(' ', NO_BREAK_SPACE);
    return `Onshape has asked Dryfit to wait. Updates resume at ${time}.`;
  }
  if (state === 'stale' && errorCode === 'network/unreachable') {
    return 'Showing the copy saved on this phone.';
  }
  if (errorCode) {
    return getErrorMessage({code: errorCode});
  }
  if (model.hasFailedRequests) {
    return 'Some didn’t download, and others are on their way.';
  }
  if (state === 'ready') {
    return elementRef.versionId ? 'A version never changes.' : 'Up to date.';
  }
  return state === 'loading' || isStreaming
    ? 'Downloading…'
    : 'Getting the latest edits…';
}

export function getModelStatusText(model) {
  if (model.missingPartCount === 0) {
    return getCauseText(model);
  }
  const causeText =
    model.errorCode === 'network/unreachable'
      ? 'The rest download when you’re connected.'
      : getCauseText(model);
  return `Showing ${formatLoadedParts(model)}. ${causeText}`;
}

export function getLastCheckText(checkedAt) {
  return checkedAt === null
    ? 'Not checked yet'
    : `Last checked at ${format(checkedAt, 'pp')}`;
}
