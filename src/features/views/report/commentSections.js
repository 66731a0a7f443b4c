import {format} from 'date-fns';
import {uniqBy} from 'es-toolkit';

import {fetchOpenThreads, getAuthorName} from '../../comments';
import {formatCount} from '../../preferences';

function createCommentEntry(comment) {
  const {createdAt, partName, text} = comment;
  return {
    title: getAuthorName(comment),
    detail: [format(createdAt, 'd MMM yyyy'), partName]
      .filter(Boolean)
      .join(' · '),
    text,
  };
}

/** Returns a Report's entries for the replies in a result of fetchThreadReplies. */
export function listReplyEntries({replies, missingReplyCount}) {
  const entries = replies.map(createCommentEntry);
  if (missingReplyCount > 0) {
    const countText = formatCount(missingReplyCount, 'reply', 'replies');
    entries.push({detail: `${countText} not included`});
  }
  return entries;
}

/** Resolves to a Report's section of open comments for each document of `models`. */
export function fetchCommentSections(models) {
  const documents = uniqBy(
    models.map(({elementRef}) => elementRef),
    ({documentId}) => documentId,
  );
  return dispatch =>
    Promise.all(
      documents.map(async ({documentId, documentName}) => {
        const {threads, cachedAt} = await dispatch(
          fetchOpenThreads(documentId),
        );
        return {
          title: `Open comments on ${documentName}`,
          note: cachedAt && `As of ${format(cachedAt, 'd MMM yyyy, HH:mm')}`,
          entries: threads.map(thread => ({
            ...createCommentEntry(thread),
            entries: listReplyEntries(thread),
          })),
        };
      }),
    );
}
