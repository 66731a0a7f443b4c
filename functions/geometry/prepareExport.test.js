import {prepareExport} from './prepareExport.js';
import {createBudget, createExportBytes} from './__fixtures__/testGeometry.js';

async function prepareParts(exportedParts, maxTextLength) {
  const bytes = await createExportBytes(exportedParts);
  const request = {partIds: ['A', 'B', 'C'], instanceCounts: [1, 1, 1]};
  return prepareExport({...request, ...createBudget(), bytes}, maxTextLength);
}

test('leaves each unidentified part for a call of its own', async () => {
  expect(await prepareParts([{}, {partId: 'B'}, {}])).toMatchObject({
    entries: [{partId: 'B'}],
    remainingBatches: [['A'], ['C']],
  });
});

test('leaves the parts above the response limit for one more call', async () => {
  const parts = ['A', 'B', 'C'].map(partId => ({partId}));
  expect(await prepareParts(parts, 1)).toMatchObject({
    entries: [{partId: 'A'}],
    remainingBatches: [['B', 'C']],
  });
});
