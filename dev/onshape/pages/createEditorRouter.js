import express from 'express';
import {createMainTarget} from '../model/elements.js';
import {listPlacedParts} from '../model/listPlacedParts.js';
import {getAccount} from '../state/accounts.js';
import {getDocument, listReadableDocuments} from '../state/documents.js';
import {renderThumbnail} from '../thumbnails/renderThumbnail.js';
import {renderEditorPage} from './renderEditorPage.js';

/** Serves the page that edits the designer's documents and lists comments. */
export function createEditorRouter(state, commands, panelUrl) {
  const router = express.Router().use(express.urlencoded());

  router.get('/', (request, response) => {
    const designer = getAccount(state, 'designer');
    const documents = listReadableDocuments(state, designer);
    response.send(renderEditorPage(documents, panelUrl));
  });

  // The target of the app's "Open in Onshape".
  router.get('/documents/:did{/*tabPath}', ({params}, response) => {
    response.send(renderEditorPage([getDocument(state, params.did)]));
  });

  router.get('/editor/:did/thumbnail.png', async ({params}, response) => {
    const document = getDocument(state, params.did);
    const placedParts = listPlacedParts(state, createMainTarget(document));
    const png = await renderThumbnail(placedParts, {width: 600, height: 340});
    response.type('png').send(png);
  });

  router.post('/editor/:did/parameters/:name', async (request, response) => {
    const {did, name} = request.params;
    await commands.setParameter(did, name, Number(request.body?.value));
    response.redirect(303, `/#${did}`);
  });

  return router;
}
