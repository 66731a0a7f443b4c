import {
  createFormSchema,
  describeConfiguration,
  getDefaultFormValues,
} from './configurationValues';
import {TEST_PARAMETERS} from './__fixtures__/testParameters';

const PARAMETERS = Object.values(TEST_PARAMETERS);

function parseLength(text) {
  return createFormSchema([TEST_PARAMETERS.length]).safeParse({values: [text]});
}

test.each(['120.5', '120,5', ' 120.50 ', '120.5mm', '120.5 MM', '12.05 cm'])(
  'reads "%s" as 120.5',
  text => {
    expect(parseLength(text).data).toEqual({values: [120.5]});
  },
);

test.each(['', 'long', '120 in', '1.2.3', '49', '501', '-100'])(
  'rejects "%s"',
  text => {
    expect(parseLength(text).error.issues[0].message).toBe(
      'Enter a number from 50 to 500 mm.',
    );
  },
);

test('rejects 2.5 for a count', () => {
  const count = {
    ...TEST_PARAMETERS.length,
    units: '',
    minValue: 1,
    maxValue: 8,
    isInteger: true,
  };
  const {error} = createFormSchema([count]).safeParse({values: ['2.5']});
  expect(error.issues[0].message).toBe('Enter a whole number from 1 to 8.');
});

test('describes an unedited default of 16 digits as the default configuration', () => {
  const parameters = [
    {...TEST_PARAMETERS.length, defaultValue: 76.19999999999999},
  ];
  const {values} = createFormSchema(parameters).parse(
    getDefaultFormValues(parameters),
  );
  expect(describeConfiguration(parameters, values).valuesById).toEqual({});
});

test('describes the default values as the unnamed default configuration', () => {
  const {values} = createFormSchema(PARAMETERS).parse(
    getDefaultFormValues(PARAMETERS),
  );
  expect(describeConfiguration(PARAMETERS, values)).toEqual({
    valuesById: {},
    name: null,
  });
});

test('describes a changed value of each kind', () => {
  expect(describeConfiguration(PARAMETERS, ['_2', 120, true, 'A1'])).toEqual({
    valuesById: {
      size: '_2',
      length: '120 millimeter',
      ribs: 'true',
      mark: 'A1',
    },
    name: 'Large, Length 120 mm, Ribs on, Mark “A1”',
  });
});
