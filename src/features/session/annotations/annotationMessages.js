import {createBoundedArraySchema} from 'dryfit-functions/shared/boundedSchemas';
import {getModelDocumentId} from 'dryfit-functions/shared/getModelDocumentId';
import {MAX_SHARED_SELECTION_LENGTH} from 'dryfit-functions/shared/limits';
import {memoize, takeWhile, uniq} from 'es-toolkit';
import {z} from 'zod';

import {measurementSchema} from '../../inspection';
import {carriesModel} from '../channels/carriesModel';

// firestore.rules repeats the version and the count.
const SCHEMA_VERSION = 1;
const MAX_MEASUREMENT_COUNT = 8;
// Half of a Firestore document. The outline of a perforated face can exceed it.
const MAX_MEASUREMENT_BYTES = 500_000;
// Most of the other half. An id grows by 18 bytes with each level of assembly.
const MAX_SELECTION_BYTES = 450_000;

/**
 * What one participant has selected and measured. It holds features, not values.
 *
 * @typedef {object} AnnotationMessage
 * @property {string[]} documentIds The CAD documents that it is about.
 * @property {?{modelId: string, partIds: string[]}} selection
 * @property {string[]} measurements Each is a Measurement as JSON.
 */
const messageSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  selection: z
    .object({
      modelId: z.string(),
      partIds: createBoundedArraySchema(z.string(), {
        minLength: 1,
        maxLength: MAX_SHARED_SELECTION_LENGTH,
      }),
    })
    .nullable(),
  measurements: createBoundedArraySchema(
    z
      .string()
      .transform(json => JSON.parse(json))
      .pipe(measurementSchema),
    {maxLength: MAX_MEASUREMENT_COUNT},
  ),
});

const serializeMeasurement = memoize(
  measurement => JSON.stringify(measurement),
  {cache: new WeakMap()},
);

function listFittingPartIds(partIds) {
  let byteCount = 0;
  return takeWhile(partIds.slice(0, MAX_SHARED_SELECTION_LENGTH), partId => {
    byteCount += partId.length;
    return byteCount <= MAX_SELECTION_BYTES;
  });
}

function listFittingMeasurements(measurements) {
  const fitting = [];
  let byteCount = 0;
  for (const measurement of measurements.slice(0, MAX_MEASUREMENT_COUNT)) {
    const {length} = serializeMeasurement(measurement);
    if (byteCount + length <= MAX_MEASUREMENT_BYTES) {
      byteCount += length;
      fitting.push(measurement);
    }
  }
  return fitting;
}

/** Returns the AnnotationMessage for `channel`. The first of `measurements` have priority. */
export function createAnnotationMessage({selection, measurements}, channel) {
  const isCarried = ({modelId}) => carriesModel(channel, modelId);
  const sharedSelection =
    selection && isCarried(selection)
      ? {...selection, partIds: listFittingPartIds(selection.partIds)}
      : null;
  const sharedMeasurements = listFittingMeasurements(
    measurements.filter(isCarried),
  );
  const documentIds = [sharedSelection, ...sharedMeasurements]
    .filter(Boolean)
    .map(({modelId}) => getModelDocumentId(modelId));
  return {
    schemaVersion: SCHEMA_VERSION,
    documentIds: uniq(documentIds),
    selection: sharedSelection,
    measurements: sharedMeasurements.map(measurement =>
      serializeMeasurement(measurement),
    ),
  };
}

/** Returns the `{selection, measurements}` of a message. Throws if it is invalid. */
export function parseAnnotationMessage(message) {
  const {selection, measurements} = messageSchema.parse(message);
  return {selection, measurements};
}
