import {z} from 'zod';
import {HttpError, parseInput} from '../HttpError.js';
import {getPermittedDocument} from '../state/documents.js';
import {registerWebhook} from '../state/webhooks.js';

const webhookBodySchema = z.object({
  documentId: z.string(),
  events: z.array(z.string()).min(1),
  url: z.url(),
  data: z.string().optional(),
});

export function createWebhook({state, settings, account, body}) {
  const {documentId, ...fields} = parseInput(webhookBodySchema, body);
  const document = getPermittedDocument(state, account, documentId, 'READ');
  const {hostname} = new URL(fields.url);
  if (!['127.0.0.1', 'localhost', settings.publicHost].includes(hostname)) {
    throw new HttpError(400, `Webhook host ${hostname} is not this machine.`);
  }
  const {id} = registerWebhook(state, {account, document, ...fields});
  return {id, ...fields, isTransient: true};
}

export function deleteWebhook({state, account, params}) {
  if (state.webhooks.get(params.webhookid)?.account !== account) {
    throw new HttpError(404, `Webhook "${params.webhookid}" not found.`);
  }
  state.webhooks.delete(params.webhookid);
  return {};
}
