import {countBy, sumBy} from 'es-toolkit';
import {formatCount} from '../../preferences';
import {listScopeRows} from '../fit/fitRows';
import {formatClearance, getObstacleNoun} from '../fit/fitText';
import {formatJointValue, getJointName} from '../motion/jointText';
import {formatEstimate} from '../room/roomText';

// A `check` is the result of useTravelCheck, with its `modelId` and `joint`, and the `units`.

const ROOM_NOUNS = {
  wall: 'wall',
  table: 'table',
  ceiling: 'ceiling',
  box: 'obstacle',
};
const ROOM_EXCLUSION_TEXTS = {
  unplaced: 'Not checked in the 3D view',
  scaled: 'Checked only at 1:1',
};
const MODEL_EXCLUSION_TEXTS = {
  overlaid: 'Overlaid, so left out',
  unloaded: 'Not loaded',
  scaled: 'Not at the same scale',
};
const TOUCHING_PARTS_ROW = {
  title: 'Parts that touch at rest',
  value: 'Left out',
};
const PENDING_VALUE = {value: 'In progress', color: 'secondaryLabel'};

const isRoomFinding = ({subjects}) => Boolean(subjects[1].kind);

/** Keeps "≈ 240 mm" on one line. */
const joinWords = text => text.replaceAll(' ', '\u00A0');

function getSubjectName(subject, {scope}) {
  if (subject.kind) {
    return getObstacleNoun(subject);
  }
  const label = scope.otherModels.find(
    ({modelId}) => modelId === subject.modelId,
  )?.label;
  return label && label !== subject.name
    ? `${subject.name} of ${label}`
    : subject.name;
}

function formatContactValue(contact, {joint, result, units}) {
  const isEstimate = isRoomFinding(contact) || result.simplifiedPartCount > 0;
  const text = formatJointValue(joint, contact.value, units);
  return joinWords(isEstimate ? `≈ ${text}` : text);
}

export function formatGap(gap, {result, units}) {
  return isRoomFinding(gap)
    ? formatEstimate(gap.gapMeters, units)
    : formatClearance(
        {...gap, isApproximate: result.simplifiedPartCount > 0},
        units,
      );
}

/** A `{finding, text, isContact}` for each finding of a check that is done. */
export function listFindingRows(check) {
  const {joint, result, units} = check;
  const formatPosition = ({value}) =>
    joinWords(`at ${formatJointValue(joint, value, units)}`);
  const listNames = ({subjects}) =>
    subjects.map(subject => getSubjectName(subject, check));
  return [
    ...result.contacts.map(finding => ({
      finding,
      isContact: true,
      text: `${listNames(finding).join(' meets ')} at ${formatContactValue(finding, check)}`,
    })),
    ...result.gaps.map(finding => ({
      finding,
      isContact: false,
      text: `${listNames(finding).join(' clears ')} by ${joinWords(formatGap(finding, check))} ${formatPosition(finding)}`,
    })),
  ];
}

/** Why a travel without contacts may still have one, or undefined. */
function findUncertainty({result, scope}) {
  const missingCount = sumBy(
    Object.values(result.partCountsByModelId),
    counts => counts.missingCount,
  );
  const unloadedCount = scope.otherModels.filter(
    ({exclusion}) => exclusion === 'unloaded',
  ).length;
  return [
    missingCount > 0 &&
      `${formatCount(missingCount, 'part')} not loaded, so not checked`,
    unloadedCount > 0 &&
      `${formatCount(unloadedCount, 'model')} not loaded, so not checked`,
    result.passesUnderTable &&
      'It passes under a table, whose legs and drawers are not detected',
  ].find(Boolean);
}

function describeRange({joint, result: {range}, units}) {
  const [min, max] = [range.min, range.max].map(value =>
    joinWords(formatJointValue(joint, value, units)),
  );
  if (!range.isEndless) {
    return `${getJointName(joint)}, from ${min} to ${max}`;
  }
  return joint.axis.isRotation
    ? `${getJointName(joint)}, checked all the way round`
    : `${getJointName(joint)} has no limit. Checked from ${min} to ${max}`;
}

function getResultHeader(check) {
  const {contacts, gaps, range, movingPartCount} = check.result;
  const detail = describeRange(check);
  if (contacts.length > 0) {
    const title = `Contact at ${formatContactValue(contacts[0], check)}`;
    return {title, titleColor: 'error', detail};
  }
  const uncertainty = findUncertainty(check);
  if (uncertainty) {
    return {
      title: 'Not sure it clears',
      titleColor: 'warning',
      detail: uncertainty,
    };
  }
  if (gaps.length > 0) {
    return {title: 'Clear all the way', titleColor: 'positive', detail};
  }
  const reason = [
    range.min === range.max && 'Its mates hold this joint still here',
    movingPartCount === 0 && 'This joint moves only hidden parts',
    'The moving parts touch everything around them at rest',
  ].find(Boolean);
  return {title: 'Nothing to check', detail: reason};
}

/** ToolLayout's header for a check in any status. */
export function getTravelHeader(check) {
  switch (check.status) {
    case 'running':
      return {
        title: 'Checking…',
        detail: `${getJointName(check.joint)}, both ways from here`,
      };
    case 'outdated':
      return {
        title: 'Out of date',
        detail: 'A model or the room has changed since the check',
      };
    default:
      return getResultHeader(check);
  }
}

function describeRoom({result: {roomKinds}, scope}) {
  const counts = countBy(roomKinds, kind => kind);
  const subjects = Object.entries(ROOM_NOUNS)
    .filter(([kind]) => counts[kind] > 0)
    .map(([kind, noun]) => formatCount(counts[kind], noun));
  if (subjects.length > 0) {
    return {
      value: [...subjects, ...(counts.floor ? ['floor'] : [])].join(', '),
    };
  }
  return {
    value:
      ROOM_EXCLUSION_TEXTS[scope.roomExclusion] ??
      (counts.floor ? 'Floor only, no wall found yet' : 'No wall found yet'),
    color: 'warning',
  };
}

function describeOtherModel({modelId, exclusion}, result) {
  if (!result.partCountsByModelId[modelId]) {
    return {
      value: MODEL_EXCLUSION_TEXTS[exclusion] ?? 'Not in view',
      color: 'warning',
    };
  }
  const isCarried = result.carriedModelIds.includes(modelId);
  return {value: isCarried ? 'Checked as carried along' : 'Checked'};
}

/** As listCoverageRows, for a running check. They give the panel its final height. */
export function listPendingRows({scope: {roomExclusion}}) {
  const roomValue = roomExclusion
    ? {value: ROOM_EXCLUSION_TEXTS[roomExclusion], color: 'warning'}
    : PENDING_VALUE;
  return [
    {title: 'Room', ...roomValue},
    {title: 'Whole model, assembled', ...PENDING_VALUE},
    TOUCHING_PARTS_ROW,
  ];
}

/** What a check that is done covers and leaves out, as DetailRows takes it. */
export function listCoverageRows(check) {
  const {modelId, joint, result, scope} = check;
  const {partCountsByModelId, simplifiedPartCount} = result;
  return [
    {title: 'Room', ...describeRoom(check)},
    ...scope.otherModels.map(other => ({
      key: other.modelId,
      title: other.label,
      ...describeOtherModel(other, result),
    })),
    ...listScopeRows(partCountsByModelId[modelId], {isAsShown: false}),
    simplifiedPartCount > 0 && {
      title: 'Checked at reduced detail',
      value: formatCount(simplifiedPartCount, 'part'),
      color: 'warning',
    },
    TOUCHING_PARTS_ROW,
    joint.edge.axes.length > 1 && {
      title: 'This mate’s other motions',
      value: 'Not swept',
    },
  ].filter(Boolean);
}
