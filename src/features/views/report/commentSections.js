import {format} from 'date-fns';
import {uniqBy} from 'es-toolkit';

import {fetchThreads} from '../../comments';

/** A Comment as an entry of a Report's section. */
export function createCommentEntry(comment) {
  const {authorName, createdAt, partName, replyCount, text} = comment;
  const replies = `${replyCount} ${replyCount === 1 ? 'reply' : 'replies'}`;
  return {
    title: authorName ?? 'Onshape user',
    detail: [
      format(createdAt, 'd MMM yyyy'),
      partName,
      replyCount > 0 && replies,
    ]
      .filter(Boolean)
      .join(' · '),
    text,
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
      documents.map(async ({documentId, documentName}) => ({
        title: `Open comments on ${documentName}`,
        entries: (await dispatch(fetchThreads(documentId)))
          .filter(thread => !thread.resolution)
          .map(createCommentEntry),
      })),
    );
}
