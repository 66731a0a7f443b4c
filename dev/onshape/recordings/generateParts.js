import {Box3, Vector3} from 'three';
import {deriveId, removeInstanceCounter} from '../ids.js';
import {FINISHES} from '../samples/finishes.js';
import {generateSolid} from './generateSolid.js';

const MIN_ASSEMBLY_SIZE_METERS = 0.1;
const MIN_SCREW_PLACEMENT_COUNT = 8;
const PLATE_PROBABILITY = 0.65;

const PART_FINISHES = [
  FINISHES.aluminum,
  FINISHES.brightAluminum,
  FINISHES.steel,
  FINISHES.whitePaint,
  FINISHES.blackPlastic,
  FINISHES.blueAnodized,
  FINISHES.orangePlastic,
];

/** Returns twelve pseudorandom numbers in [0, 1) that depend only on the part. */
function deriveFractions({elementId, fullConfiguration, partId}) {
  const digest = deriveId(elementId, fullConfiguration, partId);
  return Array.from(Buffer.from(digest, 'hex'), byte => byte / 256);
}

function findLargestAxis(values) {
  return values.indexOf(Math.max(...values));
}

/** Returns `{kind, axis, sizeMeters}` for a part whose mates span `spanMeters`. */
function chooseProportions(recordedPart, spanMeters, lengthMeters, fractions) {
  const {instance, connectors, placements} = recordedPart;
  const [kindFraction, ...axisFractions] = fractions;
  const largestSpanMeters = Math.max(...spanMeters);
  const isSpanAnArea =
    spanMeters.filter(span => span > 0.2 * lengthMeters).length > 1;
  if (isSpanAnArea || largestSpanMeters > 2 * lengthMeters) {
    return {
      kind: 'plate',
      axis: findLargestAxis(spanMeters.map(span => -span)),
      sizeMeters: spanMeters.map(span => span + 0.12 * largestSpanMeters),
    };
  }
  const axis = findLargestAxis(
    connectors[0]?.zAxis.map(Math.abs) ?? axisFractions,
  );
  const createProportions = (kind, axialRatio, getRadialRatio) => ({
    kind,
    axis,
    sizeMeters: spanMeters.map((span, index) =>
      Math.max(
        span,
        lengthMeters * (index === axis ? axialRatio : getRadialRatio(index)),
      ),
    ),
  });
  if (
    instance.isStandardContent ||
    placements.length >= MIN_SCREW_PLACEMENT_COUNT
  ) {
    return createProportions('screw', 1, () => 0.5);
  }
  return kindFraction < PLATE_PROBABILITY
    ? createProportions('plate', 0.15, index => 0.5 + axisFractions[index])
    : createProportions('pulley', 0.5, () => 0.8);
}

function generatePart(recordedPart, typicalLengthMeters) {
  const {instance, bodyType, connectors, placements} = recordedPart;
  const [lengthFraction, complexityFraction, finishFraction, ...fractions] =
    deriveFractions(instance);
  // The more often a part is used, the smaller it tends to be.
  const lengthMeters =
    (typicalLengthMeters * (0.6 + 0.8 * lengthFraction)) /
    Math.sqrt(Math.max(placements.length, 1));
  const mateBox = new Box3().setFromArray(
    connectors.flatMap(({origin}) => origin),
  );
  const proportions = chooseProportions(
    recordedPart,
    mateBox.getSize(new Vector3()).toArray(),
    lengthMeters,
    fractions.slice(0, 4),
  );
  return {
    key: instance.partId,
    partId: instance.partId,
    name: removeInstanceCounter(instance.name ?? 'Part'),
    bodyType,
    textures: [],
    ...(proportions.kind === 'screw'
      ? FINISHES.blackOxide
      : PART_FINISHES[Math.floor(finishFraction * PART_FINISHES.length)]),
    shape: generateSolid({
      ...proportions,
      centerMeters: mateBox.getCenter(new Vector3()).toArray(),
      // Squared, because most real parts are simple and a few are not.
      complexity: complexityFraction ** 2,
    }),
  };
}

/**
 * Adds a generated `part` to each result of `listRecordedParts`. A solid spans
 * the part's mates. Without mates, its size follows from the assembly's.
 */
export function generateParts(recordedParts) {
  const origins = recordedParts
    .flatMap(({placements}) => placements)
    .map(({transform}) => new Vector3().setFromMatrixPosition(transform));
  const assemblySizeMeters = Math.max(
    new Box3().setFromPoints(origins).getSize(new Vector3()).length(),
    MIN_ASSEMBLY_SIZE_METERS,
  );
  const typicalLengthMeters =
    (0.35 * assemblySizeMeters) / Math.cbrt(recordedParts.length);
  return recordedParts.map(recordedPart => ({
    ...recordedPart,
    part: generatePart(recordedPart, typicalLengthMeters),
  }));
}
