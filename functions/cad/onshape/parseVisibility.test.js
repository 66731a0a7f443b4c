import {parseVisibility} from './parseVisibility.js';

const HIDDEN = {btType: 'BTParameterVisibilityAlwaysHidden-176'};

const PARAMETERS = [
  {id: 'size', options: ['S', 'M', 'L', 'XL'].map(value => ({value}))},
  {id: 'draft', defaultValue: false, condition: HIDDEN},
];

function createEquality(parameterId, value) {
  return {btType: 'BTParameterVisibilityOnEqual-180', parameterId, value};
}

test.each([
  ['no condition', null, true],
  ['the base condition', {btType: 'BTParameterVisibilityCondition-177'}, true],
  ['an always hidden condition', HIDDEN, false],
  [
    'an equality',
    createEquality('size', 'L'),
    {parameterId: 'size', values: ['L']},
  ],
  ['an equality on an unknown input', createEquality('other', 'L'), true],
  ['an equality on a hidden input', createEquality('draft', 'true'), false],
  [
    'a range',
    {parameterId: 'size', optionRange: {start: 'M', end: 'L'}},
    {parameterId: 'size', values: ['M', 'L']},
  ],
  [
    'a negation',
    {operation: 'NOT', children: [HIDDEN]},
    {operation: 'NOT', children: [false]},
  ],
])('converts %s', (_description, condition, expected) => {
  expect(parseVisibility(condition, PARAMETERS)).toEqual(expected);
});
