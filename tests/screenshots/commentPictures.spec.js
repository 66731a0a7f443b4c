import {
  commentOnPart,
  getCommentRow,
  sendComment,
} from '../e2e/support/comments.js';
import {
  attachDrawing,
  drawStroke,
  startDrawing,
} from '../e2e/support/drawing.js';
import {
  getButton,
  restartApp,
  setOffline,
  test,
} from '../e2e/support/fixtures.js';
import {endSession, startHost} from '../e2e/support/session.js';
import {chooseScale, selectPart, waitForSheet} from '../e2e/support/space.js';
import {WRITE_ACCESS} from '../e2e/support/threads.js';
import {captureScreen} from './captureScreen.js';

const QUESTION = 'Open this bore to 22 H7.';
const CIRCLE_POINTS = Array.from({length: 13}, (_value, index) => [
  0.36 + 0.09 * Math.cos((index * Math.PI) / 6),
  0.44 + 0.07 * Math.sin((index * Math.PI) / 6),
]);

test('a review from a drawing to its summary', async ({startApp}) => {
  const {page} = await startHost(options =>
    startApp({...options, ...WRITE_ACCESS}),
  );
  await commentOnPart(page, 'Controller', 'Can this move 10 mm inwards?');
  await selectPart(page, 'Bracket L');
  await getButton(page, 'Comment on this part').tap();
  await startDrawing(page);
  await drawStroke(page, CIRCLE_POINTS);
  await getButton(page, 'Arrow').tap();
  await drawStroke(page, [
    [0.75, 0.15],
    [0.6, 0.25],
    [0.46, 0.37],
  ]);
  await captureScreen(page, 'drawing', {hasLandscape: true});
  await attachDrawing(page);
  await sendComment(page, QUESTION);
  await getCommentRow(page, QUESTION).getByText('Saved').waitFor();
  await captureScreen(page, 'drawing-sent');

  await getButton(page, 'Close Comments').tap();
  await chooseScale(page, 'Desk 1:10');
  await captureScreen(page, 'marker-cluster');
  await getButton(page, '2 comments near Controller').tap();
  await waitForSheet(page);
  await getButton(getCommentRow(page, '10 mm'), 'Resolve').tap();
  await getButton(page, 'Close Comments').tap();

  await endSession(page);
  await page.getByLabel('Resolved: 1').waitFor();
  await captureScreen(page, 'summary', {hasLandscape: true});
});

test('a summary without comments', async ({startApp}) => {
  const {page} = await startHost(startApp);
  await endSession(page);
  await page.getByLabel('Opened: 0').waitFor();
  await restartApp(page);
  await page.getByLabel('Opened: 0').waitFor();
  await captureScreen(page, 'summary-empty');
  await setOffline(page, true);
  await captureScreen(page, 'summary-offline');
});
