import {jest} from '@jest/globals';
import {
  createStudio,
  PNG_BYTES,
} from '../../geometry/__fixtures__/testGeometry.js';
import {getDecals} from './getDecals.js';

const STUDIO = createStudio();
const VECTOR = {x: 0, y: 0, z: 1};
const DECAL = {
  imageSourceId: `/d/${STUDIO.documentId}/w/workspace/e/${'c'.repeat(24)}`,
  mappings: [
    {
      uvTransform: {m00: 1, m01: 0, m02: 0, m10: 0, m11: 1, m12: 0},
      planeSystem: {
        origin: VECTOR,
        xAxis: VECTOR,
        yAxis: VECTOR,
        zAxis: VECTOR,
      },
    },
  ],
};

/** Requests `partIds` from a studio whose parts A and B have the same image. */
async function requestDecals(partIds) {
  const bodies = ['A', 'B'].map(id => ({
    id,
    faces: [{decalIdToDecal: {label: DECAL}}],
  }));
  const onshape = {
    getJson: async () => ({bodies}),
    getBytes: jest.fn(async () => PNG_BYTES),
  };
  const revision = {documentId: STUDIO.documentId, workspaceId: 'workspace'};
  const {mappings} = await getDecals({
    onshape,
    parameters: {revision, studio: STUDIO, partIds},
  });
  return {onshape, mappings};
}

test('downloads an image once for several decals', async () => {
  const {onshape} = await requestDecals(['A', 'B']);
  expect(onshape.getBytes).toHaveBeenCalledTimes(1);
});

test.each([
  [['B'], ['B']],
  [null, ['A', 'B']],
])('with partIds %j returns the decals of %j', async (partIds, expectedIds) => {
  const {mappings} = await requestDecals(partIds);
  expect(mappings.map(decal => decal.partId)).toEqual(expectedIds);
});
