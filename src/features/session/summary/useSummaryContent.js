import {useState} from 'react';
import {useSelector} from 'react-redux';

import {useDocumentNames, useSessionEnd} from '../../../queries';
import {useIsOnline} from '../../../services';
import {useThreadListings} from '../../comments';
import {selectPendingEnds} from '../state/sessionSlice';
import {filterSessionThreads, getEndTime} from './sessionSummary';

// With a longer gap between its exit and the end, the phone missed part of the session.
const MAX_EXIT_GAP_MS = 60_000;

/**
 * A SessionSummary with its comments.
 *
 * @typedef {object} SummaryContent
 * @property {'offline'|'loading'|'failed'|'complete'} status Unless it is complete, the
 *   comments are those that the phone already had.
 * @property {?Error} error
 * @property {number} startedAt
 * @property {number} endedAt
 * @property {object[]} attendees
 * @property {boolean} hasMissedEnd If so, others can have joined unseen.
 * @property {string[]} documentNames Of the documents that the user can read.
 * @property {Thread[]} opened Each has its `documentId` and, if there are several
 *   documents, its `documentName`.
 * @property {Thread[]} resolved
 * @property {Function} retryFailed
 */

function getStatus({isOnline, isLoading, hasFailed}) {
  if (!isOnline) {
    return 'offline';
  }
  if (isLoading) {
    return 'loading';
  }
  return hasFailed ? 'failed' : 'complete';
}

/** Returns the SummaryContent of `summary`. It lists each document's comments anew. */
export function useSummaryContent(summary) {
  const {sessionId, startedAt, exitedAt, attendees, reviewedDocumentIds} =
    summary;
  const isOnline = useIsOnline();
  const isEndPending = useSelector(state =>
    selectPendingEnds(state).some(exit => exit.sessionId === sessionId),
  );
  // On the phone that ends a session, endQuery starts late, when Share is already enabled.
  const [isEndedHere] = useState(isEndPending);
  const endQuery = useSessionEnd(sessionId, {isEnabled: !isEndPending});
  const names = useDocumentNames(reviewedDocumentIds);
  const documents = useThreadListings(reviewedDocumentIds, {staleTimeMs: 0})
    .map((listing, index) => ({
      ...listing,
      id: reviewedDocumentIds[index],
      name: names[index],
    }))
    .filter(({query}) => query.error?.code !== 'cad/no-access');

  const queries = [endQuery, ...documents.map(({query}) => query)];
  const failedQueries = queries.filter(({isError}) => isError);
  const endedAt = getEndTime(summary, endQuery.data?.endedAt);
  const threads = documents.flatMap(document =>
    document.threads.map(thread => ({
      ...thread,
      documentId: document.id,
      documentName: documents.length > 1 ? document.name : null,
    })),
  );
  return {
    status: getStatus({
      isOnline,
      isLoading:
        documents.some(({query}) => query.isFetching) ||
        (endQuery.isFetching && !isEndedHere),
      hasFailed: failedQueries.length > 0,
    }),
    error: failedQueries[0]?.error ?? null,
    startedAt,
    endedAt,
    attendees,
    hasMissedEnd: Math.abs(exitedAt - endedAt) > MAX_EXIT_GAP_MS,
    documentNames: documents.map(({name}) => name).filter(Boolean),
    ...filterSessionThreads(threads, summary, endedAt),
    retryFailed: () => failedQueries.forEach(query => query.refetch()),
  };
}
