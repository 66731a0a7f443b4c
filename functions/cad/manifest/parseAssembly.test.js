import {MAX_ASSEMBLY_DEPTH, MAX_PART_COUNT} from '../../shared/limits.js';
import {parseAssembly} from './parseAssembly.js';
import {createDefinition} from './__fixtures__/testDefinitions.js';

const parseInstances = instances => parseAssembly(createDefinition(instances));
const getNames = ({children}) => children.map(node => node.name);
const matchCode = code => expect.objectContaining({code});

test.each([
  ['Bracket L <12>', 'Bracket L', 12],
  ['1/4-20 x 0.75 SHCS <1>', '1/4-20 x 0.75 SHCS', 1],
  ['Shim <2> thin <3>', 'Shim <2> thin', 3],
  ['Кронштейн', 'Кронштейн', null],
])('separates the counter from %s', (instanceName, name, instanceNumber) => {
  const {children} = parseInstances([{id: 'a', name: instanceName}]);
  expect(children[0]).toMatchObject({name, instanceNumber});
});

test('takes a nested transform as already relative to the root', () => {
  const part = {id: 'gear', position: [5, 6, 7]};
  const {children} = parseInstances([
    {id: 'stage', position: [1, 1, 1], children: [part]},
  ]);
  const {transform} = children[0].children[0];
  expect([transform[3], transform[7], transform[11]]).toEqual([5, 6, 7]);
});

test('distinguishes two configurations of one sub-assembly', () => {
  const {children} = parseInstances(
    ['short', 'long'].map(size => ({
      id: `${size} arm`,
      elementId: 'arm',
      fullConfiguration: `size=${size}`,
      children: [{id: `${size} link`}],
    })),
  );
  expect(children.map(getNames)).toEqual([['short link'], ['long link']]);
});

test.each([
  ['a suppressed part', {suppressed: true}],
  ['a suppressed assembly', {suppressed: true, children: [{id: 'gear'}]}],
  ['an assembly without parts', {children: []}],
  ['a sketch', {type: 'Feature', partId: undefined}],
])('omits %s', (_description, fields) => {
  const structure = parseInstances([{id: 'base'}, {id: 'other', ...fields}]);
  expect(getNames(structure)).toEqual(['base']);
  expect(structure.deletedPartNames).toEqual([]);
  expect(structure.unresolvedInstanceNames).toEqual([]);
});

test.each([
  ['part', {partId: ''}],
  ['tab', {status: 'DeletedElement', elementId: null}],
])('reports an instance whose %s was deleted', (_description, fields) => {
  const structure = parseInstances([{id: 'base'}, {id: 'lid', ...fields}]);
  expect(getNames(structure)).toEqual(['base']);
  expect(structure.deletedPartNames).toEqual(['lid']);
});

test.each([
  ['a part without a document id', {documentId: undefined}],
  ['a part without an element id', {elementId: null}],
  ['an unmatched subassembly', {type: 'Assembly', partId: undefined}],
])('reports %s as unresolved', (_description, fields) => {
  const structure = parseInstances([{id: 'base'}, {id: 'lid', ...fields}]);
  expect(getNames(structure)).toEqual(['base']);
  expect(structure.unresolvedInstanceNames).toEqual(['lid']);
});

test('reads a definition without occurrences as empty', () => {
  const {rootAssembly} = createDefinition([{id: 'base'}]);
  delete rootAssembly.occurrences;
  expect(parseAssembly({rootAssembly}).children).toEqual([]);
});

test('marks the studio of standard content', () => {
  const {children} = parseInstances([{id: 'bolt', isStandardContent: true}]);
  expect(children[0].studio.isStandardContent).toBe(true);
});

test('refuses more parts than the limit', () => {
  const instances = Array.from({length: MAX_PART_COUNT + 1}, (_, index) => ({
    id: `part${index}`,
  }));
  expect(() => parseInstances(instances)).toThrow(matchCode('model/too-large'));
});

test('refuses deeper nesting than the limit', () => {
  let instance = {id: 'part'};
  for (let depth = 0; depth <= MAX_ASSEMBLY_DEPTH; depth++) {
    instance = {id: `level${depth}`, children: [instance]};
  }
  expect(() => parseInstances([instance])).toThrow(
    matchCode('model/too-large'),
  );
});

test('rejects a definition with a malformed transform', () => {
  expect(() => parseInstances([{id: 'a', position: [null, 0, 0]}])).toThrow(
    matchCode('cad/unavailable'),
  );
});
