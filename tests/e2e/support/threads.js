import {readFileSync} from 'node:fs';

import {REGISTERED_SCOPES} from '../../../dev/onshape/state/grants.js';
import {answerAuthorization, createUniqueName} from './account.js';
import {getCommentRow, getCommentsSheet, sendComment} from './comments.js';
import {cadControl, getButton, openElement, restartApp} from './fixtures.js';
import {placeModel} from './space.js';

export const WRITE_ACCESS = {scopes: REGISTERED_SCOPES};
export const PICTURE_BASE64 = readFileSync(
  'src/assets/workbench.png',
  'base64',
);

/** Returns the owner of a gear drive on Documents, and the calls on that document. */
export async function startReview(startApp, options) {
  const app = await startApp({
    name: createUniqueName(),
    samples: ['gearDrive'],
    ...options,
  });
  const {documentId} = app.cadAccount.documents.gearDrive;
  return {
    ...app,
    documentId,
    addCadComment: (message, fields) =>
      cadControl.addComment(documentId, {message, ...fields}),
    listEvents: async () =>
      (await cadControl.listCommentEvents(documentId)).map(
        ({type, message}) => `${type}: ${message}`,
      ),
  };
}

export async function placeGearDrive(page) {
  await openElement(page, 'Gear drive');
  await placeModel(page);
}

/** Stores a draft with a picture, and restarts the app to read it. */
export async function storePictureDraft({page, user, documentId}) {
  await page.evaluate(
    async ({userId, draftKey, base64}) => {
      const {createFileStore, keyValueStorage} = window.preview.services;
      const value = {text: '', threadId: null, picturePath: 'draft.png'};
      await createFileStore(`users/${userId}`).writeBase64(
        value.picturePath,
        base64,
      );
      await keyValueStorage.setItem(
        draftKey,
        JSON.stringify({schemaVersion: 2, value}),
      );
    },
    {
      userId: user.id,
      draftKey: `dryfit/${user.id}/comments/drafts/${documentId}`,
      base64: PICTURE_BASE64,
    },
  );
  await restartApp(page);
}

export async function sendReply(page, threadText, text) {
  await getButton(getCommentRow(page, threadText), 'Reply').tap();
  await sendComment(page, text);
}

/** `listTitle` is Open or Resolved. */
export function showList(page, listTitle) {
  return getCommentsSheet(page)
    .getByRole('button', {name: new RegExp(`^${listTitle} \\d`)})
    .tap();
}

/** Accepts the open request for write access, and then Onshape's page. */
export async function grantWriteAccess(page, cadAccount) {
  await getButton(page, 'Continue to Onshape').tap();
  await answerAuthorization(page, `Allow as ${cadAccount.name}`);
}

/** Resolves to the width in pixels of the decoded image in `scope`. */
export function getImageWidth(scope) {
  return scope.locator('img').evaluate(image => image.naturalWidth);
}
