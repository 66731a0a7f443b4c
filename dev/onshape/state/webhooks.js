import {createRandomId} from '../ids.js';

export const CHANGE_EVENT = 'onshape.model.lifecycle.changed';
export const COMMENT_EVENT = 'onshape.comment.create';
const DELIVERY_TIMEOUT_MS = 60_000;

/** Posts one event. As in Onshape, any reply but 200 cancels the webhook. */
async function deliverEvent(state, webhook, event) {
  const response = await fetch(webhook.url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({
      event,
      timestamp: new Date().toISOString(),
      messageId: createRandomId(),
      webhookId: webhook.id,
      documentId: webhook.document.id,
      workspaceId: webhook.document.workspaceId,
      data: webhook.account.omitsWebhookData ? undefined : webhook.data,
    }),
    redirect: 'error',
    signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
  }).catch(() => null);
  await response?.body?.cancel();
  if (response?.status !== 200) {
    state.webhooks.delete(webhook.id);
  }
}

/** Adds a webhook. Its `webhook.register` event races the caller's reply. */
export function registerWebhook(state, fields) {
  const webhook = {id: createRandomId(), ...fields};
  state.webhooks.set(webhook.id, webhook);
  webhook.registration = deliverEvent(state, webhook, 'webhook.register');
  return webhook;
}

export function listWebhooks(state, account) {
  return [...state.webhooks.values()].filter(
    webhook => webhook.account === account,
  );
}

/** Resolves once every webhook for `event` on `document` has responded. */
export async function announceEvent(state, document, event) {
  const webhooks = [...state.webhooks.values()].filter(
    webhook => webhook.document === document && webhook.events.includes(event),
  );
  await Promise.all(
    webhooks.map(webhook => deliverEvent(state, webhook, event)),
  );
}
