import * as fc from 'fast-check';
import {createPartTree, readManifest, writeManifest} from './manifestFormat.js';

const TRANSFORM = [1, 0, 0, 0.5, 0, 1, 0, 2, 0, 0, 1, -3, 0, 0, 0, 1];

function createPart(instanceId, name = instanceId) {
  return {instanceId, name, geometryIndex: 0, transform: TRANSFORM};
}

function createBytes(children) {
  return writeManifest({
    microversionId: 'microversion',
    contentKey: 'content',
    studios: [],
    sources: [{studioIndex: 0, partId: 'KF/B'}],
    rootNode: {name: 'Robot', children},
    deletedPartNames: [],
  });
}

function createRobotTree(decalCounts) {
  const children = [createPart('M+/1', 'Link'), createPart('M+/2', 'Hand')];
  const bytes = createBytes([
    {instanceId: 'left', name: 'Arm', children},
    createPart('base', 'Base'),
    {instanceId: 'right', name: 'Arm', children},
  ]);
  return createPartTree(readManifest(bytes), decalCounts);
}

test('stores the first three rows of each transform', () => {
  const manifest = readManifest(createBytes([createPart('base')]));
  expect([...manifest.partToModelMatrices]).toEqual(TRANSFORM.slice(0, 12));
});

test('preserves any printable part names', () => {
  const namesArbitrary = fc.array(fc.string({unit: 'grapheme'}), {
    maxLength: 3000,
    size: 'max',
  });
  const property = fc.property(namesArbitrary, names => {
    const parts = names.map((name, index) => createPart(`${index}`, name));
    const nodes = createPartTree(readManifest(createBytes(parts))).getNodes();
    expect(nodes.slice(1).map(node => node.name)).toEqual(names);
  });
  fc.assert(property, {seed: 1, numRuns: 10});
});

test('rejects a truncated manifest', () => {
  const bytes = createBytes([createPart('base')]);
  expect(() => readManifest(bytes.slice(0, -8))).toThrow(
    expect.objectContaining({code: 'storage/damaged'}),
  );
});

test('lists nodes in preorder, identified by occurrence path', () => {
  const rows = createRobotTree()
    .getNodes()
    .map(({id, parentId, kind, depth}) => [id, parentId, kind, depth]);
  expect(rows).toEqual([
    ['root', null, 'assembly', 0],
    ['left', 'root', 'assembly', 1],
    ['left.M+/1', 'left', 'part', 2],
    ['left.M+/2', 'left', 'part', 2],
    ['base', 'root', 'part', 1],
    ['right', 'root', 'assembly', 1],
    ['right.M+/1', 'right', 'part', 2],
    ['right.M+/2', 'right', 'part', 2],
  ]);
});

test('converts between part ids and part indices', () => {
  const partTree = createRobotTree();
  expect(partTree.getPartId(3)).toBe('right.M+/1');
  expect(partTree.getPartIndex('right.M+/1')).toBe(3);
});

test.each(['left', 'deleted'])('has no part index for %s', nodeId => {
  expect(createRobotTree().getPartIndex(nodeId)).toBe(-1);
});

test('collects the parts below assemblies and skips unknown ids', () => {
  const nodeIds = ['base', 'deleted', 'right'];
  expect(createRobotTree().collectPartIndices(nodeIds)).toEqual([2, 3, 4]);
});

test("counts a geometry's decals on its parts", () => {
  const partTree = createRobotTree(new Map([[0, 2]]));
  expect(partTree.getNode('base').decalCount).toBe(2);
});

test('lists every node while prepareNodes is unfinished', () => {
  const ids = Array.from({length: 2000}, (_, index) => `instance${index}`);
  const bytes = createBytes(ids.map(id => createPart(id)));
  const partTree = createPartTree(readManifest(bytes));
  const steps = partTree.prepareNodes();
  steps.next();
  expect(steps.next().done).toBe(false);
  expect(partTree.getNodes().map(node => node.id)).toEqual(['root', ...ids]);
});

test('applies defaults to a header without the optional fields', () => {
  expect(readManifest(createBytes([createPart('base')]))).toMatchObject({
    unresolvedInstanceNames: [],
    hasImageTab: true,
  });
});
