import {z} from 'zod';
import {cadCredentialsSchema} from '../shared/cadSchemas.js';
import {
  sessionDocumentIdsSchema,
  sessionIdSchema,
} from '../shared/sessionSchemas.js';

export const sessionRequestSchema = z.object({sessionId: sessionIdSchema});

/** A request that checks the caller's CAD access to `documentIds`. */
export const documentsRequestSchema = cadCredentialsSchema.extend({
  sessionId: sessionIdSchema,
  documentIds: sessionDocumentIdsSchema,
});
