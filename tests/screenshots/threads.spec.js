import {
  getCommentField,
  getCommentRow,
  sendComment,
} from '../e2e/support/comments.js';
import {
  cadControl,
  getButton,
  restartApp,
  test,
} from '../e2e/support/fixtures.js';
import {selectPart} from '../e2e/support/space.js';
import {
  grantWriteAccess,
  placeGearDrive,
  sendReply,
  showList,
  startReview,
  storePictureDraft,
} from '../e2e/support/threads.js';
import {captureScreen} from './captureScreen.js';

const QUESTION = 'Open this bore to 22 H7.';

test('a thread from its picture to its resolution', async ({startApp}) => {
  const review = await startReview(startApp);
  const {page, cadAccount} = review;
  await storePictureDraft(review);
  await placeGearDrive(page);
  await selectPart(page, 'Bracket L');
  await getButton(page, 'Comment on this part').tap();
  await getCommentField(page).waitFor();
  await captureScreen(page, 'thread-draft-picture');

  await sendComment(page, QUESTION);
  await getButton(page, 'Not now').waitFor();
  await captureScreen(page, 'thread-write-access');
  await getButton(page, 'Not now').tap();
  await captureScreen(page, 'thread-write-access-declined');

  await getButton(page, 'Allow').tap();
  await grantWriteAccess(page, cadAccount);
  await getCommentRow(page, QUESTION).getByText('Saved').waitFor();
  await sendReply(page, QUESTION, 'Done in Main.');
  await page.getByText('Pending').waitFor({state: 'hidden'});
  await captureScreen(page, 'thread', {hasLandscape: true});

  await getButton(page, 'Open picture').tap();
  await captureScreen(page, 'thread-picture', {hasLandscape: true});
  await getButton(page, 'Close picture').tap();

  await getButton(page, 'Resolve').tap();
  await captureScreen(page, 'thread-none-open');
  await showList(page, 'Resolved');
  await getButton(page, 'Reply').tap();
  await captureScreen(page, 'thread-resolved');

  await cadControl.injectFault(cadAccount.id, {method: 'POST', status: 429});
  await sendComment(page, 'The drawing still says 20.');
  await getButton(page, 'Send now').waitFor();
  await captureScreen(page, 'thread-rate-limited');

  await cadControl.clearFaults(cadAccount.id);
  await cadControl.injectFault(cadAccount.id, {method: 'POST', status: 504});
  await getButton(page, 'Send now').tap();
  await getButton(page, 'Check now').waitFor();
  await captureScreen(page, 'thread-unconfirmed');

  await getButton(page, 'Reopen').tap();
  await restartApp(page);
  await getButton(page, 'Settings').tap();
  await page.getByRole('button', {name: 'Unsent comments'}).tap();
  await captureScreen(page, 'thread-unsent');
});
