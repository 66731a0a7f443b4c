import {z} from 'zod';
import {createAccessError, HttpError, parseInput} from '../HttpError.js';
import {deriveId} from '../ids.js';

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;
const SHARED_PERMISSIONS = ['READ', 'EXPORT', 'COMMENT'];
const OWNER_PERMISSIONS = [
  ...['OWNER', 'DELETE', 'RESHARE', 'WRITE', 'LINK', 'COPY'],
  ...SHARED_PERMISSIONS,
];

/** A microversion is an immutable set of values for a design's parameters. */
export function addMicroversion(document, parameters) {
  const id = deriveId(document.id, document.microversions.size, parameters);
  const microversion = {id, document, parameters, studioCache: new Map()};
  document.microversions.set(id, microversion);
  document.currentMicroversion = microversion;
  return microversion;
}

/** Adds a document for `design`. Its ids derive from `owner.id` and `key`. */
export function createDocument(state, {owner, key, design}) {
  const {parameters = {}, versions = [], ageMinutes = 0} = design;
  const id = deriveId(owner.id, key);
  const modifiedAt = Date.now() - ageMinutes * MINUTE_MS;
  const document = {
    id,
    key,
    design,
    owner,
    workspaceId: deriveId(id, 'workspace'),
    createdAt: modifiedAt - (versions.length + 1) * WEEK_MS,
    modifiedAt,
    permissions: new Map([[owner.id, OWNER_PERMISSIONS]]),
    microversions: new Map(),
    comments: [],
    commentEvents: [],
  };
  const defaultValues = Object.fromEntries(
    Object.entries(parameters).map(([name, {value}]) => [name, value]),
  );
  document.versions = versions.map(({name, values}, index) => ({
    id: deriveId(id, 'version', name),
    name,
    createdAt: document.createdAt + (index + 1) * WEEK_MS,
    microversion: addMicroversion(document, {...defaultValues, ...values}),
  }));
  addMicroversion(document, defaultValues);
  state.documents.set(id, document);
  return document;
}

export function getDocument(state, documentId) {
  const document = state.documents.get(documentId);
  if (!document) {
    throw new HttpError(404, `No document has the id "${documentId}".`);
  }
  return document;
}

export function hasPermission(document, account, permission) {
  return document.permissions.get(account.id)?.includes(permission) ?? false;
}

export function getPermittedDocument(state, account, documentId, permission) {
  const document = getDocument(state, documentId);
  if (!hasPermission(document, account, permission)) {
    throw createAccessError();
  }
  return document;
}

export function listReadableDocuments(state, account) {
  return [...state.documents.values()].filter(document =>
    hasPermission(document, account, 'READ'),
  );
}

export function shareDocument(document, account, permissions) {
  document.permissions.set(account.id, permissions ?? SHARED_PERMISSIONS);
}

/** Edits the workspace, which gives it a new microversion. */
export function setParameter(document, name, value) {
  const parameter = document.design.parameters?.[name];
  if (!parameter) {
    throw new HttpError(
      400,
      `"${document.design.name}" has no parameter named "${name}".`,
    );
  }
  const valueSchema = z.int().min(parameter.min).max(parameter.max);
  const change = parseInput(z.object({[name]: valueSchema}), {[name]: value});
  document.modifiedAt = Date.now();
  return addMicroversion(document, {
    ...document.currentMicroversion.parameters,
    ...change,
  });
}
