import {getCommentRow, openComments, sendComment} from './support/comments.js';
import {
  cadControl,
  expect,
  getButton,
  restartApp,
  setOffline,
  test,
} from './support/fixtures.js';
import {
  endSession,
  openSessionSheet,
  startHost,
  startHostAndGuest,
} from './support/session.js';
import {waitForSheet} from './support/space.js';
import {WRITE_ACCESS} from './support/threads.js';
import {openPrintedPage} from './support/views.js';

function getRows(page, listName) {
  return page.getByRole('list', {name: listName}).getByRole('listitem');
}

test.describe('the session summary', {tag: '@review'}, () => {
  test('is the same for the host and for a guest who was away at the end', async ({
    startApp,
  }) => {
    const {host, guest} = await startHostAndGuest(options =>
      startApp({...options, ...WRITE_ACCESS}),
    );
    const {documentId} = host.cadAccount.documents.gearDrive;
    await openComments(guest.page);
    await sendComment(guest.page, 'Can this be 10 mm?');
    await getCommentRow(guest.page, '10 mm').getByText('Saved').waitFor();
    await guest.page.goto('about:blank');
    await openComments(host.page);
    await getButton(host.page, 'Resolve').tap();
    await sendComment(host.page, 'Send a <b>quote</b>.');
    await getCommentRow(host.page, 'quote').getByText('Saved').waitFor();
    await getButton(host.page, 'Close Comments').tap();

    await Promise.all([
      host.page.waitForResponse(response =>
        response.url().endsWith('/endSession'),
      ),
      endSession(host.page),
    ]);
    await cadControl.addComment(documentId, {message: 'After the end.'});
    await restartApp(guest.page);

    for (const {page} of [host, guest]) {
      await expect(getButton(page, 'Share PDF')).toBeEnabled();
      await expect(getRows(page, 'Who took part')).toHaveText([
        /DesignerHost/,
        /SupplierGuest/,
      ]);
      await expect(getRows(page, 'Comments opened')).toHaveText([
        /10 mm.*Supplier/,
        /quote.*Designer · Still open/,
      ]);
      await expect(getRows(page, 'Comments resolved')).toHaveText([
        /10 mm.*Resolved by Designer/,
      ]);
    }
    await getButton(guest.page, 'Share PDF').tap();
    const report = await openPrintedPage(guest.page);
    await expect(report.locator('body')).toContainText(
      /Gear drive.*Who took part.*Supplier.*Comments opened.*Send a <b>quote<\/b>.*Comments resolved.*10 mm/s,
    );
  });

  test('keeps a comment that is delivered after an offline end', async ({
    startApp,
  }) => {
    const {page} = await startHost(startApp);
    await setOffline(page, true);
    await openComments(page);
    await sendComment(page, 'Too thin.');
    await getButton(page, 'Close Comments').tap();
    await endSession(page);
    await expect(page.getByText(/comments may be missing/)).toBeVisible();
    await expect(getRows(page, 'Comments opened')).toHaveText([
      /Too thin.*Not sent yet/,
    ]);
    await waitForSheet(page);
    await getButton(page, 'Close Session summary').tap();

    await setOffline(page, false);
    await openSessionSheet(page);
    await getButton(page, 'Last session’s summary').tap();

    await expect(getRows(page, 'Comments opened')).toHaveText([
      /Too thin.*Still open/,
    ]);
  });
});
