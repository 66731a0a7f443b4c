import {randomUUID} from 'node:crypto';

import {createCadControl} from '../../../dev/onshape/controlClient.js';
import {FIREBASE_OPTIONS, getUrls} from '../../../dev/stack/addresses.js';
import {createLogin} from '../../../dev/stack/createLogin.js';
import {createOnshapeClient} from '../../../functions/cad/onshape/createOnshapeClient.js';
import {AppError} from '../../../functions/shared/AppError.js';

export const urls = getUrls();
export const cadControl = createCadControl(urls.cad);

/** Posts `body` as JSON and returns the fetch response. */
export function postJson(url, body, headers) {
  return fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...headers},
    body: JSON.stringify(body),
  });
}

/** Calls a callable as the owner of `idToken`, if any. It throws AppError. */
export async function callFunction(name, data, idToken) {
  const headers = idToken && {Authorization: `Bearer ${idToken}`};
  const response = await postJson(`${urls.functions}/${name}`, {data}, headers);
  const {result, error} = JSON.parse(await response.text());
  if (error) {
    const {code = error.status, ...details} = error.details ?? {};
    throw new AppError(code, error.message, details);
  }
  return result;
}

async function fetchIdToken({email, password}) {
  const response = await postJson(
    `${urls.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${FIREBASE_OPTIONS.apiKey}`,
    {email, password},
  );
  return (await response.json()).idToken;
}

/** Creates a signed-in user who has linked a new CAD account of their own. */
export async function createTestUser({
  name = 'Designer',
  scopes,
  ...cadOptions
} = {}) {
  const [login, cadAccount] = await Promise.all([
    createLogin({displayName: name, email: `${randomUUID()}@example.com`}),
    cadControl.createAccount({name, ...cadOptions}),
  ]);
  const [idToken, tokens] = await Promise.all([
    fetchIdToken(login),
    cadControl.issueTokens(cadAccount.id, scopes),
  ]);
  const {accessToken} = tokens;
  const callWithToken = (functionName, data) =>
    callFunction(functionName, {...data, accessToken}, idToken);

  return {
    ...login,
    idToken,
    tokens,
    cadAccount,
    documents: cadAccount.documents,
    callWithToken,
    callFunction: (functionName, data = {}) =>
      callFunction(functionName, data, idToken),
    callOperation: (operation, parameters = {}) =>
      callWithToken('cadProxy', {operation, parameters}),
  };
}

/** Returns the production CAD client, in this process, acting as `user`. */
export function connectOnshape(user) {
  return createOnshapeClient({
    apiUrl: `${urls.cad}/api/v17`,
    trustedOrigins: [urls.cadExport],
    accessToken: user.tokens.accessToken,
  });
}

/** Returns how many CAD calls `user` makes during `runAction`. */
export async function countCadCalls(user, runAction) {
  const before = await cadControl.listCalls(user.cadAccount.id);
  await runAction();
  const after = await cadControl.listCalls(user.cadAccount.id);
  return after.length - before.length;
}

/** Creates a user who hosts a session on the wall bracket sample. */
export async function createTestSession() {
  const host = await createTestUser({samples: ['wallBracket', 'workbench']});
  const {documentId} = host.documents.wallBracket;
  const membership = await host.callWithToken('createSession', {
    documentIds: [documentId],
  });
  return {...membership, host, documentId};
}

/** Creates a user with CAD access to the document of `session`. */
export async function createInvitedUser({documentId}, name = 'Supplier') {
  const user = await createTestUser({name});
  await cadControl.shareDocument(documentId, user.cadAccount.id);
  return user;
}

/** Creates a user who has joined `session`. */
export async function createGuest(session, name) {
  const guest = await createInvitedUser(session, name);
  await guest.callWithToken('joinSession', {code: session.code});
  return guest;
}
