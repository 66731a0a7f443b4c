import {z} from 'zod';
import {parseInput} from '../HttpError.js';
import {getElementId} from '../model/elements.js';
import {
  getPermittedDocument,
  listReadableDocuments,
} from '../state/documents.js';
import {
  createPagingFields,
  formatPage,
  formatTimestamp,
  formatUser,
} from './formats.js';
import {resolveMicroversion} from './resolveTarget.js';
import {THUMBNAIL_SIZES} from './thumbnails.js';

const PAGE_SIZE = 20;
const RECENT_AGE_MS = 2 * 24 * 60 * 60_000;

// Keyed by Onshape's `filter`: mine, shared, recent, by owner and by team.
const FILTERS = {
  0: ({owner}, {account}) => owner === account,
  2: ({owner}, {account}) => owner !== account && !owner.isCompany,
  5: ({modifiedAt}) => Date.now() - modifiedAt < RECENT_AGE_MS,
  6: ({owner}, {query}) => owner.id === query.owner,
  9: (document, {state, query}) =>
    state.organizations.get(query.owner)?.documents.includes(document),
};

const COMPARATORS = {
  name: (first, second) => first.design.name.localeCompare(second.design.name),
  createdAt: (first, second) => first.createdAt - second.createdAt,
  modifiedAt: (first, second) => first.modifiedAt - second.modifiedAt,
};

const listQuerySchema = z.object({
  q: z.string().default(''),
  filter: z.enum(Object.keys(FILTERS)).default('0'),
  sortColumn: z.enum(Object.keys(COMPARATORS)).default('createdAt'),
  sortOrder: z.enum(['asc', 'desc']).default('desc'),
  ...createPagingFields({defaultLimit: PAGE_SIZE, maxLimit: PAGE_SIZE}),
});

const versionsQuerySchema = z.object(
  createPagingFields({defaultLimit: 0, minLimit: 0, maxLimit: PAGE_SIZE}),
);

function formatWorkspace(document) {
  return {
    type: 'workspace',
    id: document.workspaceId,
    name: 'Main',
    documentId: document.id,
    microversion: document.currentMicroversion.id,
    createdAt: formatTimestamp(document.createdAt),
    modifiedAt: formatTimestamp(document.modifiedAt),
    creator: formatUser(document.owner),
    thumbnail: null,
  };
}

function formatDocument({account, settings}, document) {
  const {id, design, owner, workspaceId, modifiedAt} = document;
  const permissionSet = document.permissions.get(account.id);
  const thumbnailUrl = `${settings.apiUrl}/thumbnails/d/${id}/w/${workspaceId}`;
  return {
    jsonType: 'document-summary',
    resourceType: 'document',
    id,
    name: design.name,
    description: null,
    owner: {id: owner.id, name: owner.name, type: owner.isCompany ? 1 : 0},
    createdAt: formatTimestamp(document.createdAt),
    modifiedAt: formatTimestamp(modifiedAt),
    trash: false,
    permission: ['OWNER', 'COMMENT', 'READ'].find(permission =>
      permissionSet.includes(permission),
    ),
    permissionSet,
    defaultElementId: getElementId(document, design.elements[0].name),
    defaultWorkspace: formatWorkspace(document),
    thumbnail: {
      sizes: THUMBNAIL_SIZES.map(size => ({
        size,
        mediaType: 'image/png',
        href: `${thumbnailUrl}/s/${size}?t=${modifiedAt}`,
      })),
    },
  };
}

function resolveDocument({state, account, params}) {
  return getPermittedDocument(state, account, params.did, 'READ');
}

export function listDocuments(call) {
  const {state, account, settings, query} = call;
  const {q, filter, sortColumn, sortOrder, offset, limit} = parseInput(
    listQuerySchema,
    query,
  );
  const documents = listReadableDocuments(state, account)
    .filter(document => FILTERS[filter](document, call))
    .filter(({design}) => design.name.toLowerCase().includes(q.toLowerCase()))
    .sort(COMPARATORS[sortColumn]);
  return formatPage({
    items: sortOrder === 'asc' ? documents : documents.reverse(),
    formatItem: document => formatDocument(call, document),
    url: `${settings.apiUrl}/documents`,
    query,
    offset,
    limit,
  });
}

export function getDocumentInfo(call) {
  return {...formatDocument(call, resolveDocument(call)), jsonType: 'document'};
}

export function getPermissionSet(call) {
  return resolveDocument(call).permissions.get(call.account.id);
}

export function listWorkspaces(call) {
  return [formatWorkspace(resolveDocument(call))];
}

export function listVersions(call) {
  const document = resolveDocument(call);
  const {offset, limit} = parseInput(versionsQuerySchema, call.query);
  return document.versions
    .slice(offset, limit === 0 ? undefined : offset + limit)
    .map(({id, name, createdAt, microversion}) => ({
      type: 'version',
      id,
      name,
      description: null,
      documentId: document.id,
      microversion: microversion.id,
      createdAt: formatTimestamp(createdAt),
      creator: formatUser(document.owner),
    }));
}

export function getCurrentMicroversion(call) {
  return {microversion: resolveMicroversion(call, {scopes: ['w', 'v']}).id};
}
