import {getConfiguration} from './getConfiguration.js';

const ELEMENT = {documentId: 'D', workspaceId: 'W', elementId: 'E'};

async function convertParameter(fields) {
  const parameter = {parameterId: 'p1', parameterName: 'Size', ...fields};
  const onshape = {
    getJson: async () => ({configurationParameters: [parameter]}),
  };
  return (await getConfiguration({onshape, parameters: ELEMENT})).parameters;
}

test.each([
  [
    'BTMConfigurationParameterEnum-105',
    {defaultValue: 'S', options: [{option: 'S', optionName: 'Small'}]},
    {kind: 'enum', defaultValue: 'S', options: [{value: 'S', name: 'Small'}]},
  ],
  [
    'BTMConfigurationParameterBoolean-2550',
    {defaultValue: true},
    {kind: 'boolean', defaultValue: true},
  ],
  [
    'BTMConfigurationParameterString-872',
    {defaultValue: 'Rev A'},
    {kind: 'string', defaultValue: 'Rev A'},
  ],
  [
    'BTMConfigurationParameterQuantity-1826',
    {
      rangeAndDefault: {
        defaultValue: 2,
        minValue: 1,
        maxValue: 9,
        units: 'inch',
      },
    },
    {
      kind: 'quantity',
      defaultValue: 2,
      minValue: 1,
      maxValue: 9,
      units: 'inch',
      isInteger: false,
    },
  ],
  [
    'BTMConfigurationParameterQuantity-1826',
    {
      quantityType: 'INTEGER',
      rangeAndDefault: {defaultValue: 2, minValue: 1, maxValue: 9},
    },
    {
      kind: 'quantity',
      defaultValue: 2,
      minValue: 1,
      maxValue: 9,
      units: '',
      isInteger: true,
    },
  ],
])('converts a %s', async (btType, fields, expected) => {
  expect(await convertParameter({btType, ...fields})).toEqual([
    {id: 'p1', name: 'Size', ...expected},
  ]);
});

test('leaves out a parameter of an unknown type', async () => {
  expect(await convertParameter({btType: 'BTMFuture-1'})).toEqual([]);
});
