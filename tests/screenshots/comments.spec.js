import {
  getCommentField,
  getCommentRow,
  openComments,
  sendComment,
} from '../e2e/support/comments.js';
import {
  cadControl,
  getButton,
  openElement,
  setOffline,
  test,
} from '../e2e/support/fixtures.js';
import {placeModel, selectPart} from '../e2e/support/space.js';
import {captureScreen} from './captureScreen.js';

const YESTERDAY_MS = Date.now() - 24 * 3_600_000;

async function addSupplierThread(documentId) {
  const supplier = await cadControl.createAccount({name: 'Supplier'});
  const question = await cadControl.addComment(documentId, {
    accountId: supplier.id,
    message: 'Can the brackets go to 10 mm plate? We stock it.',
    createdAt: YESTERDAY_MS,
  });
  await cadControl.addComment(documentId, {
    message: 'Yes. Changing it now.',
    parentId: question.id,
  });
}

test('writing comments', async ({startApp}) => {
  const {page, cadAccount} = await startApp({samples: ['gearDrive']});
  await openElement(page, 'Gear drive');
  await placeModel(page);
  await openComments(page);
  await page.getByText('No comments yet').waitFor();
  await captureScreen(page, 'comments-empty');
  await getButton(page, 'Close Comments').tap();

  await addSupplierThread(cadAccount.documents.gearDrive.documentId);
  await selectPart(page, 'Bracket L');
  await openComments(page);
  await getCommentRow(page, 'Changing it now').waitFor();
  await sendComment(page, 'Check the gap to the gear after that.');
  await getCommentRow(page, 'Check the gap').getByText('Saved').waitFor();
  await captureScreen(page, 'comments', {hasLandscape: true});

  await cadControl.injectFault(cadAccount.id, {method: 'POST', status: 404});
  await page.getByRole('switch', {name: 'Attach selected part'}).tap();
  await sendComment(page, 'The bolts stay M10.');
  await getButton(page, 'Discard').waitFor();
  await captureScreen(page, 'comments-failed');

  await setOffline(page, true);
  await sendComment(page, 'Is the motor cable long enough?');
  await captureScreen(page, 'comments-offline');

  await getCommentField(page).fill(
    'This needs a longer explanation. '.repeat(62),
  );
  await captureScreen(page, 'comments-too-long');
});

test('reading comments without permission to write', async ({startApp}) => {
  const {page, cadAccount} = await startApp({samples: ['gearDrive']});
  const {documentId} = cadAccount.documents.gearDrive;
  await cadControl.shareDocument(documentId, cadAccount.id, ['READ', 'EXPORT']);
  await addSupplierThread(documentId);
  await cadControl.injectFault(cadAccount.id, {
    pathPattern: /comments/,
    status: 503,
  });
  await openElement(page, 'Gear drive');
  await placeModel(page);
  await openComments(page);
  await getButton(page, 'Reload').waitFor();
  await captureScreen(page, 'comments-error');

  await cadControl.clearFaults(cadAccount.id);
  await cadControl.injectFault(cadAccount.id, {
    pathPattern: /comments/,
    delayMs: 20_000,
    count: 1,
  });
  await getButton(page, 'Reload').tap();
  await captureScreen(page, 'comments-loading');

  await getCommentRow(page, 'Changing it now').waitFor();
  await captureScreen(page, 'comments-read-only');
});
