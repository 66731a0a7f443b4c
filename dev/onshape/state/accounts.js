import {HttpError} from '../HttpError.js';
import {createRandomId} from '../ids.js';
import {SAMPLES} from '../samples/index.js';
import {createDocument} from './documents.js';
import {parseLatency} from './latency.js';

const FILLER_AGE_MINUTES = 60 * 24 * 60;

/**
 * Adds an account that owns a private copy of each sample in `samples`, and
 * `fillerDocumentCount` older documents named "Fixture 0001" and so on.
 */
export function createAccount(
  state,
  {
    id = createRandomId(),
    name,
    samples = [],
    fillerDocumentCount = 0,
    isEnterprise = false,
    omitsWebhookData = false,
    needsWriteScopeToComment = false,
  },
) {
  const unknownKey = samples.find(key => !Object.hasOwn(SAMPLES, key));
  if (unknownKey !== undefined) {
    throw new HttpError(
      400,
      `Unknown sample "${unknownKey}"; expected one of ${Object.keys(SAMPLES)}.`,
    );
  }
  const account = {
    id,
    name: name ?? `User ${id}`,
    isEnterprise,
    omitsWebhookData,
    needsWriteScopeToComment,
    latency: parseLatency(),
    faults: [],
    deferredCalls: [],
    calls: [],
  };
  state.accounts.set(id, account);

  for (const key of samples) {
    createDocument(state, {owner: account, key, design: SAMPLES[key]});
  }
  for (let number = 1; number <= fillerDocumentCount; number++) {
    createDocument(state, {
      owner: account,
      key: `filler${number}`,
      design: {
        ...SAMPLES.wallBracket,
        name: `Fixture ${String(number).padStart(4, '0')}`,
        ageMinutes: FILLER_AGE_MINUTES + number,
      },
    });
  }
  return account;
}

export function getAccount(state, accountId) {
  const account = state.accounts.get(accountId);
  if (!account) {
    throw new HttpError(404, `No account has the id "${accountId}".`);
  }
  return account;
}
