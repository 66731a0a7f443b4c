import {z} from 'zod';
import {cadIdSchema} from '../../shared/cadSchemas.js';
import {encodeRevisionPath} from '../encodePath.js';
import {parseResponse} from '../onshape/parseResponse.js';
import {registerWebhook} from '../webhooks/registerWebhook.js';
import {
  getSubscriptionReference,
  readSubscription,
} from '../webhooks/subscriptions.js';

const MAX_RECORD_AGE_MS = 60_000;
const REGISTRATION_INTERVAL_MS = 10 * 60_000;
const RECORD_LIFETIME_MS = 24 * 60 * 60_000;

export const parametersSchema = z.object({
  documentId: cadIdSchema,
  workspaceId: cadIdSchema,
});

const microversionSchema = z.object({microversion: z.string()});

async function fetchMicroversionId(onshape, workspace) {
  const body = await onshape.getJson(
    `/documents${encodeRevisionPath(workspace)}/currentmicroversion`,
  );
  return parseResponse(microversionSchema, body).microversion;
}

/**
 * Returns a workspace's current microversion. While a trusted webhook has
 * announced no change, the caller's own record answers for up to a minute, at
 * no cost to the CAD API quota. docs/cad-quota.md describes the states.
 */
export async function getMicroversion({
  onshape,
  userId,
  parameters: workspace,
}) {
  const nowMs = Date.now();
  const reference = getSubscriptionReference({userId, ...workspace});
  const record = await readSubscription(reference);
  const isTrusted = record.hookState === 'trusted';
  const isExpectedUnchanged =
    isTrusted && record.changeCount === record.checkedChangeCount;
  if (isExpectedUnchanged && nowMs - record.checkedAtMs < MAX_RECORD_AGE_MS) {
    return {microversionId: record.microversionId};
  }

  const microversionId = await fetchMicroversionId(onshape, workspace);
  await reference.set(
    {
      userId,
      microversionId,
      // The count from before the fetch: a later delivery forces another one.
      checkedChangeCount: record.changeCount,
      checkedAtMs: nowMs,
      expiresAt: new Date(nowMs + RECORD_LIFETIME_MS),
    },
    {merge: true},
  );

  const hasMissedChange =
    isExpectedUnchanged && microversionId !== record.microversionId;
  const isRegistrationDue =
    !isTrusted && nowMs - record.registeredAtMs >= REGISTRATION_INTERVAL_MS;
  if (hasMissedChange || isRegistrationDue) {
    await registerWebhook({
      onshape,
      workspace,
      reference,
      hookState: hasMissedChange ? 'unproven' : record.hookState,
      previousWebhookId: record.webhookId,
    });
  }
  return {microversionId};
}
