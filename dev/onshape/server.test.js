import {once} from 'node:events';
import express from 'express';
import {PNG} from 'pngjs';
import {readExportedParts} from '../../functions/geometry/readExportedParts.js';
import {readGltf} from '../../functions/geometry/readGltf.js';
import {startCadServer} from './server.js';
import {createTestClient} from './__fixtures__/testClient.js';

const server = await startCadServer();
afterAll(server.close);

let client;
beforeEach(async () => {
  client = await createTestClient(server);
});

function getDefinition(query = 'includeNonSolids=true') {
  return client.getJson(`/assemblies/${client.getElementPath()}?${query}`);
}

function setParameter(name, value) {
  return client.control.setParameter(client.document.documentId, name, value);
}

function listElements() {
  const {documentId, workspaceId} = client.document;
  return client.getJson(`/documents/d/${documentId}/w/${workspaceId}/elements`);
}

describe('documents', () => {
  test('refuses a page of more than 20', async () => {
    expect(await client.getStatus('/documents?limit=21')).toBe(400);
  });

  test('refuses the document of another account', async () => {
    const stranger = await createTestClient(server);
    const path = `/documents/${client.document.documentId}`;
    expect(await stranger.getStatus(path)).toBe(403);
  });

  test('a thumbnail is opaque on the model and transparent around it', async () => {
    const {width, data} = PNG.sync.read(
      await client.getBytes(`/thumbnails/${client.getElementPath()}/s/70x40`),
    );
    const getAlpha = (x, y) => data[(y * width + x) * 4 + 3];
    expect([getAlpha(0, 0), getAlpha(35, 20)]).toEqual([0, 255]);
  });
});

describe('assembly definitions', () => {
  test('a transform is row-major, in metres and relative to the root', async () => {
    const {rootAssembly, subAssemblies} = await getDefinition();
    const {id} = subAssemblies
      .flatMap(({instances}) => instances)
      .find(({name}) => name === 'Output gear <1>');
    const {transform} = rootAssembly.occurrences.find(
      ({path}) => path[1] === id,
    );
    expect([3, 7, 11].map(index => transform[index])).toEqual(
      [-0.05, -0.009, 0.084].map(meters => expect.closeTo(meters, 9)),
    );
  });

  test('a composite part needs includeNonSolids', async () => {
    const hasComposite = ({parts}) =>
      parts.some(({bodyType}) => bodyType === 'composite');
    expect(hasComposite(await getDefinition(''))).toBe(false);
    expect(hasComposite(await getDefinition())).toBe(true);
  });

  test('a linked document needs linkDocumentId', async () => {
    const part = (await getDefinition()).parts.find(
      each => each.documentVersion,
    );
    const path = `/parts/d/${part.documentId}/v/${part.documentVersion}/e/${part.elementId}`;
    const linkedPath = `${path}?linkDocumentId=${client.document.documentId}`;
    expect(await client.getStatus(path)).toBe(403);
    expect(await client.getStatus(linkedPath)).toBe(200);
  });
});

describe('exports', () => {
  test('redirect to another origin that needs the token again', async () => {
    const {status, headers} = await client.sendRequest(
      `/partstudios/${client.getElementPath('Gears')}/gltf`,
    );
    const location = new URL(headers.get('Location'));
    expect([status, location.origin]).toEqual([307, server.exportUrl]);
    expect((await fetch(location)).status).toBe(401);
  });

  test('a chamfered shaft is one primitive in which its five faces are disconnected', async () => {
    const studioPath = `/parts/${client.getElementPath('Gears')}`;
    const [, shaft] = await client.getJson(studioPath);
    const glb = await client.getBytes(
      `${studioPath}/partid/${encodeURIComponent(shaft.partId)}/gltf`,
    );
    const [mesh] = (await readGltf(glb)).getRoot().listMeshes();
    const parts = await readExportedParts(glb, [shaft.partId, 'other']);
    expect(mesh.listPrimitives()).toHaveLength(1);
    expect(parts.get(shaft.partId).mesh.faceVertexEnds).toHaveLength(5);
  });
});

describe('edits', () => {
  test.each([
    ['baseLength', 300, 'Base'],
    ['bracketThickness', 10, 'Brackets'],
    ['controllerOffset', 10, 'Gear drive'],
    ['gaugeThickness', 10, 'Setup gauge'],
  ])(
    'setting %s to %i changes only the element %s',
    async (name, value, expectedName) => {
      const previousIds = (await listElements()).map(
        each => each.microversionId,
      );
      await setParameter(name, value);
      const changedNames = (await listElements())
        .filter(({microversionId}) => !previousIds.includes(microversionId))
        .map(element => element.name);
      expect(changedNames).toEqual([expectedName]);
    },
  );

  test('changes the id of an untouched part in the edited studio', async () => {
    const path = `/parts/${client.getElementPath('Base')}`;
    const [, previousController] = await client.getJson(path);
    await setParameter('baseLength', 300);
    const [, controller] = await client.getJson(path);
    expect(controller.partId).not.toBe(previousController.partId);
  });

  test('refuses a value outside the range', async () => {
    await expect(setParameter('baseLength', 5)).rejects.toThrow('baseLength');
  });

  test('the editor page’s form sets a parameter', async () => {
    const {documents} = await client.control.getAccount('designer');
    const response = await fetch(
      `${server.url}/editor/${documents.workbench.documentId}/parameters/length`,
      {method: 'POST', body: new URLSearchParams({value: '2345'})},
    );
    expect(await response.text()).toContain('value="2345"');
  });
});

describe('webhooks', () => {
  /** Registers a webhook, makes an edit and returns the delivered events. */
  async function collectEvents(replyStatus) {
    const events = [];
    const receiver = express()
      .post('/', express.json(), ({body}, response) => {
        events.push(body.event);
        response.sendStatus(replyStatus);
      })
      .listen(0, '127.0.0.1');
    await once(receiver, 'listening');
    await client.sendRequest('/webhooks', {
      documentId: client.document.documentId,
      events: ['onshape.model.lifecycle.changed'],
      url: `http://127.0.0.1:${receiver.address().port}/`,
    });
    await client.control.listWebhooks(client.accountId);
    await setParameter('baseLength', 300);
    receiver.close();
    return events;
  }

  test('a registration event precedes the change events', async () => {
    expect(await collectEvents(200)).toEqual([
      'webhook.register',
      'onshape.model.lifecycle.changed',
    ]);
  });

  test('an error reply cancels the webhook', async () => {
    expect(await collectEvents(500)).toEqual(['webhook.register']);
  });
});

test('a fault affects only `count` matching calls', async () => {
  const fault = {pathPattern: /^\/documents$/, status: 402, count: 1};
  await client.control.injectFault(client.accountId, fault);
  expect([
    await client.getStatus('/users/sessioninfo'),
    await client.getStatus('/documents'),
    await client.getStatus('/documents'),
  ]).toEqual([200, 402, 200]);
});
