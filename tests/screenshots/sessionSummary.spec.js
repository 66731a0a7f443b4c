import {
  cadControl,
  expect,
  getButton,
  restartApp,
  setOffline,
  test,
} from '../e2e/support/fixtures.js';
import {endSession, startHost} from '../e2e/support/session.js';
import {openPrintedPage} from '../e2e/support/views.js';
import {createGuest} from '../functions/support/index.js';
import {captureScreen} from './captureScreen.js';

test('a session summary and its PDF', async ({startApp}) => {
  const {page, code, cadAccount} = await startHost(startApp);
  const {gearDrive} = cadAccount.documents;
  const addComment = fields =>
    cadControl.addComment(gearDrive.documentId, fields);
  await createGuest({code, ...gearDrive}, 'Supplier');
  await getButton(page, 'Look at this').waitFor();
  const thread = await addComment({message: 'Can this bore be 22 H7?'});
  await addComment({message: 'Yes. Done in Main.', parentId: thread.id});
  await cadControl.setCommentResolution(thread.id, true);
  await addComment({message: 'Send a quote for 40 base plates by Friday.'});

  await endSession(page);
  await expect(getButton(page, 'Share PDF')).toBeEnabled();
  await captureScreen(page, 'session-summary', {hasLandscape: true});

  await getButton(page, 'Share PDF').tap();
  const report = await openPrintedPage(page);
  await report.pdf({path: 'screenshots/summary.pdf', format: 'A4'});
  await report.close();

  await setOffline(page, true);
  await restartApp(page);
  await page.getByText(/comments may be missing/).waitFor();
  await captureScreen(page, 'session-summary-offline');
});
