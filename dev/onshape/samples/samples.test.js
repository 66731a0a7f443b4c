import {Box3, Vector3} from 'three';
import {createMainTarget, createTarget} from '../model/elements.js';
import {listPlacedParts} from '../model/listPlacedParts.js';
import {loadFaces} from '../model/loadFaces.js';
import {createState} from '../state/createState.js';

const state = createState();

function findSample(sampleKey) {
  return [...state.documents.values()].find(({key}) => key === sampleKey);
}

async function measureMillimeters(placedParts) {
  const bounds = new Box3();
  for (const {part, transform} of placedParts) {
    for (const {positions} of await loadFaces(part)) {
      bounds.union(new Box3().setFromArray(positions).applyMatrix4(transform));
    }
  }
  return bounds.getSize(new Vector3()).multiplyScalar(1000).round().toArray();
}

test.each([
  ['gearDrive', 17, [260, 180, 141]],
  ['workbench', 28, [2000, 750, 1500]],
  ['wallBracket', 1, [80, 90, 120]],
  ['conveyor', 1500, [6000, 860, 850]],
])('%s has %i parts and measures %j mm', async (key, partCount, size) => {
  const placedParts = listPlacedParts(state, createMainTarget(findSample(key)));
  expect(placedParts).toHaveLength(partCount);
  expect(await measureMillimeters(placedParts)).toEqual(size);
});

test('the gear drive’s versions differ in exactly four parts', () => {
  const {versions, design} = findSample('gearDrive');
  const [first, second] = versions.map(({microversion}) =>
    listPlacedParts(
      state,
      createTarget({microversion, element: design.elements[0]}),
    ).map(({part, transform}) =>
      [part.name, part.shape.key, transform.elements].join(),
    ),
  );
  const listUnmatchedNames = (entries, others) =>
    entries
      .filter(entry => !others.includes(entry))
      .map(entry => entry.split(',')[0]);

  expect(listUnmatchedNames(first, second)).toEqual([
    'Base plate',
    'Controller',
    'Handle',
  ]);
  expect(listUnmatchedNames(second, first)).toEqual([
    'Base plate',
    'Riser',
    'Controller',
  ]);
});
