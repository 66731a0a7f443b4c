// The phone's outbox and the server's comment operations, joined by a faulty network.
import * as fc from 'fast-check';
import {setTimeout as sleep} from 'node:timers/promises';

import {createPictureBase64} from '../../dev/onshape/__fixtures__/createPictureBase64.js';
import {createElementRef} from '../../dev/onshape/controlClient.js';
import {REGISTERED_SCOPES} from '../../dev/onshape/state/grants.js';
import {attachCommentPicture} from '../../functions/cad/operations/attachCommentPicture.js';
import {postComment} from '../../functions/cad/operations/postComment.js';
import {setThreadResolution} from '../../functions/cad/operations/setThreadResolution.js';
import {AppError} from '../../functions/shared/AppError.js';
import {importAppModule} from './support/importAppModule.js';
import {cadControl, connectOnshape, createTestUser} from './support/index.js';

const STEP_COUNT = 200;
const RUN_TIMEOUT_MS = 600_000;
const OPERATIONS = {attachCommentPicture, postComment, setThreadResolution};

const CAD_FAULTS = {
  // The first call fails, which on a retry is the read that precedes the write.
  cadServerError: {status: 503},
  cadReplyLost: {method: 'POST', dropReply: true},
  cadErrorAfterPosting: {method: 'POST', dropReply: true, status: 502},
  // The write takes effect only after the reads of at least one retry.
  cadWriteDelayed: {method: 'POST', status: 504, applyAfterCallCount: 3},
};
const FAULT_NAMES = [
  ...Object.keys(CAD_FAULTS),
  'requestLost',
  'replyLost',
  'appKilled',
];

const rareBooleanArbitrary = fc.constantFrom(true, false, false, false);

// A fourth failure would mark an entry failed and let later ones pass it.
// Few distinct texts make deliberate repeats common.
const stepArbitrary = fc.record({
  kind: fc.constantFrom('comment', 'reply', 'resolution'),
  // Counts back from the newest thread.
  threadOffset: fc.nat(2),
  text: fc.constantFrom('OK', 'Yes', 'No', 'Too thin', 'Check the gap'),
  hasPicture: rareBooleanArbitrary,
  // The first text ends as failed, after this fault, and the user then edits it.
  isEdited: rareBooleanArbitrary,
  faultBeforeEdit: fc.constantFrom(
    'cadReplyLost',
    'cadWriteDelayed',
    'replyLost',
    'cadServerError',
  ),
  faults: fc.array(fc.constantFrom(...FAULT_NAMES), {maxLength: 3}),
});

const getEditedText = text => `${text}, edited`;

/** Returns steps that each have a `threadIndex`, and for a resolution `isResolved`. */
function createPlan(seed) {
  const resolvedFlags = [];
  return fc.sample(stepArbitrary, {seed, numRuns: STEP_COUNT}).map(step => {
    if (step.kind === 'comment' || resolvedFlags.length === 0) {
      return {
        ...step,
        kind: 'comment',
        threadIndex: resolvedFlags.push(false) - 1,
      };
    }
    const threadIndex = Math.max(
      0,
      resolvedFlags.length - 1 - step.threadOffset,
    );
    if (step.kind === 'resolution') {
      resolvedFlags[threadIndex] = !resolvedFlags[threadIndex];
    }
    return {...step, threadIndex, isResolved: resolvedFlags[threadIndex]};
  });
}

function listExpectedEffects(step) {
  const {kind, text, threadIndex, isEdited, faultBeforeEdit} = step;
  if (kind === 'resolution') {
    return [`${threadIndex} comment ${step.isResolved ? 'resolve' : 'reopen'}`];
  }
  const hasFirstText = !isEdited || faultBeforeEdit !== 'cadServerError';
  return [
    `create ${hasFirstText ? text : getEditedText(text)}`,
    isEdited && hasFirstText && `edit ${getEditedText(text)}`,
    step.hasPicture && 'attach',
  ]
    .filter(Boolean)
    .map(effect => `${threadIndex} ${kind} ${effect}`);
}

/** Returns every write that the stand-in applied, in the form of the expected effects. */
async function listEffects(documentId) {
  const threadIds = (await cadControl.listComments(documentId))
    .filter(({parentId}) => parentId === null)
    .map(({id}) => id);
  const events = await cadControl.listCommentEvents(documentId);
  return events.map(({type, commentId, parentId, message}) =>
    [
      threadIds.indexOf(parentId ?? commentId),
      parentId ? 'reply' : 'comment',
      type,
      ...(['create', 'edit'].includes(type) ? [message] : []),
    ].join(' '),
  );
}

async function sendWithFault({user, operation, parameters}, faultName) {
  const unreachableError = new AppError('network/unreachable', faultName);
  if (faultName === 'requestLost') {
    throw unreachableError;
  }
  if (faultName in CAD_FAULTS) {
    const fault = {...CAD_FAULTS[faultName], count: 1};
    await cadControl.injectFault(user.cadAccount.id, fault);
  }
  const result = await OPERATIONS[operation]({
    onshape: connectOnshape(user),
    userId: user.id,
    parameters,
  }).finally(() => cadControl.clearFaults(user.cadAccount.id));
  if (faultName === 'replyLost') {
    throw unreachableError;
  }
  return result;
}

/** Returns the function that gives the fault, if any, of each request for `step`. */
function createFaultSource({text, isEdited, faultBeforeEdit, faults}) {
  const faultsBeforeEdit = [faultBeforeEdit];
  const faultsByOperation = {};
  return function takeFault(operation, parameters) {
    if (isEdited && parameters.text === text) {
      return faultsBeforeEdit.shift() ?? 'requestLost';
    }
    faultsByOperation[operation] ??= [...faults];
    return faultsByOperation[operation].shift();
  };
}

/** Queues `plan` in the offline `app`, and returns the fault sources by entry id. */
async function queuePlan(app, elementRef, plan) {
  const threads = [];
  const faultSourcesById = new Map();
  for (const [index, step] of plan.entries()) {
    const thread = threads[step.threadIndex];
    if (step.kind === 'resolution') {
      app.setResolved(elementRef, thread, step.isResolved);
    } else {
      const picturePath = step.hasPicture ? `pictures/${index}.png` : null;
      if (picturePath) {
        await app.files.writeBase64(picturePath, createPictureBase64());
      }
      await app.writeComment(step.text, elementRef, {thread, picturePath});
    }
    const entry = app.getOutbox().at(-1);
    threads[step.threadIndex] ??= entry;
    faultSourcesById.set(entry.id, createFaultSource(step));
  }
  return faultSourcesById;
}

/** Queues `plan` offline, then runs until nothing is pending. Returns the outbox. */
async function deliverPlan(user, plan) {
  const {startTestOutbox} = await importAppModule(
    'src/features/comments/outbox/__fixtures__/testOutbox.js',
  );

  async function handleRequest(parameters, operation) {
    const takeFault = faultSourcesById.get(parameters.id);
    const faultName = takeFault(operation, parameters);
    try {
      return await sendWithFault({user, operation, parameters}, faultName);
    } finally {
      if (faultName === 'appKilled') {
        app = await app.restartApp();
      }
      // A reconnection after the failure is recorded ends the backoff.
      setImmediate(() => {
        app.setOnline(false);
        app.setOnline(true);
      });
    }
  }

  let app = await startTestOutbox(handleRequest, {
    onFinalFailure: ({id, text}) => app.editComment(id, getEditedText(text)),
  });
  app.setOnline(false);
  const elementRef = createElementRef(user.documents.gearDrive);
  const faultSourcesById = await queuePlan(app, elementRef, plan);
  app.setOnline(true);
  while (app.getOutbox().some(({syncState}) => syncState === 'pending')) {
    await sleep(50);
  }
  app.stopOutbox();
  return app.getOutbox();
}

test.each([1, 2])(
  'with seed %i, 200 mixed changes each take effect once and in order',
  async seed => {
    const user = await createTestUser({
      samples: ['gearDrive'],
      scopes: REGISTERED_SCOPES,
    });
    const plan = createPlan(seed);

    const outbox = await deliverPlan(user, plan);

    const effects = await listEffects(user.documents.gearDrive.documentId);
    expect(effects).toEqual(plan.flatMap(listExpectedEffects));
    expect(new Set(effects.map(effect => effect.split(' ')[2]))).toEqual(
      new Set(['create', 'edit', 'attach', 'resolve', 'reopen']),
    );
    expect(outbox).toEqual([]);
  },
  RUN_TIMEOUT_MS,
);
