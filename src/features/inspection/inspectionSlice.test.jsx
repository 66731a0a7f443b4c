import {Matrix4} from 'three';
import {
  featureTapped,
  inspectionReducer,
  measurementKept,
  tapUndone,
} from './inspectionSlice';

function tapFeature(kind, modelId = 'first') {
  const point = [0, 0, 0];
  return featureTapped({
    modelId,
    partIndex: 0,
    partToModelMatrix: new Matrix4().toArray(),
    shape: {kind, point, origin: point, tiltErrors: [], paths: []},
  });
}

function listMeasuredKinds(...actions) {
  const {measurements} = actions.reduce(inspectionReducer, undefined);
  return measurements.map(({features}) =>
    features.map(feature => feature.shape.kind),
  );
}

test('a third tap starts a new measurement', () => {
  expect(
    listMeasuredKinds(
      tapFeature('corner'),
      tapFeature('face'),
      tapFeature('edge'),
    ),
  ).toEqual([['corner', 'face'], ['edge']]);
});

test('a kept length is not paired with the next tap', () => {
  expect(
    listMeasuredKinds(
      tapFeature('edge'),
      measurementKept(),
      tapFeature('edge'),
    ),
  ).toEqual([['edge'], ['edge']]);
});

test('a tap on another model replaces a point that awaits its second', () => {
  expect(
    listMeasuredKinds(tapFeature('corner'), tapFeature('face', 'second')),
  ).toEqual([['face']]);
});

test('undo takes back one tap', () => {
  expect(
    listMeasuredKinds(tapFeature('corner'), tapFeature('face'), tapUndone()),
  ).toEqual([['corner']]);
});

test('the oldest of nine measurements is dropped', () => {
  const taps = Array.from({length: 17}, (_, index) =>
    tapFeature(index < 2 ? 'face' : 'corner'),
  );

  expect(listMeasuredKinds(...taps).flat()).toEqual(
    new Array(15).fill('corner'),
  );
});
