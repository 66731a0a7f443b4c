import {TEST_PARAMETERS} from './__fixtures__/testParameters';
import {createFormSchema} from './configurationValues';
import {listVisibilityFlags} from './configurationVisibility';

const {size, ribs, length} = TEST_PARAMETERS;
const IS_LARGE = {parameterId: 'size', values: ['_2']};
const HAS_RIBS = {parameterId: 'ribs', values: ['true']};

test.each([
  [IS_LARGE, false],
  [HAS_RIBS, true],
  [{operation: 'AND', children: [IS_LARGE, HAS_RIBS]}, false],
  [{operation: 'OR', children: [IS_LARGE, HAS_RIBS]}, true],
  [{operation: 'NOT', children: [IS_LARGE]}, true],
])('evaluates %j to %s for Small with ribs', (visibility, expected) => {
  const parameters = [size, ribs, {...length, visibility}];
  const flags = listVisibilityFlags(parameters, ['_1', true, '100']);
  expect(flags).toEqual([true, true, expected]);
});

test('uses the default value of an invisible input in a later condition', () => {
  const parameters = [
    size,
    {...ribs, visibility: IS_LARGE},
    {...length, visibility: HAS_RIBS},
  ];
  const flags = listVisibilityFlags(parameters, ['_1', true, '100']);
  expect(flags).toEqual([true, false, false]);
});

test('submits the default of an invisible input that holds invalid text', () => {
  const schema = createFormSchema([size, {...length, visibility: IS_LARGE}]);
  expect(schema.parse({values: ['_1', 'long']})).toEqual({values: ['_1', 100]});
});
