import {z} from 'zod';
import {cadIdSchema} from '../../shared/cadSchemas.js';
import {documentRefSchema} from '../onshape/documentRefSchema.js';
import {parseResponse} from '../onshape/parseResponse.js';

// Onshape's maximum.
const PAGE_SIZE = 20;

// Onshape documents a company as `owner` for both "by owner" (6) and "by company" (7).
// Public clients use both, and one reports that 7 omits the documents.
const QUERIES_BY_SOURCE = {
  mine: {filter: 0},
  shared: {filter: 2},
  recent: {filter: 5},
  company: {filter: 6, ownerType: 1},
  team: {filter: 9},
};

export const parametersSchema = z
  .object({
    source: z.enum(Object.keys(QUERIES_BY_SOURCE)).default('mine'),
    ownerId: cadIdSchema.nullish(),
    searchText: z.string().trim().max(256).default(''),
    offset: z.int().nonnegative().default(0),
  })
  .refine(
    ({source, ownerId}) =>
      ['company', 'team'].includes(source) === Boolean(ownerId),
    'Expected ownerId with source "company" or "team", and with no other',
  );

const pageSchema = z.object({
  items: z.array(z.looseObject({})),
  next: z.url().nullish(),
});

// A page can be short without being the last, so only `next` gives the offset.
function getNextOffset(nextUrl, offset) {
  const nextOffset = Number(new URL(nextUrl).searchParams.get('offset'));
  return nextOffset > offset ? nextOffset : offset + PAGE_SIZE;
}

/** Returns one page of the documents of `source`, most recently modified first. */
export async function listDocuments({onshape, parameters}) {
  const {source, ownerId, searchText, offset} = parameters;
  const body = await onshape.getJson('/documents', {
    ...QUERIES_BY_SOURCE[source],
    owner: ownerId,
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
