import {z} from 'zod';
import {documentRefSchema} from '../onshape/documentRefSchema.js';
import {parseResponse} from '../onshape/parseResponse.js';

// Onshape's maximum.
const PAGE_SIZE = 20;

export const parametersSchema = z.object({
  searchText: z.string().trim().max(256).default(''),
  offset: z.int().nonnegative().default(0),
});

const pageSchema = z.object({
  items: z.array(z.looseObject({})),
  next: z.url().nullish(),
});

// A page can be short without being the last, so only `next` gives the offset.
function getNextOffset(nextUrl, offset) {
  const nextOffset = Number(new URL(nextUrl).searchParams.get('offset'));
  return nextOffset > offset ? nextOffset : offset + PAGE_SIZE;
}

/** Returns one page of the user's documents, most recently modified first. */
export async function listDocuments({onshape, parameters}) {
  const {searchText, offset} = parameters;
  const body = await onshape.getJson('/documents', {
    q: searchText,
    sortColumn: 'modifiedAt',
    sortOrder: 'desc',
    offset,
    limit: PAGE_SIZE,
  });
  const {items, next} = parseResponse(pageSchema, body);
  return {
    // The listing can hold folders, which have no workspace.
    documents: items
      .filter(item => item.defaultWorkspace)
      .map(item => parseResponse(documentRefSchema, item)),
    nextOffset: next ? getNextOffset(next, offset) : null,
  };
}
