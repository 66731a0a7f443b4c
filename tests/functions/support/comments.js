import {randomUUID} from 'node:crypto';

import {createPictureBase64} from '../../../dev/onshape/__fixtures__/createPictureBase64.js';
import {createElementRef} from '../../../dev/onshape/controlClient.js';
import {REGISTERED_SCOPES} from '../../../dev/onshape/state/grants.js';
import {cadControl, createTestUser} from './index.js';

export const PICTURE_BASE64 = createPictureBase64();
export const BRACKET = {
  partId: 'M8/+.Mq',
  partName: 'Bracket L',
  partPoint: [0, 0, 1],
};

/** Creates the owner of a gear drive, and the comment calls on that document. */
export async function createReview(userOptions) {
  const author = await createTestUser({samples: ['gearDrive'], ...userOptions});
  const elementRef = createElementRef(author.documents.gearDrive);
  const {documentId} = elementRef;
  return {
    author,
    documentId,
    postComment: (fields, user = author) =>
      user.callOperation('postComment', {
        ...elementRef,
        id: randomUUID(),
        text: 'Too thin',
        partId: null,
        partName: null,
        partPoint: null,
        ...fields,
      }),
    listComments: async (user = author) =>
      (await user.callOperation('listComments', {documentId})).comments,
    listCadComments: () => cadControl.listComments(documentId),
    listEventTypes: async () =>
      (await cadControl.listCommentEvents(documentId)).map(({type}) => type),
    injectPostFault: fault =>
      cadControl.injectFault(author.cadAccount.id, {
        method: 'POST',
        count: 1,
        ...fault,
      }),
  };
}

/** Creates a review with one posted comment, and the calls on its thread. */
export async function createThread(userOptions = {scopes: REGISTERED_SCOPES}) {
  const review = await createReview(userOptions);
  const {author, documentId} = review;
  const id = randomUUID();
  const {cadCommentId: threadId} = await review.postComment({id});
  return {
    ...review,
    id,
    threadId,
    listReplies: async () =>
      (
        await author.callOperation('listReplies', {
          documentId,
          cadThreadId: threadId,
        })
      ).comments,
    resolveThread: (fields, user = author) =>
      user.callOperation('setThreadResolution', {
        id: randomUUID(),
        documentId,
        threadId,
        isResolved: true,
        ...fields,
      }),
    attachPicture: (pictureBase64 = PICTURE_BASE64, user = author) =>
      user.callOperation('attachCommentPicture', {
        id,
        documentId,
        pictureBase64,
      }),
  };
}

export function expectRejection(promise, code) {
  return expect(promise).rejects.toMatchObject({code});
}
