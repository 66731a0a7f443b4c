import {createStructureIndex, searchStructure} from './searchStructure';
import {createTestPartTree} from './__fixtures__/testPartTree';

function runIndexing(children) {
  const steps = createStructureIndex(createTestPartTree(children));
  let step = steps.next();
  let pauseCount = 0;
  for (; !step.done; step = steps.next()) {
    pauseCount++;
  }
  return {structureIndex: step.value, pauseCount};
}

function runSearch(searchText, {children, expansion = {}} = {}) {
  const {structureIndex} = runIndexing(children);
  const result = searchStructure(
    structureIndex,
    searchText,
    new Map(Object.entries(expansion)),
  );
  return {
    ...result,
    labels: result.visibleNodes.map(node => structureIndex.labels[node.index]),
  };
}

test.each(['', '   '])('lists the top level for %j', searchText => {
  expect(runSearch(searchText).labels).toEqual([
    'Gear drive',
    'Base plate',
    'Output stage',
    'Input stage',
  ]);
});

test('lists the children of an expanded assembly', () => {
  expect(
    runSearch('', {expansion: {'Input stage': true}}).labels.slice(-2),
  ).toEqual(['Input stage', 'Motor unit']);
});

test('omits an expanded assembly inside a collapsed one', () => {
  expect(
    runSearch('', {expansion: {'Input stage.Motor unit': true}}).labels,
  ).not.toContain('Pinion');
});

test('lists only the matches and their ancestors', () => {
  expect(runSearch('pinion').labels).toEqual([
    'Gear drive',
    'Input stage',
    'Motor unit',
    'Pinion',
  ]);
});

test('lists nothing without a match', () => {
  expect(runSearch('flux').labels).toEqual([]);
});

test('a matching assembly opens to all its children', () => {
  expect(
    runSearch('output', {expansion: {'Output stage': true}}).labels,
  ).toEqual(['Gear drive', 'Output stage', 'Bracket L', 'Bracket R', 'Shaft']);
});

test('counts a part once when it and its assembly both match', () => {
  expect(runSearch('motor').matchedPartCount).toBe(2);
});

test.each([
  ['  shcs ', '1/4-20 x 0.75 SHCS'],
  ['1/4-20 x 0.75', '1/4-20 x 0.75 SHCS'],
  ['0.75', '1/4-20 x 0.75 SHCS'],
  ['КРОН', 'Кронштейн'],
  ['штейн', 'Кронштейн'],
  ['ecrou', 'Écrou (M5)'],
  ['e\u0301crou', 'Écrou (M5)'],
  ['(m5', 'Écrou (M5)'],
  ['fuss', 'Fuß 0x75'],
  ['支架', '电机支架'],
])('%j finds only %j', (searchText, expectedName) => {
  const children = [
    '1/4-20 x 0.75 SHCS',
    'Кронштейн',
    'Écrou (M5)',
    'Fuß 0x75',
    '电机支架',
  ].map((name, index) => ({
    name,
    id: `part-${index}`,
  }));
  expect(runSearch(searchText, {children}).labels).toEqual([
    'Gear drive',
    expectedName,
  ]);
});

test('yields more often to index a larger tree', () => {
  const children = Array.from({length: 5000}, (_, index) => ({
    name: `Roller ${index}`,
  }));
  expect(runIndexing(children).pauseCount).toBeGreaterThanOrEqual(
    10 * runIndexing().pauseCount,
  );
});

test('numbers only the names that repeat', () => {
  const children = [
    {name: 'Plate', instanceNumber: 1},
    {name: 'Spacer', id: 'a', instanceNumber: 1},
    {name: 'Spacer', id: 'b', instanceNumber: 7},
  ];
  expect(runSearch('', {children}).labels).toEqual([
    'Gear drive',
    'Plate',
    'Spacer <1>',
    'Spacer <7>',
  ]);
});

test.each([
  ['M3 12', 'M3x12'],
  ['M3x8 <12>', 'M3x8 <12>'],
  ['<12', 'M3x8 <12>'],
])(
  'among numbered instances, %j finds only %j',
  (searchText, expectedLabel) => {
    const children = [
      {name: 'M3x8', id: 'a', instanceNumber: 1},
      {name: 'M3x8', id: 'b', instanceNumber: 12},
      {name: 'M3x12', id: 'c', instanceNumber: 1},
    ];
    expect(runSearch(searchText, {children}).labels).toEqual([
      'Gear drive',
      expectedLabel,
    ]);
  },
);
