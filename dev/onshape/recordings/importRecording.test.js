import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {getBounds, NodeIO} from '@gltf-transform/core';
import {createGridDefinition} from '../__fixtures__/createGridDefinition.js';
import {createTestClient} from '../__fixtures__/testClient.js';
import {createCadControl} from '../controlClient.js';
import {startCadServer} from '../server.js';

const server = await startCadServer();
afterAll(server.close);

async function importDefinition(definition) {
  const client = await createTestClient(server, []);
  const {control, accountId} = client;
  const document = await control.importDefinition(
    accountId,
    'Grid',
    definition,
  );
  const assemblyPath = `/assemblies/${client.getElementPath('Grid', document)}`;
  const {rootAssembly} = await client.getJson(assemblyPath);

  function getStudioPath(instanceIndex, suffix = '') {
    const instance = rootAssembly.instances[instanceIndex];
    const revision = instance.documentVersion
      ? `v/${instance.documentVersion}`
      : `m/${instance.documentMicroversion}`;
    const query = new URLSearchParams({
      configuration: instance.fullConfiguration,
      linkDocumentId: document.documentId,
    });
    return `d/${instance.documentId}/${revision}/e/${instance.elementId}${suffix}?${query}`;
  }

  const exportStudio = instanceIndex =>
    client.getBytes(`/partstudios/${getStudioPath(instanceIndex, '/gltf')}`);
  return {...client, assemblyPath, rootAssembly, getStudioPath, exportStudio};
}

function createMatedDefinition(origins) {
  const definition = createGridDefinition({studioCount: 1});
  const matedEntities = origins.map(origin => ({
    matedOccurrence: ['M+0'],
    matedCS: {origin, zAxis: [0, 0, 1]},
  }));
  definition.rootAssembly.features = [{featureData: {matedEntities}}];
  return definition;
}

test('serves the recorded instances and occurrences', async () => {
  const definition = createGridDefinition({studioCount: 2});
  definition.rootAssembly.instances[0].suppressed = true;
  definition.rootAssembly.occurrences[1].hidden = true;
  const {rootAssembly} = await importDefinition(definition);
  expect(rootAssembly).toMatchObject({
    occurrences: definition.rootAssembly.occurrences,
    instances: [
      {id: 'M+0', partId: 'J/0', suppressed: true},
      {id: 'M+1', partId: 'J/0', suppressed: false},
    ],
  });
});

test('serves 480 distinct studios', async () => {
  const {rootAssembly} = await importDefinition(
    createGridDefinition({studioCount: 480}),
  );
  const elementIds = rootAssembly.instances.map(({elementId}) => elementId);
  expect(new Set(elementIds).size).toBe(480);
});

test('requires linkDocumentId for a linked studio', async () => {
  const {getStatus, getStudioPath} = await importDefinition(
    createGridDefinition({studioCount: 1, linkedStudioCount: 1}),
  );
  const partsPath = `/parts/${getStudioPath(0)}`;
  expect(await getStatus(partsPath)).toBe(200);
  expect(await getStatus(partsPath.split('?')[0])).toBe(403);
});

test('lists the parts of the requested configuration', async () => {
  const definition = createGridDefinition({studioCount: 1, partsPerStudio: 2});
  definition.rootAssembly.instances[1].fullConfiguration = 'L=0.6+meter;T=%3D';
  const {getJson, getStudioPath} = await importDefinition(definition);
  expect(await getJson(`/parts/${getStudioPath(1)}`)).toMatchObject([
    {partId: 'J/1', name: 'Part 2'},
  ]);
});

test('exports equal bytes for two imports', async () => {
  const definition = createGridDefinition({studioCount: 1});
  const first = await importDefinition(definition);
  const second = await importDefinition(definition);
  const bytes = await first.exportStudio(0);
  expect(bytes.toString('ascii', 0, 4)).toBe('glTF');
  expect(bytes.equals(await second.exportStudio(0))).toBe(true);
});

test('sizes a solid to span its mates', async () => {
  const origins = [
    [1, 0, 0],
    [1.3, 0.2, 0],
  ];
  const {exportStudio} = await importDefinition(createMatedDefinition(origins));
  const gltf = await new NodeIO()
    .setLogger({warn() {}})
    .readBinary(await exportStudio(0));
  const {min, max} = getBounds(gltf.getRoot().listScenes()[0]);
  expect([...min, ...max]).toEqual(
    origins.flat().map(value => expect.closeTo(value, 1)),
  );
});

test('serves mates only with includeMateFeatures', async () => {
  const {rootAssembly, getJson, assemblyPath} = await importDefinition(
    createMatedDefinition([[0, 0, 0]]),
  );
  const withMates = await getJson(`${assemblyPath}?includeMateFeatures=true`);
  expect(rootAssembly.features).toBeUndefined();
  expect(withMates.rootAssembly.features).toHaveLength(1);
});

test('rejects JSON that is not a definition', async () => {
  await expect(importDefinition({})).rejects.toThrow('no rootAssembly');
});

test('importDirectory ignores JSON files that are not definitions', async () => {
  const importDirectory = await mkdtemp(path.join(tmpdir(), 'recordings-'));
  for (const [fileName, json] of [
    ['grid.json', createGridDefinition({studioCount: 1})],
    ['matevalues.json', {mateValues: []}],
  ]) {
    await writeFile(path.join(importDirectory, fileName), JSON.stringify(json));
  }
  const {url, close} = await startCadServer({importDirectory});
  const {documents} = await createCadControl(url).getAccount('designer');
  await Promise.all([close(), rm(importDirectory, {recursive: true})]);
  expect(Object.keys(documents).filter(key => key.endsWith('.json'))).toEqual([
    'grid.json',
  ]);
});
