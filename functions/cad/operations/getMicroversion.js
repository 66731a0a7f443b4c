import {z} from 'zod';
import {cadIdSchema} from '../../shared/cadSchemas.js';
import {fetchMicroversionId} from '../onshape/fetchMicroversionId.js';
import {registerWebhook} from '../webhooks/registerWebhook.js';
import {
  getSubscriptionReference,
  readSubscription,
} from '../webhooks/subscriptions.js';

const MAX_RECORD_AGE_MS = 60_000;
const REGISTRATION_INTERVAL_MS = 10 * 60_000;
// Onshape removes an idle hook after an unstated time.
const HOOK_IDLE_TIMEOUT_MS = 30 * 60_000;
const RECORD_LIFETIME_MS = 24 * 60 * 60_000;

export const parametersSchema = z.object({
  documentId: cadIdSchema,
  workspaceId: cadIdSchema,
});

/**
 * Returns a workspace's current microversion. While a trusted webhook has
 * announced no change, the caller's own record is used for up to a minute, at
 * no cost to the CAD API quota. docs/cad-quota.md describes the states.
 */
export async function getMicroversion({
  onshape,
  userId,
  parameters: workspace,
  nowMs = Date.now(),
}) {
  const reference = getSubscriptionReference({userId, ...workspace});
  const record = await readSubscription(reference);
  const hookState =
    nowMs - record.checkedAtMs < HOOK_IDLE_TIMEOUT_MS
      ? record.hookState
      : 'unconfirmed';
  const isTrusted = hookState === 'trusted';
  const isExpectedUnchanged =
    isTrusted && record.changeCount === record.checkedChangeCount;
  if (isExpectedUnchanged && nowMs - record.checkedAtMs < MAX_RECORD_AGE_MS) {
    return {microversionId: record.microversionId};
  }

  const microversionId = await fetchMicroversionId(onshape, workspace);
  await reference.set(
    {
      userId,
      documentId: workspace.documentId,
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
      hookState: hasMissedChange ? 'unproven' : hookState,
      previousWebhookId: record.webhookId,
      nowMs,
    });
  }
  return {microversionId};
}
