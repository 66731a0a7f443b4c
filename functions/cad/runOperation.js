import {promisify} from 'node:util';
import compression from 'compression';
import {z} from 'zod';
import {parseRequest} from '../parseRequest.js';
import {cadCredentialsSchema} from '../shared/cadSchemas.js';
import {assertResponseSize} from './assertResponseSize.js';
import {connectOnshape} from './onshape/connectOnshape.js';
import {BROTLI_OPTIONS} from './proxySettings.js';

// Each is a module in ./operations that exports `parametersSchema` and a
// function of the same name. It is imported on first use.
const OPERATION_NAMES = [
  'attachCommentPicture',
  'encodeConfiguration',
  'getBillOfMaterials',
  'getCommentPicture',
  'getCommentView',
  'getConfiguration',
  'getDecals',
  'getDocument',
  'getElementType',
  'getExplodedView',
  'getGeometry',
  'getMicroversion',
  'getModelManifest',
  'getPartDetails',
  'getThumbnails',
  'listComments',
  'listConfigurableElements',
  'listDocuments',
  'listElements',
  'listExplodedViews',
  'listMateOwners',
  'listOrganizations',
  'listReplies',
  'listVersions',
  'postComment',
  'setThreadResolution',
];

const requestSchema = cadCredentialsSchema.extend({
  operation: z.enum(OPERATION_NAMES),
  parameters: z.looseObject({}),
});

const enableCompression = promisify(compression({brotli: BROTLI_OPTIONS}));

/** Handles `cadProxy`: runs one named operation with the caller's CAD token. */
export async function runOperation({userId, data, rawRequest}) {
  const {operation, parameters, ...credentials} = parseRequest(
    requestSchema,
    data,
  );
  const module = await import(`./operations/${operation}.js`);
  const result = await module[operation]({
    onshape: connectOnshape(credentials),
    userId,
    parameters: parseRequest(module.parametersSchema, parameters),
  });
  assertResponseSize(result);
  await enableCompression(rawRequest, rawRequest.res);
  return result;
}
