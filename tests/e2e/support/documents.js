import {
  cadControl,
  expect,
  signIn,
  storeCadLink,
  createUser,
} from './fixtures.js';

export function getDocumentCards(page) {
  return page.getByRole('button', {name: /^Open /});
}

/** Scrolls the list in the middle of the screen until `locator` is in view. */
export async function scrollListTo(page, locator) {
  await page.mouse.move(195, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(locator).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
}

/**
 * Starts the app for a designer who owns Gear drive and Wall bracket. A colleague
 * shares Robot arm with them and Workbench with their team. Their company owns a conveyor.
 */
export async function startCompanyMember(launchApp) {
  const [page, user, cadAccount, colleague] = await Promise.all([
    launchApp(),
    createUser(),
    cadControl.createAccount({samples: ['gearDrive', 'wallBracket']}),
    cadControl.createAccount({samples: ['workbench', 'robotArm']}),
  ]);
  const accountIds = [cadAccount.id, colleague.id];
  const {robotArm, workbench} = colleague.documents;
  await cadControl.shareDocument(robotArm.documentId, cadAccount.id);
  await cadControl.createOrganization({
    kind: 'company',
    name: 'Acme',
    accountIds,
    samples: ['conveyor'],
  });
  await cadControl.createOrganization({
    kind: 'team',
    name: 'Tooling',
    accountIds,
    documentIds: [workbench.documentId],
  });
  await storeCadLink(page, user, cadAccount);
  await signIn(page, user);
  return page;
}
