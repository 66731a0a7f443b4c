import {randomUUID} from 'node:crypto';
import sharp from 'sharp';

import {createPictureBase64} from '../../dev/onshape/__fixtures__/createPictureBase64.js';
import {
  createReview,
  createThread,
  expectRejection,
  PICTURE_BASE64,
} from './support/comments.js';
import {cadControl, createInvitedUser} from './support/index.js';

const READ_ONLY = {scopes: ['OAuth2Read']};

describe('a reply', () => {
  test.each(['threadId', 'id'])(
    'addressed by %s is listed only in its thread',
    async field => {
      const thread = await createThread();
      const id = randomUUID();
      await thread.postComment({id, threadId: thread[field], text: 'Re'});
      expect(await thread.listReplies()).toMatchObject([{id, text: 'Re'}]);
      expect(await thread.listComments()).toMatchObject([{replyCount: 1}]);
    },
  );

  test('to a deleted thread is refused', async () => {
    const {threadId, postComment} = await createThread();
    await cadControl.deleteComment(threadId);
    await expectRejection(postComment({threadId}), 'comment/deleted');
  });

  test('in an unshared document is refused for its access', async () => {
    const {author, documentId, threadId, postComment} = await createThread();
    await cadControl.unshareDocument(documentId, author.cadAccount.id);
    await expectRejection(postComment({threadId}), 'cad/no-access');
  });
});

describe('setThreadResolution', () => {
  test('lists who resolved the thread, and when', async () => {
    const thread = await createThread();
    await thread.resolveThread();
    const [{resolved}] = await thread.listCadComments();
    expect(await thread.listComments()).toMatchObject([
      {resolution: {resolverName: 'Designer', resolvedAt: resolved.time}},
    ]);
  });

  test('lists a reopened thread as open', async () => {
    const {resolveThread, listComments} = await createThread();
    await resolveThread();
    await resolveThread({isResolved: false});
    expect(await listComments()).toMatchObject([{resolution: null}]);
  });

  test('needs no write scope for a thread that is already resolved', async () => {
    const thread = await createThread(READ_ONLY);
    await cadControl.setCommentResolution(thread.threadId, true);
    await thread.resolveThread();
    expect(await thread.listEventTypes()).toEqual(['create', 'resolve']);
  });

  test('does not undo a reopening that precedes its retry', async () => {
    const {threadId, resolveThread, injectPostFault} = await createThread();
    const id = randomUUID();
    await injectPostFault({dropReply: true});
    await expectRejection(resolveThread({id}), 'cad/unavailable');
    await cadControl.setCommentResolution(threadId, false);
    expect(await resolveThread({id})).toMatchObject({resolution: null});
  });

  test('refuses a user whom Onshape does not allow to resolve', async () => {
    const thread = await createThread();
    const supplier = await createInvitedUser(thread);
    expect(await thread.listComments(supplier)).toMatchObject([
      {canResolve: false},
    ]);
    await expectRejection(
      thread.resolveThread({}, supplier),
      'comment/resolve-not-permitted',
    );
  });
});

describe('attachCommentPicture', () => {
  test('uploads the bytes unchanged', async () => {
    const {attachPicture, listCadComments} = await createThread();
    await attachPicture();
    expect(await listCadComments()).toMatchObject([
      {attachment: {base64: PICTURE_BASE64, mimeType: 'image/png'}},
    ]);
  });

  test('uploads once for two overlapping attempts', async () => {
    const {author, attachPicture, listEventTypes} = await createThread();
    await cadControl.injectFault(author.cadAccount.id, {delayMs: 500});
    await Promise.allSettled([attachPicture(), attachPicture()]);
    expect(await listEventTypes()).toEqual(['create', 'attach']);
  });

  test('refuses the comment of another user', async () => {
    const thread = await createThread();
    const supplier = await createInvitedUser(thread);
    await expectRejection(
      thread.attachPicture(PICTURE_BASE64, supplier),
      'request/invalid',
    );
  });

  test.each([
    ['an SVG', btoa('<svg/>'), 'comment/picture-unreadable'],
    ['more than 6 MB', 'A'.repeat(8_000_004), 'request/invalid'],
  ])('refuses %s', async (_title, pictureBase64, expectedCode) => {
    const {attachPicture} = await createThread();
    await expectRejection(attachPicture(pictureBase64), expectedCode);
  });
});

describe('getCommentPicture', () => {
  async function downloadAttachment(base64) {
    const {author, documentId, listComments} = await createReview();
    await cadControl.addComment(documentId, {
      message: 'This bore',
      attachment: {base64, fileName: 'Bore v1.2.PNG'},
    });
    const [comment] = await listComments();
    return author.callOperation('getCommentPicture', comment);
  }

  test('scales an attachment made in Onshape down to 2,048 pixels', async () => {
    const {pictureBase64} = await downloadAttachment(
      createPictureBase64({width: 4096, height: 64}),
    );
    expect(
      await sharp(Buffer.from(pictureBase64, 'base64')).metadata(),
    ).toMatchObject({format: 'jpeg', width: 2048, height: 32});
  });

  test('refuses a truncated picture', async () => {
    await expectRejection(
      downloadAttachment(PICTURE_BASE64.slice(0, 24)),
      'comment/picture-unreadable',
    );
  });
});

describe('without the write scope', () => {
  test.each([
    ['resolving', thread => thread.resolveThread()],
    ['attaching', thread => thread.attachPicture()],
    ['editing', ({id, postComment}) => postComment({id, text: 'Too thick'})],
  ])('%s requires write access', async (_title, sendChange) => {
    await expectRejection(
      sendChange(await createThread(READ_ONLY)),
      'cad/write-access-required',
    );
  });

  test('a post that Onshape refuses requires write access', async () => {
    const {postComment} = await createReview({needsWriteScopeToComment: true});
    await expectRejection(postComment(), 'cad/write-access-required');
  });
});
