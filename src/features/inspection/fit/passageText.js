import {round} from 'es-toolkit';
import {formatSize} from '../../preferences';
import {formatRoomSize} from '../room/roomText';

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

function describePassage(passage, {hasMissingParts, units}) {
  const {opening, sizeMeters, marginMeters, reducedIndices} = passage;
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
    marginMeters < opening.toleranceMeters || reducedIndices.length > 0;
  if (hasMissingParts || isClose) {
    return {
      ...UNCERTAIN_RESULT,
      detail: hasMissingParts
        ? 'Some parts are not loaded'
        : `Too close to tell, ${maneuverText}`,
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

/**
 * The result for `opening` in a check: ToolLayout's header, a `status` ('pending',
 * 'failing', 'uncertain' or 'passing') and, if it is certain, a `marginRow`.
 */
export function describeOpening(opening, {passages, partCounts}, units) {
  const passage = passages?.find(other => other.opening.id === opening.id);
  if (partCounts?.checkedCount === 0) {
    return {...UNCERTAIN_RESULT, detail: 'No part is there to check'};
  }
  if (!passage || !partCounts) {
    return PENDING_RESULT;
  }
  const hasMissingParts = partCounts.missingCount > 0;
  return describePassage(passage, {hasMissingParts, units});
}
