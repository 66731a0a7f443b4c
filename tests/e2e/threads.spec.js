import {getCommentRow, openComments, sendComment} from './support/comments.js';
import {
  cadControl,
  expect,
  getButton,
  openElement,
  restartApp,
  setOffline,
  test,
} from './support/fixtures.js';
import {startHostAndGuest} from './support/session.js';
import {placeModel, selectPart} from './support/space.js';
import {openStructure} from './support/structure.js';
import {
  getImageWidth,
  PICTURE_BASE64,
  placeGearDrive,
  sendReply,
  showList,
  startReview,
  WRITE_ACCESS,
} from './support/threads.js';

const QUESTION = 'Can this be 10 mm?';
const COMMENT_POST = {method: 'POST', pathPattern: /comments/};

test.describe('threads', {tag: '@review'}, () => {
  test('a guest’s question gets the host’s reply, and loses its marker when resolved', async ({
    startApp,
  }) => {
    const {host, guest} = await startHostAndGuest(options =>
      startApp({...options, ...WRITE_ACCESS}),
    );
    await selectPart(guest.page, 'Bracket L');
    await getButton(guest.page, 'Comment on this part').tap();
    await sendComment(guest.page, QUESTION);
    const hostMarker = getButton(host.page, 'Comment 1 on Bracket L');

    await hostMarker.tap();
    await sendReply(host.page, QUESTION, 'Done in Main.');
    await expect(getCommentRow(guest.page, QUESTION)).toContainText(
      'Done in Main.',
    );
    await getButton(guest.page, 'Resolve').tap();

    await expect(hostMarker).toHaveCount(0);
    await showList(host.page, 'Resolved');
    await expect(getCommentRow(host.page, QUESTION)).toContainText(
      'Resolved by Supplier',
    );
  });

  test('a reply, a resolution and a reopening made offline arrive in order after a restart', async ({
    startApp,
  }) => {
    const {page, addCadComment, listEvents} = await startReview(
      startApp,
      WRITE_ACCESS,
    );
    await addCadComment(QUESTION);
    await placeGearDrive(page);
    await openComments(page);
    await getCommentRow(page, QUESTION).waitFor();
    await setOffline(page, true);

    await sendReply(page, QUESTION, 'Yes.');
    await getButton(page, 'Resolve').tap();
    await showList(page, 'Resolved');
    await getButton(page, 'Reopen').tap();
    await page.getByText('No resolved comments').waitFor();
    await restartApp(page);
    await setOffline(page, false);

    await expect
      .poll(listEvents)
      .toEqual([
        `create: ${QUESTION}`,
        'create: Yes.',
        `resolve: ${QUESTION}`,
        `reopen: ${QUESTION}`,
      ]);
  });

  test('a reply to a thread deleted in Onshape can be sent as a new comment', async ({
    startApp,
  }) => {
    const {page, documentId, addCadComment} = await startReview(startApp);
    const question = await addCadComment(QUESTION);
    await placeGearDrive(page);
    await openComments(page);
    await getCommentRow(page, QUESTION).waitFor();
    await setOffline(page, true);
    await sendReply(page, QUESTION, 'Yes.');
    await cadControl.deleteComment(question.id);
    await setOffline(page, false);

    await expect(getCommentRow(page, QUESTION)).toHaveCount(0);
    await getButton(page, 'Send as new').tap();

    await expect
      .poll(() => cadControl.listComments(documentId))
      .toMatchObject([{message: 'Yes.', parentId: null}]);
  });

  test('a comment on a subassembly has an occurrence and a marker', async ({
    startApp,
  }) => {
    const {page, documentId} = await startReview(startApp);
    await placeGearDrive(page);
    const structureSheet = await openStructure(page);
    await structureSheet.getByText('Output stage').tap();
    await getButton(page, 'Close Structure').tap();

    await getButton(page, 'Comment on this part').tap();
    await sendComment(page, 'Too tall.');

    await expect(getButton(page, 'Comment 1 on Output stage')).toBeVisible();
    await expect
      .poll(() => cadControl.listComments(documentId))
      .toMatchObject([
        {
          message: 'Too tall.\n\nPart: Output stage',
          elementOccurrence: expect.stringMatching(/^M[^.]+$/),
        },
      ]);
  });

  test('an attachment made in Onshape opens full screen', async ({
    startApp,
  }) => {
    const {page, addCadComment} = await startReview(startApp);
    await addCadComment('This bore.', {attachment: {base64: PICTURE_BASE64}});
    await placeGearDrive(page);
    await openComments(page);

    await getButton(page, 'Open picture').tap();

    const viewer = page.getByRole('dialog');
    await expect.poll(() => getImageWidth(viewer)).toBeGreaterThan(0);
    expect((await viewer.locator('img').boundingBox()).width).toBe(
      page.viewportSize().width,
    );
  });

  test('1,000 threads with replies cost at most 10 CAD calls to the first screen', async ({
    startApp,
  }) => {
    const {page, cadAccount, addCadComment} = await startReview(startApp);
    await placeGearDrive(page);
    for (let number = 1; number <= 1000; number++) {
      const {id} = await addCadComment(`Note ${number}`);
      if (number > 800) {
        await addCadComment(`Answer ${number}`, {parentId: id});
      }
    }
    const earlierCalls = await cadControl.listCalls(cadAccount.id);

    await openComments(page);

    await expect(page.getByText('Answer 1000')).toBeInViewport();
    const calls = await cadControl.listCalls(cadAccount.id);
    expect(calls.length - earlierCalls.length).toBeLessThanOrEqual(10);
  });

  test('Edit and Send after a lost response and failed listings leave one comment', async ({
    startApp,
  }) => {
    const {page, cadAccount, documentId} = await startReview(
      startApp,
      WRITE_ACCESS,
    );
    await placeGearDrive(page);
    await openComments(page);
    await page.getByText('No comments yet').waitFor();
    await cadControl.injectFault(cadAccount.id, {
      ...COMMENT_POST,
      dropReply: true,
      count: 1,
    });
    await cadControl.injectFault(cadAccount.id, {
      pathPattern: /comments/,
      status: 404,
    });
    await sendComment(page, 'Too thin.');
    await getButton(page, 'Edit').tap();
    expect(await cadControl.listComments(documentId)).toHaveLength(1);
    await cadControl.clearFaults(cadAccount.id);

    await sendComment(page, 'Too thin by 2 mm.');

    await expect(getCommentRow(page, 'Too thin')).toContainText('Saved');
    expect(await cadControl.listComments(documentId)).toMatchObject([
      {message: 'Too thin by 2 mm.'},
    ]);
  });

  test('a comment that waits after a 429 shows the reason, and Send now delivers it', async ({
    startApp,
  }) => {
    const {page, cadAccount, listEvents} = await startReview(startApp);
    await placeGearDrive(page);
    await openComments(page);
    await cadControl.injectFault(cadAccount.id, {
      ...COMMENT_POST,
      status: 429,
      retryAfterSeconds: 3600,
      count: 1,
    });
    await sendComment(page, 'Too thin.');
    const row = getCommentRow(page, 'Too thin.');
    await expect(row).toContainText(
      /Pending.*Onshape has asked Dryfit to wait/,
    );

    await getButton(row, 'Send now').tap();

    await expect(row).toContainText('Saved');
    expect(await listEvents()).toEqual(['create: Too thin.']);
  });

  test('Unsent comments names the document of each', async ({startApp}) => {
    const {page, cadAccount} = await startReview(startApp, {
      samples: ['gearDrive', 'wallBracket'],
    });
    await cadControl.injectFault(cadAccount.id, {...COMMENT_POST, status: 503});
    for (const [documentName, text] of [
      ['Gear drive', 'Too thin.'],
      ['Wall bracket', 'Too short.'],
    ]) {
      await openElement(page, documentName);
      await placeModel(page);
      await openComments(page);
      await sendComment(page, text);
      await restartApp(page);
    }
    await setOffline(page, true);

    await getButton(page, 'Settings').tap();
    await page.getByRole('button', {name: 'Unsent comments'}).tap();

    await expect(page.getByRole('listitem')).toHaveText([
      /Gear drive.*Too thin/,
      /Wall bracket.*Too short/,
    ]);
  });
});
