import {randomUUID} from 'node:crypto';

import {createElementRef} from '../../../dev/onshape/controlClient.js';
import {cadControl, createTestUser} from './index.js';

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

export function expectRejection(promise, code) {
  return expect(promise).rejects.toMatchObject({code});
}
