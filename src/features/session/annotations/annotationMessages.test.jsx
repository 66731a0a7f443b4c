import {range} from 'es-toolkit';

import {
  createAnnotationMessage,
  parseAnnotationMessage,
} from './annotationMessages';

const CHANNEL = {documentIds: ['document']};
const MODEL_ID = 'document:workspace:element:';

function createMeasurement(id, coordinates = [0, 0, 0]) {
  const shape = {
    kind: 'point',
    origin: [0, 0, 0],
    point: [0, 0, 0],
    paths: [{coordinates}],
    tiltErrors: [Infinity],
  };
  return {
    id: String(id),
    sequenceNumber: 1,
    modelId: MODEL_ID,
    documentId: 'document',
    elementKind: 'assembly',
    isTemporary: true,
    features: [
      {
        partId: 'part',
        cadPartId: 'JHD',
        studioKey: 'studio',
        shapeHash: 1,
        shape,
        reducedTap: null,
      },
    ],
  };
}

function transmitAnnotations({selection = null, measurements = []}) {
  return parseAnnotationMessage(
    createAnnotationMessage({selection, measurements}, CHANNEL),
  );
}

test('a measurement arrives unchanged, with its unbounded errors', () => {
  const measurements = [createMeasurement(1)];

  expect(transmitAnnotations({measurements}).measurements).toEqual(
    measurements,
  );
});

test.each([
  {partCount: 1034, idLength: 72, expectedCount: 1034},
  {partCount: 5001, idLength: 72, expectedCount: 5000},
  {partCount: 5000, idLength: 900, expectedCount: 500},
])(
  'sends $expectedCount of $partCount selected ids of $idLength bytes',
  ({partCount, idLength, expectedCount}) => {
    const partIds = range(partCount).map(index =>
      String(index).padStart(idLength, 'M'),
    );

    const {selection} = transmitAnnotations({
      selection: {modelId: MODEL_ID, partIds},
    });

    expect(selection.partIds).toEqual(partIds.slice(0, expectedCount));
  },
);

test('the first 8 measurements are sent', () => {
  const measurements = range(9).map(id => createMeasurement(id));

  expect(transmitAnnotations({measurements}).measurements).toEqual(
    measurements.slice(0, 8),
  );
});

test('an oversize measurement does not block the others', () => {
  const measurements = [
    createMeasurement(1, range(120_000)),
    createMeasurement(2),
  ];

  expect(transmitAnnotations({measurements}).measurements).toMatchObject([
    {id: '2'},
  ]);
});
