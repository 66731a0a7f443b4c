import {z} from 'zod';
import {cadIdSchema} from '../../shared/cadSchemas.js';
import {encodePath} from '../encodePath.js';
import {parseResponse, timestampSchema} from '../onshape/parseResponse.js';

export const parametersSchema = z.object({documentId: cadIdSchema});

const revisionsSchema = z.array(
  z
    .object({
      id: z.string(),
      name: z.string(),
      createdAt: timestampSchema,
      microversion: z.string().nullish(),
    })
    .transform(({microversion, ...fields}) => ({
      ...fields,
      microversionId: microversion ?? null,
    })),
);

/**
 * Returns a document's workspaces, oldest first, and its versions, newest
 * first. Onshape lists every version when the request has no `limit`.
 */
export async function listVersions({onshape, parameters: {documentId}}) {
  async function fetchRevisions(collection) {
    const path = encodePath`/documents/d/${documentId}/${collection}`;
    const revisions = parseResponse(
      revisionsSchema,
      await onshape.getJson(path),
    );
    return revisions.sort((left, right) => left.createdAt - right.createdAt);
  }

  const [workspaces, versions] = await Promise.all([
    fetchRevisions('workspaces'),
    fetchRevisions('versions'),
  ]);
  return {workspaces, versions: versions.reverse()};
}
