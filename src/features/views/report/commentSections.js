import {format} from 'date-fns';
import {uniqBy} from 'es-toolkit';

import {fetchOpenThreads, getAuthorName} from '../../comments';
import {formatCount} from '../../preferences';

function createCommentEntry(comment) {
  const {createdAt, missingReplyCount, partName, replies} = comment;
  return {
    title: getAuthorName(comment),
    detail: [
      format(createdAt, 'd MMM yyyy'),
      partName,
      missingReplyCount > 0 &&
        `${formatCount(missingReplyCount, 'reply', 'replies')} not included`,
    ]
      .filter(Boolean)
      .join(' · '),
    text: comment.text,
    entries: replies?.map(createCommentEntry),
  };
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
          entries: threads.map(createCommentEntry),
        };
      }),
    );
}
