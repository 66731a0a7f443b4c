import {randomBytes} from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import {functionsUrl} from '../../params.js';
import {AppError} from '../../shared/AppError.js';
import {encodePath} from '../encodePath.js';
import {parseResponse} from '../onshape/parseResponse.js';
import {CHANGE_EVENT, COMMENT_EVENT, computeHash} from './subscriptions.js';

const webhookSchema = z.object({id: z.string()});

// Without a webhook every check calls Onshape, which is costly but correct.
function logCadFailure(error) {
  if (!(error instanceof AppError)) {
    throw error;
  }
  logger.warn(`A webhook request failed with ${error.code}.`);
}

async function deleteWebhook(onshape, webhookId) {
  try {
    await onshape.deleteResource(encodePath`/webhooks/${webhookId}`);
  } catch (error) {
    // Onshape returns 404 for a hook that it has already removed.
    if (error.code !== 'cad/no-access') {
      throw error;
    }
  }
}

async function createWebhook({onshape, workspace, reference, secret}) {
  const body = await onshape.postJson('/webhooks', {
    ...workspace,
    events: [CHANGE_EVENT, COMMENT_EVENT],
    url: `${functionsUrl.value()}/receiveCadWebhook`,
    // In `data` rather than in the URL, which request logs record.
    data: `${reference.id}.${secret}`,
    options: {collapseEvents: true},
    isTransient: true,
  });
  await reference.update({webhookId: parseResponse(webhookSchema, body).id});
}

/**
 * Replaces the webhook of the record at `reference` with one that has a new
 * secret and starts in `hookState`. A CAD failure is logged, not thrown.
 */
export async function registerWebhook({
  onshape,
  workspace,
  reference,
  hookState,
  previousWebhookId,
  nowMs,
}) {
  const secret = randomBytes(32).toString('hex');
  // Saved first: Onshape can deliver `webhook.register` before it responds.
  await reference.update({
    hookState,
    webhookId: null,
    secretHash: computeHash(secret),
    registeredAtMs: nowMs,
  });
  if (previousWebhookId) {
    await deleteWebhook(onshape, previousWebhookId).catch(logCadFailure);
  }
  await createWebhook({onshape, workspace, reference, secret}).catch(
    logCadFailure,
  );
}
