import {importFile} from './importFiles.js';
import {getElementId} from './model/elements.js';
import {importRecording} from './recordings/importRecording.js';
import {createAccount, getAccount} from './state/accounts.js';
import {
  addComment,
  deleteComment,
  getComment,
  setAttachment,
  setResolution,
} from './state/comments.js';
import {
  getDocument,
  listReadableDocuments,
  setParameter,
  shareDocument,
} from './state/documents.js';
import {injectFault} from './state/faults.js';
import {createGrant, listGrants} from './state/grants.js';
import {parseLatency} from './state/latency.js';
import {createOrganization} from './state/organizations.js';
import {
  announceEvent,
  CHANGE_EVENT,
  COMMENT_EVENT,
  listWebhooks,
} from './state/webhooks.js';

const ELEMENT_KINDS = {ASSEMBLY: 'assembly', PARTSTUDIO: 'partStudio'};

function describeDocument(document) {
  return {
    documentId: document.id,
    workspaceId: document.workspaceId,
    name: document.design.name,
    elements: document.design.elements
      .filter(({type}) => type in ELEMENT_KINDS)
      .map(({name, type}) => ({
        elementId: getElementId(document, name),
        kind: ELEMENT_KINDS[type],
        name,
      })),
    versions: document.versions.map(({id, name}) => ({versionId: id, name})),
  };
}

function describeAccount(state, account) {
  const entries = listReadableDocuments(state, account).map(document => [
    document.key,
    describeDocument(document),
  ]);
  const {id, name} = account;
  return {id, name, documents: Object.fromEntries(entries)};
}

/** Returns what tests and the editor page can do; README.md describes each. */
export function createControlCommands(state) {
  return {
    createAccount: options =>
      describeAccount(state, createAccount(state, options ?? {})),

    getAccount: accountId =>
      describeAccount(state, getAccount(state, accountId)),

    createOrganization: options => createOrganization(state, options),

    issueTokens(accountId, scopes) {
      const grant = createGrant(state, getAccount(state, accountId), scopes);
      const {accessToken, refreshToken, expiresAt} = grant;
      return {accessToken, refreshToken, expiresAt};
    },

    expireAccessTokens(accountId) {
      for (const grant of listGrants(state, getAccount(state, accountId))) {
        grant.expiresAt = 0;
      }
    },

    revokeGrant(accountId) {
      for (const grant of listGrants(state, getAccount(state, accountId))) {
        state.grants.delete(grant);
      }
    },

    async importFile(accountId, filePath) {
      const owner = getAccount(state, accountId);
      return describeDocument(await importFile(state, owner, filePath));
    },

    importDefinition(accountId, name, definition) {
      const owner = getAccount(state, accountId);
      return describeDocument(
        importRecording(state, {owner, name, definition}),
      );
    },

    setLatency(accountId, latency) {
      getAccount(state, accountId).latency = parseLatency(latency);
    },

    shareDocument(documentId, accountId, permissions) {
      const document = getDocument(state, documentId);
      shareDocument(document, getAccount(state, accountId), permissions);
    },

    unshareDocument(documentId, accountId) {
      getDocument(state, documentId).permissions.delete(accountId);
    },

    deleteDocument(documentId) {
      state.documents.delete(getDocument(state, documentId).id);
    },

    async setParameter(documentId, name, value) {
      const document = getDocument(state, documentId);
      const microversion = setParameter(document, name, value);
      await announceEvent(state, document, CHANGE_EVENT);
      return {microversionId: microversion.id};
    },

    injectFault(accountId, fault) {
      injectFault(getAccount(state, accountId), fault);
    },

    clearFaults(accountId) {
      getAccount(state, accountId).faults = [];
    },

    listCalls: accountId => getAccount(state, accountId).calls,

    async listWebhooks(accountId) {
      const account = getAccount(state, accountId);
      await Promise.all(
        listWebhooks(state, account).map(({registration}) => registration),
      );
      return listWebhooks(state, account).map(({id, url, document}) => ({
        id,
        url,
        documentId: document.id,
      }));
    },

    dropWebhooks(accountId) {
      for (const {id} of listWebhooks(state, getAccount(state, accountId))) {
        state.webhooks.delete(id);
      }
    },

    listComments: documentId => getDocument(state, documentId).comments,

    listCommentEvents: documentId =>
      getDocument(state, documentId).commentEvents,

    setCommentResolution(commentId, isResolved) {
      const target = getComment(state, commentId);
      setResolution(target, target.document.owner, isResolved);
    },

    deleteComment: commentId => deleteComment(getComment(state, commentId)),

    async addComment(documentId, {accountId, attachment, ...fields}) {
      const document = getDocument(state, documentId);
      const author = accountId ? getAccount(state, accountId) : document.owner;
      const comment = addComment(document, author, fields);
      if (attachment) {
        setAttachment({document, comment}, attachment);
      }
      await announceEvent(state, document, COMMENT_EVENT);
      return comment;
    },
  };
}
