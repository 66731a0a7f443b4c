import express from 'express';
import {HttpError} from '../HttpError.js';
import {findGrantByHeader} from '../state/grants.js';
import {getAssemblyDefinition, getExplodedViews} from './assemblies.js';
import {getBillOfMaterials} from './billOfMaterials.js';
import {getBodyDetails} from './bodyDetails.js';
import {
  addAttachment,
  createComment,
  getAttachment,
  getCommentInfo,
  listComments,
  reopenComment,
  resolveComment,
  updateComment,
} from './comments.js';
import {
  getCurrentMicroversion,
  getDocumentInfo,
  getPermissionSet,
  listDocuments,
  listVersions,
  listWorkspaces,
} from './documents.js';
import {
  createConfigurationEncoding,
  getBlob,
  getConfiguration,
  listElements,
  listInsertables,
} from './elements.js';
import {exportPart, exportStudio} from './exports.js';
import {getMateValues} from './mateValues.js';
import {listCompanies, listTeams} from './organizations.js';
import {getMassProperties, getPartMetadata, listStudioParts} from './parts.js';
import {serveCall} from './serveCall.js';
import {getDocumentThumbnail, getElementThumbnail} from './thumbnails.js';
import {getSessionInfo} from './users.js';
import {createWebhook, deleteWebhook} from './webhooks.js';

const ELEMENT = 'd/:did/:wvm/:wvmid/e/:eid';

const ROUTES = [
  ['get', '/users/sessioninfo', getSessionInfo],
  ['get', '/companies', listCompanies],
  ['get', '/teams', listTeams],
  ['get', '/documents', listDocuments],
  ['get', '/documents/:did', getDocumentInfo],
  ['get', '/documents/:did/permissionset', getPermissionSet],
  ['get', '/documents/d/:did/workspaces', listWorkspaces],
  ['get', '/documents/d/:did/versions', listVersions],
  ['get', '/documents/d/:did/:wvm/:wvmid/elements', listElements],
  ['get', '/documents/d/:did/:wvm/:wvmid/insertables', listInsertables],
  [
    'get',
    '/documents/d/:did/:wvm/:wvmid/currentmicroversion',
    getCurrentMicroversion,
  ],
  ['get', `/elements/${ELEMENT}/configuration`, getConfiguration],
  [
    'post',
    '/elements/d/:did/e/:eid/configurationencodings',
    createConfigurationEncoding,
  ],
  ['get', `/blobelements/${ELEMENT}`, getBlob],
  ['get', `/assemblies/${ELEMENT}`, getAssemblyDefinition],
  ['get', `/assemblies/${ELEMENT}/bom`, getBillOfMaterials],
  ['get', `/assemblies/${ELEMENT}/explodedviews`, getExplodedViews],
  ['get', `/assemblies/${ELEMENT}/matevalues`, getMateValues],
  ['get', `/parts/${ELEMENT}`, listStudioParts],
  ['get', `/parts/${ELEMENT}/partid/:partid/gltf`, exportPart],
  ['get', `/parts/${ELEMENT}/partid/:partid/massproperties`, getMassProperties],
  ['get', `/metadata/${ELEMENT}/p/:partid`, getPartMetadata],
  ['get', `/partstudios/${ELEMENT}/gltf`, exportStudio],
  ['get', `/partstudios/${ELEMENT}/massproperties`, getMassProperties],
  ['get', `/partstudios/${ELEMENT}/bodydetails`, getBodyDetails],
  ['get', '/thumbnails/d/:did/:wvm/:wvmid/s/:size', getDocumentThumbnail],
  ['get', `/thumbnails/${ELEMENT}/s/:size`, getElementThumbnail],
  ['get', '/comments', listComments],
  ['post', '/comments', createComment],
  ['get', '/comments/:cid', getCommentInfo],
  ['post', '/comments/:cid', updateComment],
  ['post', '/comments/:cid/resolve', resolveComment],
  ['post', '/comments/:cid/reopen', reopenComment],
  ['post', '/comments/:cid/attachment', addAttachment],
  ['get', '/comments/:cid/attachment/:fdid.:ext', getAttachment],
  ['post', '/webhooks', createWebhook],
  ['delete', '/webhooks/:webhookid', deleteWebhook],
];

/** Returns the account of the request's bearer token, or throws status 401. */
export function authenticateRequest(state, request) {
  const grant = findGrantByHeader(state, request.get('Authorization'));
  if (!grant || grant.expiresAt <= Date.now()) {
    throw new HttpError(401, 'Unauthenticated API request');
  }
  return grant.account;
}

/**
 * Serves the part of Onshape's REST API that the app uses. Except for
 * `sessioninfo`, a token works only on its account's own host.
 */
export function createApiRouter(state, settings, {isEnterpriseHost}) {
  const router = express
    .Router()
    .use(express.json())
    .use(express.raw({type: 'multipart/form-data', limit: '10mb'}));
  for (const [method, routePath, handleCall] of ROUTES) {
    router[method](routePath, (request, response) => {
      const account = authenticateRequest(state, request);
      if (
        account.isEnterprise !== isEnterpriseHost &&
        handleCall !== getSessionInfo
      ) {
        throw new HttpError(401, 'The token belongs to another host.');
      }
      const {path, params, query, body, headers} = request;
      const {scopes} = findGrantByHeader(state, headers.authorization);
      const call = {state, settings, account, params, query, body, headers};
      return serveCall({account, path, request, response}, fault =>
        handleCall({...call, scopes, fault}),
      );
    });
  }
  return router.use(({method, path}) => {
    throw new HttpError(404, `The stand-in has no route ${method} ${path}.`);
  });
}
