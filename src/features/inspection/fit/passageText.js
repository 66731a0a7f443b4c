import {round} from 'es-toolkit';
import {formatSize} from '../../preferences';
import {formatRoomSize} from '../room/roomText';
import {getMemberLabel} from './fitGroup';

const PENDING_RESULT = {
  status: 'pending',
  title: 'Checking…',
  titleColor: 'secondaryLabel',
  detail: 'Trying every way round',
};
const UNCERTAIN_RESULT = {
  status: 'uncertain',
  title: 'Not sure it passes',
  titleColor: 'warning',
};
// A model whose length exceeds its width by less has no end to lead with.
const MIN_ELONGATION = 1.1;

/** Lengths that derive from `opening`, with no more digits than it has. */
function formatSides(sizeMeters, opening, units) {
  return opening.isWidthEstimated || opening.isHeightEstimated
    ? `≈ ${formatRoomSize(sizeMeters, units)}`
    : formatSize(
        sizeMeters.map(meters => round(Math.abs(meters), 4)),
        units,
      );
}

export function formatOpeningSize(opening, units) {
  return formatSides(
    [opening.widthMeters, opening.heightMeters],
    opening,
    units,
  );
}

function describeManeuver({maneuver, sizeMeters, lengthMeters, tiltDegrees}) {
  switch (maneuver) {
    case 'upright':
      return lengthMeters > MIN_ELONGATION * sizeMeters[0]
        ? 'end first'
        : 'upright';
    case 'onSide':
      return 'on its side';
    case 'topFirst':
      return 'lying, top first';
    default:
      return `tilted ${Math.round(tiltDegrees)}°`;
  }
}

/** `omissionText` says what the measurement lacks, or is null. */
function describePassage(passage, {omissionText, units}) {
  const {opening, sizeMeters, marginMeters, reducedParts} = passage;
  const formatMargin = meters => formatSides([meters], opening, units);
  const maneuverText = describeManeuver(passage);
  if (marginMeters <= -opening.toleranceMeters) {
    return {
      status: 'failing',
      title: 'Does not pass',
      titleColor: 'error',
      detail: `${formatMargin(marginMeters)} too large, even ${maneuverText}`,
      marginRow: {title: 'Too large by', value: formatMargin(marginMeters)},
    };
  }
  const isClose =
    marginMeters < opening.toleranceMeters || reducedParts.length > 0;
  if (omissionText || isClose) {
    return {
      ...UNCERTAIN_RESULT,
      detail: omissionText ?? `Too close to tell, ${maneuverText}`,
    };
  }
  const spareWidth = formatMargin(opening.widthMeters - sizeMeters[0]);
  const spareHeight = formatMargin(opening.heightMeters - sizeMeters[1]);
  return {
    status: 'passing',
    title: `Passes ${maneuverText}`,
    titleColor: 'positive',
    detail: `${spareWidth} to spare in width, ${spareHeight} in height`,
    marginRow: {
      title: 'Spare width · height',
      value: `${spareWidth} · ${spareHeight}`,
    },
  };
}

/** The result for models that fail an opening together. */
function describeSeparation(passage, {group, omissionText, units}) {
  const {opening, marginMeters, separatePassage} = passage;
  const result = describePassage(separatePassage, {omissionText, units});
  if (result.status === 'failing') {
    const label = getMemberLabel(group, separatePassage.modelId);
    return {...result, detail: `${label} alone is ${result.detail}`};
  }
  const excess = formatSides([marginMeters], opening, units);
  const excessText = `Mounted together, they are ${excess} too large`;
  if (result.status === 'uncertain') {
    return {...result, detail: `${excessText}. They may pass one by one`};
  }
  return {
    status: 'separable',
    title: 'Passes one by one',
    titleColor: 'warning',
    detail: excessText,
    marginRow: {title: 'Together, too large by', value: excess},
  };
}

/**
 * The result for `opening` in a check: ToolLayout's header, a `status` ('pending',
 * 'failing', 'uncertain', 'separable' or 'passing') and, if it is certain, a `marginRow`.
 */
export function describeOpening(opening, {group, passages, partCounts}, units) {
  const passage = passages?.find(other => other.opening.id === opening.id);
  if (partCounts?.checkedCount === 0) {
    return {...UNCERTAIN_RESULT, detail: 'No part is there to check'};
  }
  if (!passage || !partCounts) {
    return PENDING_RESULT;
  }
  const omissionText =
    partCounts.missingCount > 0
      ? 'Some parts are not loaded'
      : group.exclusionText;
  const result = describePassage(passage, {omissionText, units});
  if (result.status === 'failing' && passage.separatePassage) {
    return describeSeparation(passage, {group, omissionText, units});
  }
  return result.status === 'passing' && group.members.length > 1
    ? {...result, detail: `Mounted together: ${result.detail}`}
    : result;
}
