import {format} from 'date-fns';

import {getAuthorName} from '../../comments';
import {formatDuration} from '../formatRemainingTime';

export const ROLE_TITLES = {host: 'Host', guest: 'Guest'};
export const MISSED_END_NOTE =
  'Anyone who joined while this phone was away isn’t listed.';
/** Returns text such as "9 Jan 2027, 10:05 to 10:40 · 35 min". */
export function formatPeriod({startedAt, endedAt}) {
  const start = format(startedAt, 'd MMM yyyy, HH:mm');
  return `${start} to ${format(endedAt, 'HH:mm')} · ${formatDuration(endedAt - startedAt)}`;
}

function describeState({resolution, syncState}) {
  if (!resolution) {
    return syncState === 'saved' ? 'Still open' : 'Not sent yet';
  }
  return resolution.resolverName
    ? `Resolved by ${resolution.resolverName}`
    : 'Resolved';
}

/** Returns the `{title, detail, text}` of a thread of a SummaryContent. */
export function createThreadEntry(thread) {
  const {documentName, partName, text} = thread;
  return {
    title: getAuthorName(thread),
    detail: [documentName, partName, describeState(thread)]
      .filter(Boolean)
      .join(' · '),
    text,
  };
}
