import {TEST_PARAMETERS} from '../__fixtures__/testParameters';
import {
  isDefaultConfiguration,
  parseLinkConfiguration,
} from './parseLinkConfiguration';

const PARAMETERS = [
  ...Object.values(TEST_PARAMETERS),
  {...TEST_PARAMETERS.length, id: 'angle', units: 'degree', minValue: -90},
  {...TEST_PARAMETERS.length, id: 'count', units: '', isInteger: true},
];

test.each([
  '',
  'default',
  'Default',
  'current',
  '{$configuration}',
  '%7B%24configuration%7D',
])('%j is the default configuration', text => {
  expect(isDefaultConfiguration(text)).toBe(true);
});

test.each([
  'size=_2;length=70+millimeter',
  'length=0.07+meter;size=_2',
  'length=7.0E-2 meter;size=_2;',
  'length=7+cm;size=_2;ribs=false;mark=',
  'length=70mm;size=_2;deletedInput=1',
  'size%3D_2%3Blength%3D0.07%2Bmeter',
  'size%253D_2%253Blength%253D0.07%252Bmeter',
  btoa('%40scp=Wg%3D;size=_2;length=0.07+meter'),
  btoa('%40scp=Wg%3D;size=_2;length=0.07+meter').replaceAll('=', ''),
])('%s gives the values of the picker', text => {
  expect(parseLinkConfiguration(PARAMETERS, text)).toEqual({
    valuesById: {size: '_2', length: '70 millimeter'},
    name: 'Large, Length 70 mm',
  });
});

test.each([
  ['angle=-0.39269908169872414+radian', {angle: '-22.5 degree'}],
  ['length=2.0+inch', {length: '50.8 millimeter'}],
  ['count=60.0', {count: '60'}],
  ['ribs=true', {ribs: 'true'}],
  ['mark=A%3BB+%2B+C%3D', {mark: 'A;B + C='}],
  ['size=_1;length=0.1+meter', {}],
])('converts %s', (text, expectedValues) => {
  expect(parseLinkConfiguration(PARAMETERS, text).valuesById).toEqual(
    expectedValues,
  );
});

test.each([
  'size=_9',
  'ribs=maybe',
  'length=9+meter',
  'length=60+degree',
  '%%%',
])('rejects %s', text => {
  expect(parseLinkConfiguration(PARAMETERS, text)).toBeNull();
});
