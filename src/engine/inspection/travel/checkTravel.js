import {sortBy, uniqBy} from 'es-toolkit/array';
import {Vector3} from 'three';
import {isSimplified} from '../accuracy';
import {BoxNode} from '../proximity/BoxNode';
import {findFirstContact} from './findFirstContact';
import {findSmallestGap} from './findSmallestGap';
import {GroupPair} from './GroupPair';
import {groupParts, listSweptParts, RigidGroup} from './rigidGroups';
import {listRoomSolids} from './roomSolids';
import {NO_BODY_INDEX} from './SweptPart';
import {tracePath} from './tracePath';

/**
 * @typedef {object} TravelFinding
 * @property {MechanismPose} pose
 * @property {number} value The joint's value in `pose`.
 * @property {object[]} subjects A moving part's `{modelId, partIndex}`, and then another
 *   part's, or the `{id, kind, name}` of something in the room.
 * @property {number} gapMeters In the design's own size.
 * @property {?Vector3[]} points The ends of that gap in the model frame.
 */

/**
 * @typedef {object} TravelResult
 * @property {{min: number, max: number, isEndless: boolean}} range The swept joint values.
 * @property {TravelFinding[]} contacts The first in each direction, the nearer first.
 * @property {TravelFinding[]} gaps Without contacts: the smallest gap within the
 *   mechanism and the smallest to its surroundings, the smaller first.
 * @property {boolean} passesUnderTable False if there are contacts.
 * @property {string[]} roomKinds The `kind` of each checked solid of the room.
 * @property {string[]} carriedModelIds The models that are mounted on a moving part.
 * @property {number} movingPartCount
 * @property {number} simplifiedPartCount
 */

const EMPTY_ROOM = {planes: [], boxes: []};
const SAME_POSE_TOLERANCE = 1e-6;
// One for contacts, and one for each kind of gap.
const PASS_COUNT = 3;

/** From the frame of `other` to that of `model`, with the part that carries it at rest. */
function getOtherToModelMatrix(model, {model: otherModel, mountPartIndex}) {
  const matrix = model.matrixWorld
    .clone()
    .invert()
    .multiply(otherModel.matrixWorld);
  return mountPartIndex >= 0
    ? matrix
        .premultiply(model.getPartMatrix(mountPartIndex).invert())
        .premultiply(model.getPartRestMatrix(mountPartIndex))
    : matrix;
}

/** The SweptParts of the mechanism, with those of the models on it, and of all other models. */
function* listParts({modelId, model, pose, otherModels = []}) {
  const matrices = otherModels.map(other =>
    getOtherToModelMatrix(model, other),
  );
  const ownParts = yield* listSweptParts({modelId, model}, pose, index => ({
    restMatrix: model.partPoses.getRestMatrix(index),
    bodyIndex: pose.mechanism.partBodyIndices[index],
  }));
  const partLists = {mechanismParts: ownParts, otherParts: []};
  for (const [modelIndex, other] of otherModels.entries()) {
    const isMounted = other.mountPartIndex >= 0;
    const parts = yield* listSweptParts(other, pose, index => ({
      restMatrix: other.model.partPoses
        .getPosedMatrix(index)
        .premultiply(matrices[modelIndex]),
      bodyIndex: isMounted
        ? pose.mechanism.partBodyIndices[other.mountPartIndex]
        : NO_BODY_INDEX,
    }));
    const listName = isMounted ? 'mechanismParts' : 'otherParts';
    partLists[listName] = partLists[listName].concat(parts);
  }
  return partLists;
}

/** Whether `path` ends where it began, so that the opposite direction repeats it. */
function isCycle({isEndless, endPose}, groups) {
  const isIdentity = ({elements}) =>
    elements.every(
      (value, index) =>
        Math.abs(value - (index % 5 === 0 ? 1 : 0)) < SAME_POSE_TOLERANCE,
    );
  return (
    isEndless && groups.every(group => isIdentity(group.getMotion(endPose)))
  );
}

function createFinding({pair, pose, gapMeters, points}, joint) {
  const subjects = pair.items.map(item => item.getSubject());
  return {pose, value: pose.getJointValue(joint), subjects, gapMeters, points};
}

/** `pairLists` holds lists of GroupPairs. As in Fit check, the gap to a support is not reported. */
function* searchPaths(pairLists, {paths, range, groups, onProgress}) {
  const {innerPairs, outerPairs, supportPairs, tablePairs} = pairLists;
  const distinctPaths = isCycle(paths[0], groups) ? paths.slice(0, 1) : paths;
  const totalCount =
    PASS_COUNT * distinctPaths.flatMap(path => path.segments).length;
  let segmentCount = 0;
  const countSegment = () => onProgress?.(++segmentCount / totalCount);

  const contacts = [];
  for (const path of paths) {
    if (distinctPaths.includes(path) || contacts.length > 0) {
      const pairs = [...outerPairs, ...supportPairs, ...innerPairs];
      const contact = yield* findFirstContact(
        pairs,
        path.segments,
        countSegment,
      );
      contacts.push(...(contact ? [contact] : []));
    }
  }
  if (contacts.length > 0) {
    // A part that is stuck in the start pose is found in both directions.
    return {
      contacts: uniqBy(contacts, ({pose}) => pose),
      gaps: [],
      passesUnderTable: false,
    };
  }
  let tableContact = null;
  for (const {segments} of distinctPaths) {
    tableContact ??= yield* findFirstContact(tablePairs, segments, () => {});
  }
  const travel = {paths: distinctPaths, range};
  const gaps = [
    yield* findSmallestGap(innerPairs, travel, countSegment),
    yield* findSmallestGap(outerPairs, travel, countSegment),
  ].filter(Boolean);
  return {contacts, gaps, passesUnderTable: tableContact !== null};
}

/**
 * A generator for runInSlices that sweeps `joint` both ways from `pose`, and returns a
 * TravelResult. It checks the whole, assembled models, and changes nothing in the scene.
 * - `modelId` and `model`, a BatchedModel, are those of the mechanism.
 * - `otherModels` are the `{modelId, model}` at the same scale. One that is mounted on
 *   `model` has a `mountPartIndex`, and moves with that part.
 * - `room` is that of the scene, for a model at full scale.
 * - `onProgress` receives a fraction from 0 to 1.
 */
export function* checkTravel(options) {
  const {modelId, model, pose, joint, room = EMPTY_ROOM, onProgress} = options;
  const modelToWorldMatrix = model.matrixWorld.clone();
  const restPose = pose.replaceValues(pose.values.map(() => 0));
  const {mechanismParts, otherParts} = yield* listParts(options);
  const {box: modelBox} = yield* BoxNode.createInSteps(mechanismParts);
  const {supports, obstacles, tableSpaces} = listRoomSolids(room, {
    modelToWorldMatrix,
    modelBox,
  });

  const slideMeters = model.restBounds.getSize(new Vector3()).length();
  const paths = [
    yield* tracePath(pose, joint, {sign: 1, slideMeters}),
    yield* tracePath(pose, joint, {sign: -1, slideMeters}),
  ];
  const [max, min] = paths.map(path => path.endPose.getJointValue(joint));
  const range = {min, max, isEndless: paths.some(path => path.isEndless)};
  const segments = paths.flatMap(path => path.segments);

  const groups = yield* groupParts(mechanismParts, {startPose: pose, segments});
  const movingGroups = groups.filter(group => group.isMoving);
  const createPair = (...pair) => new GroupPair(pair, {segments, restPose});
  const pairWithItems = items => {
    const stillGroup = new RigidGroup(items, {startPose: pose});
    return items.length > 0
      ? movingGroups.map(group => createPair(group, stillGroup))
      : [];
  };
  const {contacts, gaps, passesUnderTable} = yield* searchPaths(
    {
      innerPairs: movingGroups.flatMap((group, index) =>
        [
          ...groups.filter(other => !other.isMoving),
          ...movingGroups.slice(index + 1),
        ].map(other => createPair(group, other)),
      ),
      outerPairs: pairWithItems(otherParts.concat(obstacles)),
      supportPairs: pairWithItems(supports),
      tablePairs: pairWithItems(tableSpaces),
    },
    {paths, range, groups, onProgress},
  );

  const movingParts = movingGroups.flatMap(group => group.items);
  const listFindings = (measurements, getRank) =>
    sortBy(
      measurements.map(gap => createFinding(gap, joint)),
      [getRank],
    );
  return {
    range,
    contacts: listFindings(contacts, ({value}) =>
      Math.abs(value - pose.getJointValue(joint)),
    ),
    gaps: listFindings(gaps, gap => gap.gapMeters),
    passesUnderTable,
    roomKinds: [...supports, ...obstacles].map(solid => solid.kind),
    carriedModelIds: [...new Set(movingParts.map(part => part.modelId))].filter(
      id => id !== modelId,
    ),
    movingPartCount: movingParts.length,
    simplifiedPartCount: mechanismParts
      .concat(otherParts)
      .filter(part => isSimplified(part.geometry)).length,
  };
}
