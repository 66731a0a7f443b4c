import {getMicroversion} from '../../functions/cad/operations/getMicroversion.js';
import {getSubscriptionReference} from '../../functions/cad/webhooks/subscriptions.js';
import {
  cadControl,
  connectOnshape,
  countCadCalls,
  createTestUser,
  postJson,
  urls,
} from './support/index.js';
import {scanFirestore} from './support/scanFirestore.js';

// The operation runs in this process, on a fake clock. Deliveries go through
// the emulated receiveCadWebhook.
process.env.FUNCTIONS_URL = urls.functions;

const CHECK_INTERVAL_MS = 5000;
const CHECKS_PER_MINUTE = 12;

let nowMs;

beforeEach(() => {
  nowMs = Date.now();
});

/** Makes `checkCount` checks, 5 s apart, and returns the last microversion. */
async function runChecks({user, workspace}, checkCount = 1) {
  const onshape = connectOnshape(user);
  let result;
  for (let index = 0; index < checkCount; index++) {
    nowMs += CHECK_INTERVAL_MS;
    result = await getMicroversion({
      onshape,
      userId: user.id,
      parameters: workspace,
      nowMs,
    });
  }
  // Resolves once `webhook.register` has been delivered.
  await cadControl.listWebhooks(user.cadAccount.id);
  return result.microversionId;
}

function countCallsOfChecks(viewer, checkCount) {
  return countCadCalls(viewer.user, () => runChecks(viewer, checkCount));
}

async function createViewer(cadOptions) {
  const user = await createTestUser({samples: ['wallBracket'], ...cadOptions});
  const {documentId, workspaceId} = user.documents.wallBracket;
  return {user, workspace: {documentId, workspaceId}};
}

async function createSubscribedViewer() {
  const viewer = await createViewer();
  await runChecks(viewer);
  await runChecks(viewer);
  return viewer;
}

async function editWorkspace({workspace}, value = 10) {
  const edit = await cadControl.setParameter(
    workspace.documentId,
    'plateThickness',
    value,
  );
  return edit.microversionId;
}

async function createViewerWhoMissedAnEdit() {
  const viewer = await createSubscribedViewer();
  await cadControl.dropWebhooks(viewer.user.cadAccount.id);
  return {...viewer, editedId: await editWorkspace(viewer)};
}

test('an idle hour costs at most 70 CAD calls', async () => {
  const viewer = await createViewer();

  const callCount =
    (await countCallsOfChecks(viewer, 1)) +
    (await countCallsOfChecks(viewer, 60 * CHECKS_PER_MINUTE - 1));

  expect(callCount).toBeGreaterThanOrEqual(60);
  expect(callCount).toBeLessThanOrEqual(70);
});

test('an announced edit shows in the next check', async () => {
  const viewer = await createSubscribedViewer();

  const editedId = await editWorkspace(viewer);

  expect(await runChecks(viewer)).toBe(editedId);
});

test('an announced edit costs one CAD call', async () => {
  const viewer = await createSubscribedViewer();

  await editWorkspace(viewer);

  expect(await countCallsOfChecks(viewer, 5)).toBe(1);
});

test('an edit that no webhook announced shows within a minute', async () => {
  const viewer = await createViewerWhoMissedAnEdit();

  expect(await runChecks(viewer, CHECKS_PER_MINUTE)).toBe(viewer.editedId);
});

test('a dropped webhook falls back to plain polling', async () => {
  const viewer = await createViewerWhoMissedAnEdit();
  await runChecks(viewer, CHECKS_PER_MINUTE);

  expect(await countCallsOfChecks(viewer, 5)).toBe(5);
});

test('plain polling ends once the new hook announces an edit', async () => {
  const viewer = await createViewerWhoMissedAnEdit();
  await runChecks(viewer, CHECKS_PER_MINUTE);

  await editWorkspace(viewer, 12);

  expect(await countCallsOfChecks(viewer, 5)).toBe(1);
});

test('a refused registration falls back to plain polling', async () => {
  const viewer = await createViewer();
  await cadControl.injectFault(viewer.user.cadAccount.id, {
    pathPattern: '/webhooks',
    status: 403,
  });
  await runChecks(viewer);

  expect(await countCallsOfChecks(viewer, 5)).toBe(5);
});

test('a hook that lapsed while the user was away is replaced', async () => {
  const viewer = await createSubscribedViewer();
  await cadControl.dropWebhooks(viewer.user.cadAccount.id);
  nowMs += 2 * 3_600_000;
  await runChecks(viewer);
  await runChecks(viewer);

  const editedId = await editWorkspace(viewer);

  expect(await runChecks(viewer)).toBe(editedId);
});

test('a check never uses another user’s record', async () => {
  const {workspace} = await createSubscribedViewer();
  const stranger = await createTestUser();

  await expect(
    stranger.callOperation('getMicroversion', workspace),
  ).rejects.toMatchObject({code: 'cad/no-access'});
});

test('a delivery with the wrong secret is refused and changes nothing', async () => {
  const viewer = await createSubscribedViewer();
  const {id} = getSubscriptionReference({
    ...viewer.workspace,
    userId: viewer.user.id,
  });

  const response = await postJson(`${urls.functions}/receiveCadWebhook`, {
    event: 'onshape.model.lifecycle.changed',
    data: `${id}.${'0'.repeat(64)}`,
  });

  expect(response.status).toBe(410);
  expect(await countCallsOfChecks(viewer, 1)).toBe(0);
});

describe('when deliveries have no data', () => {
  test('the hook stays registered', async () => {
    const viewer = await createViewer({omitsWebhookData: true});
    await runChecks(viewer);

    await editWorkspace(viewer);

    expect(
      await cadControl.listWebhooks(viewer.user.cadAccount.id),
    ).toHaveLength(1);
  });

  test('an announced edit is matched by webhookId', async () => {
    const viewer = await createViewer({omitsWebhookData: true});
    await runChecks(viewer);

    const editedId = await editWorkspace(viewer);

    expect(await countCallsOfChecks(viewer, 5)).toBe(1);
    expect(await runChecks(viewer)).toBe(editedId);
  });
});

test('the record holds no token', async () => {
  const {user} = await createSubscribedViewer();

  expect(await scanFirestore(user.id)).toHaveLength(1);
  expect(await scanFirestore(user.tokens.accessToken)).toEqual([]);
});
