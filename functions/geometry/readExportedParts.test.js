import {KHRTextureTransform} from '@gltf-transform/extensions';
import {BoxGeometry, PlaneGeometry} from 'three';
import {readExportedParts} from './readExportedParts.js';
import {gltfIo, readGltf} from './readGltf.js';
import {
  computeSignedVolume,
  createExportBytes,
  PNG_BYTES,
} from './__fixtures__/testGeometry.js';

const CORRUPT = {code: 'model/corrupt-export'};

async function readOnePart(part) {
  return (await readExportedParts(await createExportBytes([part]), ['A'])).get(
    'A',
  );
}

function addTexture({document, material}, imageBytes = PNG_BYTES) {
  material.setBaseColorTexture(
    document.createTexture().setImage(imageBytes).setMimeType('image/png'),
  );
}

test('identifies parts by id, whatever their order', async () => {
  const bytes = await createExportBytes([
    {partId: 'KF/B', geometry: new BoxGeometry(2, 2, 2)},
    {partId: 'R+BD', geometry: new BoxGeometry(4, 4, 4)},
  ]);
  const parts = await readExportedParts(bytes, ['R+BD', 'KF/B']);
  expect(parts.get('KF/B').mesh.boundsMax).toEqual([1, 1, 1]);
  expect(parts.get('R+BD').mesh.boundsMax).toEqual([2, 2, 2]);
});

test('does not identify a part by its name', async () => {
  const bytes = await createExportBytes([{partId: 'A'}, {name: 'B'}]);
  expect([...(await readExportedParts(bytes, ['A', 'B'])).keys()]).toEqual([
    'A',
  ]);
});

test('takes baseColorFactor as sRGB', async () => {
  const {mesh} = await readOnePart({
    editPart: ({material}) =>
      material.setBaseColorFactor([0.616, 0.812, 0.929, 1]),
  });
  expect([...new Uint8Array(mesh.colorRuns.buffer, 4)]).toEqual([
    157, 207, 237, 255,
  ]);
});

test('converts linear vertex colours to sRGB', async () => {
  const {mesh} = await readOnePart({
    editPart: ({primitive, createAccessor}) =>
      primitive.setAttribute(
        'COLOR_0',
        createAccessor('VEC3', new Float32Array(24 * 3).fill(0.5)),
      ),
  });
  expect([...new Uint8Array(mesh.colorRuns.buffer, 4)]).toEqual([
    188, 188, 188, 255,
  ]);
});

test('keeps the outside of a mirrored node outside', async () => {
  const {mesh} = await readOnePart({
    geometry: new BoxGeometry(1, 1, 1),
    editPart: ({node}) => node.setScale([-2, 1, 1]),
  });
  expect(computeSignedVolume(mesh)).toBeCloseTo(2, 3);
});

test.each([true, false])(
  'follows doubleSided: %s on a textured surface',
  async isDoubleSided => {
    const {mesh} = await readOnePart({
      geometry: new PlaneGeometry(),
      editPart: part => {
        addTexture(part);
        part.material.setDoubleSided(isDoubleSided);
      },
    });
    expect(mesh.isSingleSided).toBe(!isDoubleSided);
  },
);

test('shows both sides of an untextured surface with doubleSided: false', async () => {
  const {mesh} = await readOnePart({geometry: new PlaneGeometry()});
  expect(mesh.isSingleSided).toBe(false);
});

test('fails only the part that has an index out of range', async () => {
  const bytes = await createExportBytes([
    {
      partId: 'A',
      editPart: ({primitive}) => primitive.getIndices().setScalar(0, 999),
    },
    {partId: 'B'},
  ]);
  const parts = await readExportedParts(bytes, ['A', 'B']);
  expect(parts.get('A').mesh).toBeNull();
  expect(parts.get('B').mesh.triangleCount).toBe(12);
});

describe('a mesh texture', () => {
  test('becomes a decal with its image', async () => {
    const {decals} = await readOnePart({editPart: addTexture});
    expect(decals.map(decal => decal.image.bytes)).toEqual([PNG_BYTES]);
  });

  test.each([
    ['OPAQUE', 255],
    ['BLEND', 0],
  ])(
    'in alphaMode %s gives the face under it alpha %i',
    async (alphaMode, expected) => {
      function addBlendedTexture(part) {
        addTexture(part);
        part.material.setAlphaMode(alphaMode);
      }
      const {mesh} = await readOnePart({editPart: addBlendedTexture});
      expect(mesh.colorRuns[1] >>> 24).toBe(expected);
    },
  );

  test('has no image when it is neither PNG nor JPEG', async () => {
    const {decals} = await readOnePart({
      editPart: part => addTexture(part, Buffer.from('GIF89a, not a PNG')),
    });
    expect(decals.map(decal => decal.image)).toEqual([null]);
  });

  test('has KHR_texture_transform applied to its UVs', async () => {
    function addTransformedTexture(part) {
      addTexture(part);
      const transform = part.document
        .createExtension(KHRTextureTransform)
        .createTransform();
      transform
        .setScale([2, 3])
        .setRotation(Math.PI / 2)
        .setOffset([10, 20]);
      part.material
        .getBaseColorTextureInfo()
        .setExtension('KHR_texture_transform', transform);
    }
    const {decals} = await readOnePart({
      geometry: new PlaneGeometry(),
      editPart: addTransformedTexture,
    });
    // The plane's second vertex has the UV (1, 1).
    expect([...decals[0].uvs.subarray(2, 4)]).toEqual([13, 18]);
  });
});

test('rejects a truncated GLB', async () => {
  const glb = await gltfIo.writeBinary(
    await readGltf(await createExportBytes([{}])),
  );
  await expect(
    readExportedParts(glb.subarray(0, -8), ['A']),
  ).rejects.toMatchObject(CORRUPT);
});

test.each(['', 'glTF', '<html>Bad gateway</html>', '{}'])(
  'rejects the export %j',
  async text => {
    await expect(
      readExportedParts(Buffer.from(text), ['A']),
    ).rejects.toMatchObject(CORRUPT);
  },
);
