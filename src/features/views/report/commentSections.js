import {format} from 'date-fns';
import {uniqBy} from 'es-toolkit';

import {fetchOpenThreads} from '../../comments';

function createCommentEntry(comment) {
  const {authorName, createdAt, missingReplyCount, partName, replies} = comment;
  const noun = missingReplyCount === 1 ? 'reply' : 'replies';
  return {
    title: authorName ?? 'Onshape user',
    detail: [
      format(createdAt, 'd MMM yyyy'),
      partName,
      missingReplyCount > 0 && `${missingReplyCount} ${noun} not included`,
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
