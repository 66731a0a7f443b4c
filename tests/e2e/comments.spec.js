import {
  getCommentRow,
  getCommentsSheet,
  openComments,
  sendComment,
} from './support/comments.js';
import {
  cadControl,
  expect,
  getButton,
  openElement,
  restartApp,
  setOffline,
  test,
} from './support/fixtures.js';
import {placeModel, selectPart} from './support/space.js';

async function placeGearDrive(startApp, existingMessages = []) {
  const {page, cadAccount} = await startApp({samples: ['gearDrive']});
  const {documentId} = cadAccount.documents.gearDrive;
  for (const message of existingMessages) {
    await cadControl.addComment(documentId, {message});
  }
  await openElement(page, 'Gear drive');
  await placeModel(page);
  async function listCadMessages() {
    const comments = await cadControl.listComments(documentId);
    return comments.map(comment => comment.message);
  }
  return {page, cadAccount, documentId, listCadMessages};
}

test(
  'a comment written offline is pending, then saved in the CAD document',
  {tag: '@acceptance-09'},
  async ({startApp}) => {
    const {page, listCadMessages} = await placeGearDrive(startApp);
    await setOffline(page, true);
    await openComments(page);
    await sendComment(page, 'Check the gap.');
    await expect(getCommentRow(page, 'Check the gap.')).toContainText(
      'Pending',
    );
    expect(await listCadMessages()).toEqual([]);

    await setOffline(page, false);

    await expect(getCommentRow(page, 'Check the gap.')).toContainText('Saved');
    expect(await listCadMessages()).toEqual(['Check the gap.']);
  },
);

test('unsent comments survive a restart and are sent from Documents', async ({
  startApp,
}) => {
  const {page, listCadMessages} = await placeGearDrive(startApp);
  await setOffline(page, true);
  await openComments(page);
  await sendComment(page, 'First');
  await sendComment(page, 'Second');

  await restartApp(page);
  await page.getByRole('heading', {name: 'Documents', exact: true}).waitFor();
  await setOffline(page, false);

  await expect.poll(listCadMessages).toEqual(['First', 'Second']);
});

test('a marker’s line ends where the part was tapped, and the marker opens its comment', async ({
  startApp,
}) => {
  const {page} = await placeGearDrive(startApp);
  const tapPoint = await selectPart(page, 'Bracket L');
  await getButton(page, 'Comment on this part').tap();
  await sendComment(page, 'Too thin.');
  await getButton(page, 'Close Comments').tap();

  const marker = getButton(page, 'Comment 1 on Bracket L');
  const leaderLine = marker.locator('xpath=../preceding-sibling::*[1]');
  async function getCenter(locator) {
    const {x, y, width, height} = await locator.boundingBox();
    return {x: x + width / 2, y: y + height / 2};
  }
  async function measureLineEndOffset() {
    const start = await getCenter(marker);
    const middle = await getCenter(leaderLine);
    return Math.hypot(
      2 * middle.x - start.x - tapPoint.x,
      2 * middle.y - start.y - tapPoint.y,
    );
  }
  await expect.poll(measureLineEndOffset).toBeLessThan(3);

  await marker.tap();
  await expect(
    getButton(getCommentRow(page, 'Too thin.'), 'Show Bracket L'),
  ).toHaveText('1Bracket L');
});

test('during a session, a comment made in Onshape appears in the open sheet', async ({
  startApp,
}) => {
  const {page, cadAccount, documentId} = await placeGearDrive(startApp);
  await getButton(page, 'Session').tap();
  await getButton(page, 'Start session').tap();
  await getButton(page, 'End session').waitFor();
  await getButton(page, 'Close Session').tap();
  await expect
    .poll(() => cadControl.listWebhooks(cadAccount.id))
    .toHaveLength(1);
  await openComments(page);
  await page.getByText('No comments yet').waitFor();

  await cadControl.addComment(documentId, {message: 'We stock 10 mm.'});

  await expect(getCommentRow(page, 'We stock 10 mm.')).toBeVisible();
});

test('1,000 comments open at the newest with few rows mounted', async ({
  startApp,
}) => {
  const messages = Array.from(
    {length: 1000},
    (_value, index) => `Note ${index + 1}`,
  );
  const {page} = await placeGearDrive(startApp, messages);

  await openComments(page);

  await expect(getCommentRow(page, 'Note 1000')).toBeInViewport({ratio: 0.9});
  const rowCount = await getCommentsSheet(page).getByRole('listitem').count();
  expect(rowCount).toBeLessThan(60);
});
