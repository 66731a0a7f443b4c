import {randomUUID} from 'node:crypto';

import {createReview, expectRejection} from './support/comments.js';
import {
  cadControl,
  createInvitedUser,
  createTestUser,
} from './support/index.js';
import {scanFirestore} from './support/scanFirestore.js';

/** Creates a comment with a view, and a second user who can read it. */
async function createCommentWithView(encodedView = randomUUID()) {
  const review = await createReview();
  const reader = await createInvitedUser(review);
  const id = randomUUID();
  const {cadCommentId} = await review.postComment({id, encodedView});
  return {
    ...review,
    reader,
    encodedView,
    cadCommentId,
    getView: (user, documentId = review.documentId) =>
      user.callOperation('getCommentView', {documentId, id}),
  };
}

test('a reader’s listing has the view', async () => {
  const {encodedView, listComments, reader} = await createCommentWithView();
  expect(await listComments(reader)).toMatchObject([
    {hasView: true, encodedView},
  ]);
});

test('a view that exceeds the listing’s limit is returned on request', async () => {
  const {encodedView, getView, listComments, reader} =
    await createCommentWithView('A'.repeat(150_000));

  expect(await listComments(reader)).toMatchObject([
    {hasView: true, encodedView: null},
  ]);
  expect(await getView(reader)).toEqual({encodedView});
});

test('rejects a view of over 200,000 characters', async () => {
  const {postComment} = await createReview();
  await expectRejection(
    postComment({encodedView: 'A'.repeat(200_001)}),
    'request/invalid',
  );
});

test('refuses the view to a user without CAD access, under either document’s id', async () => {
  const {getView} = await createCommentWithView();
  const outsider = await createTestUser({samples: ['wallBracket']});

  await expectRejection(getView(outsider), 'cad/no-access');
  await expectRejection(
    getView(outsider, outsider.documents.wallBracket.documentId),
    'comment/view-unavailable',
  );
});

test('stores no view for a comment that Onshape refuses', async () => {
  const {postComment} = await createReview();
  const encodedView = randomUUID();

  await expectRejection(
    postComment({encodedView}, await createTestUser()),
    'cad/no-access',
  );

  expect(await scanFirestore(encodedView)).toEqual([]);
});

test('refuses the view of a comment deleted in Onshape', async () => {
  const {cadCommentId, getView, reader} = await createCommentWithView();
  await cadControl.deleteComment(cadCommentId);

  await expectRejection(getView(reader), 'comment/deleted');
});

test('deleting the account removes the view and keeps the comment', async () => {
  const {author, encodedView, listComments, reader} =
    await createCommentWithView();

  await author.callFunction('deleteAccount');

  expect(await scanFirestore(encodedView)).toEqual([]);
  expect(await listComments(reader)).toMatchObject([
    {text: 'Too thin', hasView: false},
  ]);
});
