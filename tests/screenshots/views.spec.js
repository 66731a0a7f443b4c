import {getHeading, navigateBack} from '../e2e/support/account.js';
import {openComments, sendComment} from '../e2e/support/comments.js';
import {startWithBench} from '../e2e/support/compareAndFit.js';
import {getButton, setPreviewSetting, test} from '../e2e/support/fixtures.js';
import {measureShafts, openTool} from '../e2e/support/inspection.js';
import {startWithPlacedModel} from '../e2e/support/space.js';
import {sendReply} from '../e2e/support/threads.js';
import {openReport, openViews, saveView} from '../e2e/support/views.js';
import {captureScreen} from './captureScreen.js';

function captureViews(page, name) {
  return captureScreen(page, `views-${name}`, {hasLandscape: true});
}

test('views and their steps', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  await openViews(page);
  await captureViews(page, 'empty');
  await saveView(page, 'Drive on the desk');
  await getButton(page, 'Close Views').tap();
  await openTool(page, 'Measure');
  await measureShafts(page);
  await getButton(page, 'Close tools').tap();
  await getButton(page, 'View in 3D').tap();
  await openViews(page);
  await saveView(page, 'Shaft spacing, as agreed with the gearbox supplier');
  await getButton(page, 'Snapshot').tap();
  await getHeading(page, 'Saved to Views').waitFor();
  await captureViews(page, 'snapshot');
  await getButton(page, 'Done').tap();
  await page.getByRole('button', {name: 'Show Shaft spacing'}).tap();
  await captureViews(page, 'list');
  await getButton(page, 'Options for Drive on the desk').tap();
  await captureViews(page, 'menu');
  await getButton(page, 'Done').tap();
  await setPreviewSetting(page, 'isDiskFull', true);
  await getButton(page, 'Share a report').tap();
  await getButton(page, 'Share PDF').tap();
  await page.getByText('No report was made.').waitFor();
  await captureViews(page, 'report-failed');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Close Views').tap();
  await captureViews(page, 'stepper');
  await navigateBack(page, 2);
  await captureScreen(page, 'views-recent-space');
});

test('a printed report', async ({startApp}) => {
  const page = await startWithBench(startApp, 0.05);
  await page.getByText('Fits, with 5 cm to spare').waitFor();
  await saveView(page, 'Against the back wall');
  await getButton(page, 'Close tools').tap();
  await openComments(page);
  await sendComment(page, 'Does the top drawer clear the door frame?');
  await sendReply(page, 'door frame', 'Yes, by 12 cm when it is fully open.');
  await getButton(page, 'Close Comments').tap();
  await getButton(page, 'View in 3D').tap();
  await openViews(page);
  await saveView(page, 'The whole bench');
  const report = await openReport(page, {includesComments: true});
  await report.pdf({path: 'screenshots/report.pdf', format: 'A4'});
  await report.close();

  await getButton(page, 'Show Against the back wall').tap();
  await getButton(page, 'Close Views').tap();
  await captureViews(page, 'stepper-fit');
});
