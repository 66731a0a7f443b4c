import {randomUUID} from 'node:crypto';

import {REGISTERED_SCOPES} from '../../dev/onshape/state/grants.js';
import {firestore} from '../../functions/admin.js';
import {BRACKET, createReview, expectRejection} from './support/comments.js';
import {
  cadControl,
  countCadCalls,
  createInvitedUser,
  createTestUser,
} from './support/index.js';

describe('postComment', () => {
  test('names the attached part in the CAD comment', async () => {
    const {postComment, listCadComments} = await createReview();
    const {cadCommentId} = await postComment(BRACKET);
    expect(await listCadComments()).toMatchObject([
      {id: cadCommentId, message: 'Too thin\n\nPart: Bracket L'},
    ]);
  });

  test('posts two deliberate comments with the same text', async () => {
    const {postComment, listCadComments, injectPostFault} =
      await createReview();
    await postComment();
    const id = randomUUID();
    await injectPostFault({status: 503});
    await expectRejection(postComment({id}), 'cad/unavailable');
    await postComment({id});
    expect(await listCadComments()).toHaveLength(2);
  });

  test('does not post again after Onshape’s reply is lost', async () => {
    const {postComment, listCadComments, injectPostFault} =
      await createReview();
    const id = randomUUID();
    await injectPostFault({dropReply: true});
    await expectRejection(postComment({id}), 'cad/unavailable');
    const {cadCommentId} = await postComment({id});
    expect(await listCadComments()).toMatchObject([{id: cadCommentId}]);
  });

  test('posts once for two overlapping attempts', async () => {
    const {postComment, listCadComments, injectPostFault} =
      await createReview();
    const id = randomUUID();
    await injectPostFault({delayMs: 500});
    await Promise.allSettled([postComment({id}), postComment({id})]);
    expect(await listCadComments()).toHaveLength(1);
  });

  test('posts on the document when the element has been deleted', async () => {
    const {postComment, listCadComments} = await createReview();
    await postComment({elementId: 'e'.repeat(24)});
    expect(await listCadComments()).toMatchObject([{elementId: null}]);
  });

  test('edits the comment whose response was lost', async () => {
    const {postComment, listCadComments, injectPostFault} = await createReview({
      scopes: REGISTERED_SCOPES,
    });
    const id = randomUUID();
    await injectPostFault({dropReply: true});
    await expectRejection(postComment({id}), 'cad/unavailable');
    await postComment({id, text: 'Too thick'});
    expect(await listCadComments()).toMatchObject([{message: 'Too thick'}]);
  });

  test.each([
    ['assembly', 'M8/+.Mq'],
    ['partStudio', null],
  ])(
    'in an element of kind %s, sends the point and the occurrence %s',
    async (elementKind, elementOccurrence) => {
      const {postComment, listCadComments} = await createReview();
      await postComment({...BRACKET, elementKind});
      expect(await listCadComments()).toMatchObject([
        {elementOccurrence, coordinates: {x: 0, y: 0, z: 1}},
      ]);
    },
  );

  test('keeps the element but drops the anchors after status 400', async () => {
    const {postComment, listCadComments, injectPostFault} =
      await createReview();
    await injectPostFault({status: 400});
    await postComment({...BRACKET, elementKind: 'assembly'});
    expect(await listCadComments()).toMatchObject([
      {
        elementId: expect.any(String),
        elementOccurrence: null,
        coordinates: null,
      },
    ]);
  });

  test('posts on the version that is being viewed', async () => {
    const {author, postComment, listCadComments} = await createReview();
    const [{versionId}] = author.documents.gearDrive.versions;
    await postComment({versionId});
    expect(await listCadComments()).toMatchObject([{versionId}]);
  });

  test('notifies the document’s open session', async () => {
    const {author, documentId, postComment} = await createReview();
    await author.callWithToken('createSession', {documentIds: [documentId]});
    await postComment();
    const {docs} = await firestore
      .collection('sessions')
      .where('hostId', '==', author.id)
      .get();
    expect(docs[0].get('commentEventCount')).toBe(1);
  });

  test('refuses a user without comment permission', async () => {
    const {documentId, postComment} = await createReview();
    const reader = await createTestUser();
    await cadControl.shareDocument(documentId, reader.cadAccount.id, ['READ']);
    await expectRejection(postComment({}, reader), 'comment/not-permitted');
  });

  test('refuses the comment id of another user', async () => {
    const review = await createReview();
    const id = randomUUID();
    await review.postComment({id});
    const supplier = await createInvitedUser(review);
    await expectRejection(
      review.postComment({id}, supplier),
      'request/invalid',
    );
  });

  test.each([
    ['blank text', {text: ' \n'}],
    ['2,001 characters', {text: 'x'.repeat(2001)}],
    ['an id that is not a UUID', {id: 'a/b'}],
  ])('refuses %s', async (_title, fields) => {
    const {postComment} = await createReview();
    await expectRejection(postComment(fields), 'request/invalid');
  });
});

describe('postComment after a crash that followed the CAD post', () => {
  async function createCrashedAttempt(ageMs) {
    const review = await createReview();
    const id = randomUUID();
    await review.postComment({id});
    await firestore.doc(`comments/${id}`).update({
      cadCommentId: null,
      isSending: true,
      attemptedAt: new Date(Date.now() - ageMs),
    });
    return {...review, id};
  }

  test('reports the remaining time of the lease', async () => {
    const {id, postComment} = await createCrashedAttempt(100_000);
    const {code, details} = await postComment({id}).catch(error => error);
    expect(code).toBe('comment/lease-held');
    expect(details.retryAfterMs).toBeGreaterThan(100_000);
    expect(details.retryAfterMs).toBeLessThanOrEqual(200_000);
  });

  test('confirms the first post once the lease has expired', async () => {
    const {id, postComment, listCadComments} =
      await createCrashedAttempt(300_000);
    const {cadCommentId} = await postComment({id});
    expect(await listCadComments()).toMatchObject([{id: cadCommentId}]);
  });
});

describe('listComments', () => {
  test('gives a collaborator the text as typed, with its part', async () => {
    const review = await createReview();
    const text = 'Ask [~Ada:1]';
    await review.postComment({text, ...BRACKET});
    const supplier = await createInvitedUser(review);
    expect(await review.listComments(supplier)).toMatchObject([
      {authorName: 'Designer', text, ...BRACKET},
    ]);
  });

  test('refuses a user without access to the document', async () => {
    const {listComments} = await createReview();
    await expectRejection(
      listComments(await createTestUser()),
      'cad/no-access',
    );
  });

  test('counts the replies of each comment', async () => {
    const {documentId, listComments} = await createReview();
    const parent = await cadControl.addComment(documentId, {message: 'First'});
    await cadControl.addComment(documentId, {message: 'Second'});
    await cadControl.addComment(documentId, {
      message: 'Re',
      parentId: parent.id,
    });
    expect(await listComments()).toMatchObject([
      {text: 'First', replyCount: 1},
      {text: 'Second', replyCount: 0},
    ]);
  });

  test('lists 1,000 answered comments in order with 5 CAD calls', async () => {
    const {author, documentId, listComments} = await createReview();
    const messages = Array.from({length: 1000}, (_value, index) => `#${index}`);
    for (const message of messages) {
      const {id} = await cadControl.addComment(documentId, {message});
      await cadControl.addComment(documentId, {message: 'Re', parentId: id});
    }
    let comments;
    const callCount = await countCadCalls(author, async () => {
      comments = await listComments();
    });
    expect(comments.map(comment => comment.text)).toEqual(messages);
    expect(callCount).toBe(5);
  });
});
