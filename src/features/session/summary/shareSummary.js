import {fetchThreadReplies} from '../../comments';
import {listReplyEntries, shareReport} from '../../views';
import {
  createThreadEntry,
  formatPeriod,
  MISSED_END_NOTE,
  ROLE_TITLES,
} from './summaryText';

const INCOMPLETE_NOTE =
  'Onshape couldn’t be reached, so comments may be missing.';

/** Resolves to a Report's entry for each of `threads`. It counts the replies that fail to load. */
function fetchThreadEntries(threads, {isCacheOnly}) {
  return async dispatch => {
    const results = await dispatch(
      fetchThreadReplies(threads, {isCacheOnly}),
    ).catch(() => dispatch(fetchThreadReplies(threads, {isCacheOnly: true})));
    return results.map(thread => ({
      ...createThreadEntry(thread),
      entries: listReplyEntries(thread),
    }));
  };
}

/** Shares a SummaryContent as a PDF, with the replies in its threads. */
export function shareSummary(content) {
  const {status, attendees, documentNames, hasMissedEnd, opened, resolved} =
    content;
  const isCacheOnly = status !== 'complete';
  const note = isCacheOnly && INCOMPLETE_NOTE;
  // A thread that is in both lists has its replies in the second.
  const openedThreads = opened.map(thread =>
    resolved.includes(thread)
      ? {...thread, replyCount: 0, replyEntries: []}
      : thread,
  );
  return async dispatch => {
    const fetchEntries = threads =>
      dispatch(fetchThreadEntries(threads, {isCacheOnly}));
    const sections = [
      {
        title: 'Who took part',
        note: hasMissedEnd && MISSED_END_NOTE,
        entries: attendees.map(({displayName, role}) => ({
          title: displayName,
          detail: ROLE_TITLES[role],
        })),
      },
      {
        title: 'Comments opened',
        note,
        entries: await fetchEntries(openedThreads),
      },
      {title: 'Comments resolved', note, entries: await fetchEntries(resolved)},
    ];
    await dispatch(
      shareReport({
        title: 'Session summary',
        headerLines: [documentNames.join(', '), formatPeriod(content)],
        models: [],
        views: [],
        sections,
      }),
    );
  };
}
