import {getBillOfMaterials} from './getBillOfMaterials.js';

const ELEMENT = {documentId: 'd', microversionId: 'm', elementId: 'e'};

async function fetchRows(body) {
  const {rows} = await getBillOfMaterials({
    onshape: {getJson: async () => body},
    parameters: {...ELEMENT, kind: 'assembly'},
  });
  return rows;
}

function createTable([partNumber, material, mass], itemSource = {}) {
  const headerIdToValue = {
    '57f3fb8efa3416c06701d60f': partNumber,
    '57f3fb8efa3416c06701d615': material,
    '57f3fb8efa3416c06701d626': mass,
  };
  return {rows: [{headerIdToValue, itemSource, relatedOccurrences: ['a.b']}]};
}

test('reads the cells by column id', async () => {
  const table = createTable(['GD-901', {displayName: 'Steel'}, '250 g']);
  expect(await fetchRows(table)).toEqual([
    {
      occurrenceIds: ['a.b'],
      partNumber: 'GD-901',
      materialName: 'Steel',
      massKilograms: 0.25,
    },
  ]);
});

test.each(['N/A', '', null, undefined, {}])(
  'reads the cell %j as null',
  async cell => {
    expect(await fetchRows(createTable([cell, cell, cell]))).toMatchObject([
      {partNumber: null, materialName: null, massKilograms: null},
    ]);
  },
);

test('omits the mass of a row with several configurations', async () => {
  const table = createTable(['T-1', 'Steel', '2 kg'], {
    distinctConfigurations: ['Length=1+meter', 'Length=2+meter'],
  });
  expect(await fetchRows(table)).toMatchObject([
    {partNumber: 'T-1', massKilograms: null},
  ]);
});

test('joins the parts and masses of a Part Studio', async () => {
  const parts = [{partId: 'JHD', partNumber: 'WB-1'}, {partId: 'JID'}];
  const bodies = {
    JHD: {hasMass: true, mass: [2, 1.9, 2.1]},
    JID: {hasMass: false, mass: [0, 0, 0]},
  };
  const {rows} = await getBillOfMaterials({
    onshape: {
      getJson: async path =>
        path.endsWith('/massproperties') ? {bodies} : parts,
    },
    parameters: {...ELEMENT, kind: 'partStudio'},
  });
  expect(rows).toMatchObject([
    {cadPartId: 'JHD', partNumber: 'WB-1', massKilograms: 2},
    {cadPartId: 'JID', partNumber: null, massKilograms: null},
  ]);
});
