import {Document} from '@gltf-transform/core';
import {readDesign} from './readDesign.js';
import {splitGltf} from './splitGltf.js';

/** Splits a scene of `{name, id, scale, children}`. Each leaf shows one triangle. */
function splitScene(rootNodes) {
  const document = new Document();
  const positions = document
    .createAccessor()
    .setType('VEC3')
    .setArray(new Float32Array([1, 0, 0, 0, 1, 0, 0, 0, 1]));
  const mesh = document
    .createMesh()
    .addPrimitive(
      document.createPrimitive().setAttribute('POSITION', positions),
    );

  function createNode({name = 'Part', id, scale = [1, 1, 1], children = []}) {
    const node = document.createNode(name).setScale(scale);
    node.setExtras({metadata: id && {id: [id]}});
    children.forEach(child => node.addChild(createNode(child)));
    return children.length > 0 ? node : node.setMesh(mesh);
  }

  const scene = document.createScene();
  rootNodes.forEach(node => scene.addChild(createNode(node)));
  const {elements} = splitGltf(document, {name: 'test.glb', sourceId: 'test'});
  return {
    assemblies: elements.flatMap(({defineInstances}) =>
      defineInstances ? [defineInstances()] : [],
    ),
    parts: elements.flatMap(({defineParts}) => defineParts?.() ?? []),
  };
}

test('nodes that share a mesh become instances of one part', () => {
  const {assemblies, parts} = splitScene([{}, {}]);
  expect([assemblies[0].length, parts.length]).toEqual([2, 1]);
});

test('a group becomes a sub-assembly without its counter', () => {
  const arm = {name: 'Arm <2>', children: [{name: 'Pin'}]};
  expect(
    splitScene([{name: 'Root', children: [arm]}]).assemblies,
  ).toMatchObject([[{name: 'Arm'}], [{name: 'Pin'}]]);
});

test('the face nodes of an occurrence form one part', async () => {
  const {parts} = splitScene([{name: 'occurrence of Lid', children: [{}, {}]}]);
  expect(parts).toMatchObject([{name: 'Lid'}]);
  expect((await parts[0].shape.loadMesh()).faces).toHaveLength(2);
});

describe('without entity_type', () => {
  const faceNodes = ['JFC', 'JFG'].map(id => ({id, children: [{}]}));
  const body = {name: 'Lid', id: 'JFD', children: faceNodes};
  const createOccurrence = child => ({
    name: 'Lid <1>',
    id: 'M1',
    children: [child],
  });

  test.each([
    ['a body with face nodes', body, 2],
    ['an occurrence of a body with face nodes', createOccurrence(body), 2],
    ['an occurrence of one mesh', createOccurrence({id: 'JFD'}), 1],
  ])('%s is one part', async (_description, node, expectedFaceCount) => {
    const {assemblies, parts} = splitScene([{name: 'Root', children: [node]}]);
    const {faces} = await parts[0].shape.loadMesh();
    expect(assemblies).toMatchObject([[{name: 'Lid'}]]);
    expect(faces).toHaveLength(expectedFaceCount);
  });

  test('a group of occurrences stays a sub-assembly', () => {
    const occurrence = createOccurrence({id: 'JFD'});
    const box = {name: 'Box', id: 'M2', children: [occurrence, occurrence]};
    expect(
      splitScene([{name: 'Root', children: [box]}]).assemblies,
    ).toMatchObject([[{name: 'Box'}], [{name: 'Lid'}, {name: 'Lid'}]]);
  });
});

test('scale moves into the vertices and a reflection stays in the transform', async () => {
  const {assemblies, parts} = splitScene([{scale: [-2, 3, 4]}]);
  const [{positions}] = (await parts[0].shape.loadMesh()).faces;
  expect([...positions]).toEqual([2, 0, 0, 0, 3, 0, 0, 0, 4]);
  expect(assemblies[0][0].transform.determinant()).toBe(-1);
});

test('a file that is not glTF is refused by name', async () => {
  await expect(readDesign('package.json')).rejects.toThrow(
    'Cannot import package.json',
  );
});
