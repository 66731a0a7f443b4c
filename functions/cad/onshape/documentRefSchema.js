import {z} from 'zod';
import {timestampSchema} from './parseResponse.js';

/** Converts one of Onshape's document objects to a DocumentRef. */
export const documentRefSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    modifiedAt: timestampSchema,
    defaultWorkspace: z.object({id: z.string(), name: z.string().nullish()}),
    thumbnail: z.object({href: z.string().nullish()}).nullish(),
  })
  .transform(document => ({
    documentId: document.id,
    workspaceId: document.defaultWorkspace.id,
    workspaceName: document.defaultWorkspace.name ?? null,
    name: document.name,
    modifiedAt: document.modifiedAt,
    // It needs a token, so the app loads the image with getThumbnails.
    thumbnailUrl: document.thumbnail?.href ?? null,
  }));
