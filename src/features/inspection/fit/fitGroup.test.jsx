import {getFitGroup} from './fitGroup';

function getLabel(elementRef) {
  const model = {
    id: 'model',
    elementRef,
    sizeMeters: [1, 1, 1],
    placement: {scale: 1, upAxis: '+z', surfaceNormal: {x: 0, y: 1, z: 0}},
  };
  return getFitGroup([model], model).members[0].label;
}

test('keeps a short label whole', () => {
  expect(getLabel({name: 'Gear drive', versionName: 'V2'})).toBe(
    'Gear drive · V2',
  );
});

test('truncates a long label in the middle, and keeps its version', () => {
  const name = 'Planetary gearbox with motor and encoder';

  expect(getLabel({name, versionName: 'V2.1'})).toBe(
    'Planetary gear…encoder · V2.1',
  );
});
