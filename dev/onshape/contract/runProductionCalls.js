import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {createOnshapeClient} from '../../../functions/cad/onshape/createOnshapeClient.js';
import {getSubscriptionReference} from '../../../functions/cad/webhooks/subscriptions.js';
import {readManifest} from '../../../functions/shared/manifestFormat.js';
import {createPictureBase64} from '../__fixtures__/createPictureBase64.js';
import {createCadControl, createElementRef} from '../controlClient.js';
import {REGISTERED_SCOPES} from '../state/grants.js';
import {listStudioRequests} from './listStudioRequests.js';

const OPERATIONS_DIRECTORY = new URL(
  '../../../functions/cad/operations/',
  import.meta.url,
);

async function listDocumentSources({runOperation, control, accountId}) {
  for (const source of ['mine', 'shared', 'recent']) {
    await runOperation('listDocuments', {source, searchText: 'e'});
  }
  for (const kind of ['company', 'team']) {
    const {id} = await control.createOrganization({
      kind,
      name: 'Acme',
      accountIds: [accountId],
    });
    await runOperation('listDocuments', {source: kind, ownerId: id});
  }
  await runOperation('listOrganizations', {});
}

async function browseDocuments({runOperation, documents}) {
  const elementRef = createElementRef(documents.wallBracket);
  await runOperation('getDocument', elementRef);
  await runOperation('listElements', elementRef);
  await runOperation('getElementType', elementRef);
  await runOperation('listConfigurableElements', elementRef);
  await runOperation('listVersions', documents.gearDrive);
  await runOperation(
    'getConfiguration',
    createElementRef(documents.testShapes, 'Configured block'),
  );
  await runOperation('encodeConfiguration', {
    ...elementRef,
    values: {size: 'Large'},
  });
  await runOperation('getThumbnails', {
    thumbnails: [elementRef, documents.wallBracket],
  });
}

async function downloadModel({runOperation}, elementRef) {
  const response = await runOperation('getModelManifest', {elementRef});
  const manifest = readManifest(
    new Uint8Array(Buffer.from(response.manifest, 'base64')),
  );
  await runOperation('getBillOfMaterials', {
    ...elementRef,
    versionId: elementRef.versionId ?? null,
    microversionId: manifest.microversionId,
  });
  for (const request of listStudioRequests(manifest)) {
    const {studio, partIds} = request;
    await runOperation('getGeometry', request);
    await runOperation('getDecals', {revision: elementRef, studio, partIds});
    await runOperation('getPartDetails', {studio, partId: partIds[0]});
  }
}

async function readExplodedView({runOperation, documents}) {
  const elementRef = createElementRef(documents.robotArm);
  const {views} = await runOperation('listExplodedViews', elementRef);
  await runOperation('getExplodedView', {
    ...elementRef,
    explodedViewId: views[0].id,
  });
}

/** Registers a webhook, then ages its record so that the next check replaces it. */
async function replaceWebhook({runOperation, control, documents, accountId}) {
  const {documentId, workspaceId} = documents.gearDrive;
  const workspace = {documentId, workspaceId};
  await runOperation('getMicroversion', workspace);
  await control.listWebhooks(accountId);
  await getSubscriptionReference({userId: accountId, ...workspace}).update({
    registeredAtMs: 0,
    checkedAtMs: 0,
  });
  await runOperation('getMicroversion', workspace);
}

/** Posts a comment whose reply is lost, so that the recovery calls run too. */
async function exchangeComments({runOperation, control, documents, accountId}) {
  const comment = {
    ...createElementRef(documents.gearDrive),
    id: randomUUID(),
    text: 'Can this go to 10 mm plate?',
    elementKind: 'assembly',
    partId: 'M1.M2',
    partName: 'Bracket L',
    partPoint: [0, 0, 0.01],
  };
  await control.injectFault(accountId, {dropReply: true, count: 1});
  const {cadCommentId} = await runOperation('postComment', comment).catch(() =>
    runOperation('postComment', comment),
  );
  const thread = {...comment, threadId: cadCommentId};
  await runOperation('postComment', {...comment, text: 'Can this go to 12?'});
  await runOperation('postComment', {...thread, id: randomUUID()});
  for (const isResolved of [true, false]) {
    await runOperation('setThreadResolution', {
      ...thread,
      id: randomUUID(),
      isResolved,
    });
  }
  const {attachment} = await runOperation('attachCommentPicture', {
    ...comment,
    pictureBase64: createPictureBase64(),
  });
  await runOperation('getCommentPicture', {cadCommentId, attachment});
  await runOperation('getCommentView', comment);
  await runOperation('listReplies', {...comment, cadThreadId: cadCommentId});
  await runOperation('listComments', comment);
}

/** Reads `sessioninfo` as linking does, for an account that has a company. */
async function readEnterpriseSession(server, control) {
  const {id} = await control.createAccount({isEnterprise: true});
  const {accessToken} = await control.issueTokens(id);
  await createOnshapeClient({
    apiUrl: server.apiUrl,
    trustedOrigins: [],
    accessToken,
  }).getJson('/users/sessioninfo');
}

async function assertAllOperationsRan(operationNames) {
  const missingNames = (await readdir(OPERATIONS_DIRECTORY))
    .map(fileName => fileName.split('.')[0])
    .filter(name => !operationNames.has(name));
  if (missingNames.length > 0) {
    throw new Error(`runProductionCalls does not run ${missingNames}.`);
  }
}

/** Runs every `cadProxy` operation, in this process, against `server`. */
export async function runProductionCalls(server) {
  const control = createCadControl(server.url);
  const {id: accountId, documents} = await control.createAccount({
    samples: ['gearDrive', 'wallBracket', 'testShapes', 'robotArm'],
  });
  const onshape = createOnshapeClient({
    apiUrl: server.apiUrl,
    trustedOrigins: [server.exportUrl],
    accessToken: (await control.issueTokens(accountId, REGISTERED_SCOPES))
      .accessToken,
  });
  const operationNames = new Set();

  async function runOperation(name, input) {
    operationNames.add(name);
    const module = await import(new URL(`${name}.js`, OPERATIONS_DIRECTORY));
    const parameters = module.parametersSchema.parse(input);
    return module[name]({onshape, userId: accountId, parameters});
  }

  const client = {runOperation, control, documents, accountId};
  const {gearDrive, testShapes} = documents;
  await readEnterpriseSession(server, control);
  await listDocumentSources(client);
  await browseDocuments(client);
  await readExplodedView(client);
  for (const elementRef of [
    createElementRef(gearDrive),
    createElementRef(gearDrive, 'Base', {versionName: 'V1'}),
    createElementRef(testShapes, 'Decal cylinder'),
    createElementRef(testShapes, 'Unidentified parts'),
    createElementRef(testShapes, 'Configured pair', {
      configuration: 'size=Large',
    }),
  ]) {
    await downloadModel(client, elementRef);
  }
  await exchangeComments(client);
  await runOperation('listMateOwners', createElementRef(gearDrive));
  await replaceWebhook(client);
  await assertAllOperationsRan(operationNames);
}
