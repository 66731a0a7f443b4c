import {Matrix4, Vector3} from 'three';
import {createTestClient} from '../__fixtures__/testClient.js';
import {startCadServer} from '../server.js';

const QUERY = 'includeMateFeatures=true&includeNonSolids=true';

const server = await startCadServer();
afterAll(server.close);

async function fetchDefinition(sampleKey, parameters = {}) {
  const client = await createTestClient(server, [sampleKey]);
  for (const [name, value] of Object.entries(parameters)) {
    await client.control.setParameter(client.document.documentId, name, value);
  }
  return client.getJson(`/assemblies/${client.getElementPath()}?${QUERY}`);
}

/** Lists the mates of every occurrence, each with its two connectors in the root frame. */
function listMates(definition, assembly = definition.rootAssembly, path = []) {
  function getConnectorMatrix({matedOccurrence, matedCS}) {
    const {transform} = definition.rootAssembly.occurrences.find(
      occurrence => `${occurrence.path}` === `${[...path, ...matedOccurrence]}`,
    );
    const {xAxis, yAxis, zAxis, origin} = matedCS;
    return new Matrix4()
      .fromArray([...xAxis, 0, ...yAxis, 0, ...zAxis, 0, ...origin, 1])
      .premultiply(new Matrix4(...transform));
  }
  const ownMates = assembly.features
    .filter(({featureType}) => featureType === 'mate')
    .map(({featureData}) => ({
      ...featureData,
      connectors: featureData.matedEntities.map(getConnectorMatrix),
    }));
  const nestedMates = assembly.instances.flatMap(({id, elementId}) =>
    definition.subAssemblies
      .filter(subAssembly => subAssembly.elementId === elementId)
      .flatMap(subAssembly =>
        listMates(definition, subAssembly, [...path, id]),
      ),
  );
  return [...ownMates, ...nestedMates];
}

test.each([
  ['gearDrive', {}, 15],
  ['gearDrive', {controllerOffset: 20, handleCount: 1, riserCount: 0}, 15],
  ['workbench', {length: 3000}, 11],
  ['robotArm', {upperArmLength: 500}, 16],
])('every mate of %s with %j holds at rest', async (key, values, mateCount) => {
  const mates = listMates(await fetchDefinition(key, values));

  expect(mates).toHaveLength(mateCount);
  for (const {connectors} of mates) {
    // The Z axis and the origin.
    const [first, second] = connectors.map(({elements}) => elements.slice(8));
    expect(first).toEqual(second.map(value => expect.closeTo(value, 9)));
  }
});

test('the drawers slide 450 mm to the front', async () => {
  const sliders = listMates(await fetchDefinition('workbench')).filter(
    ({mateType}) => mateType === 'SLIDER',
  );

  expect(sliders).toHaveLength(3);
  for (const {connectors, mateLimits} of sliders) {
    expect(new Vector3(0, 0, 1).transformDirection(connectors[1]).y).toBe(-1);
    expect(mateLimits).toEqual({limitZMin: 0, limitZMax: 0.45});
  }
});

test('the gear relation references a mate in each stage', async () => {
  const {rootAssembly, subAssemblies} = await fetchDefinition('gearDrive');
  const {featureData} = rootAssembly.features.at(-1);

  const mateNames = featureData.mates.map(({featureId, occurrence}) => {
    const stage = rootAssembly.instances.find(({id}) => id === occurrence[0]);
    return subAssemblies
      .find(({elementId}) => elementId === stage.elementId)
      .features.find(({id}) => id === featureId).featureData.name;
  });
  expect(mateNames).toEqual(['Output', 'Input']);
  expect(featureData).toMatchObject({
    relationType: 'GEAR',
    relationRatio: 2.25,
  });
});

test('serves no features without includeMateFeatures', async () => {
  const {getJson, getElementPath} = await createTestClient(server);

  const {rootAssembly} = await getJson(`/assemblies/${getElementPath()}`);

  expect(rootAssembly).not.toHaveProperty('features');
});
