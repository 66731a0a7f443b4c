import {answerAuthorization, createUniqueName} from './support/account.js';
import {getCommentRow, openComments, sendComment} from './support/comments.js';
import {
  cadControl,
  expect,
  getButton,
  restartApp,
  test,
} from './support/fixtures.js';
import {
  grantWriteAccess,
  PICTURE_BASE64,
  placeGearDrive,
  startReview,
  storePictureDraft,
} from './support/threads.js';

test.describe('write access', {tag: '@review'}, () => {
  test('a resolution survives declining, denying, a restart and another account', async ({
    startApp,
  }) => {
    const {page, cadAccount, addCadComment, listEvents} =
      await startReview(startApp);
    const otherAccount = await cadControl.createAccount({
      name: createUniqueName(),
    });
    await addCadComment('Too thin.');
    await placeGearDrive(page);
    await openComments(page);

    await getButton(page, 'Resolve').tap();
    await expect(page.getByRole('dialog')).toContainText('resolving a comment');
    await getButton(page, 'Not now').tap();

    await getButton(page, 'Allow').tap();
    await getButton(page, 'Continue to Onshape').tap();
    await answerAuthorization(page, 'Deny');
    await page.getByText('Write access wasn’t allowed').waitFor();

    await getButton(page, 'Allow').tap();
    await grantWriteAccess(page, otherAccount);
    await page.getByText('a different Onshape account').waitFor();
    expect(await listEvents()).toEqual(['create: Too thin.']);

    await restartApp(page);
    await getButton(page, 'Settings').tap();
    await page.getByRole('button', {name: 'Unsent comments'}).tap();
    await getButton(page, 'Allow').tap();
    await grantWriteAccess(page, cadAccount);

    await expect
      .poll(listEvents)
      .toEqual(['create: Too thin.', 'resolve: Too thin.']);
  });

  test('is requested once, for a picture whose text is already posted', async ({
    startApp,
  }) => {
    const review = await startReview(startApp);
    const {page, cadAccount, documentId, listEvents} = review;
    await storePictureDraft(review);
    await placeGearDrive(page);
    await openComments(page);

    await sendComment(page, 'This bore.');
    await expect(page.getByRole('dialog')).toContainText('attaching a picture');
    expect(await listEvents()).toEqual(['create: This bore.']);
    await grantWriteAccess(page, cadAccount);
    await expect(getCommentRow(page, 'This bore.')).toContainText('Saved');
    await getButton(page, 'Resolve').tap();

    await expect
      .poll(listEvents)
      .toEqual([
        'create: This bore.',
        'attach: This bore.',
        'resolve: This bore.',
      ]);
    expect(await cadControl.listComments(documentId)).toMatchObject([
      {attachment: {base64: PICTURE_BASE64}},
    ]);
  });

  test('is requested when a post is refused for its scope', async ({
    startApp,
  }) => {
    const {page, cadAccount, listEvents} = await startReview(startApp, {
      needsWriteScopeToComment: true,
    });
    await placeGearDrive(page);
    await openComments(page);

    await sendComment(page, 'Too thin.');
    await grantWriteAccess(page, cadAccount);

    await expect.poll(listEvents).toEqual(['create: Too thin.']);
  });
});
