import {MathUtils} from 'three';
import {TURN_RADIANS} from '../../kinematics';

const MIN_SEGMENT_COUNT = 8;
const MAX_TURN_RADIANS = MathUtils.degToRad(12);
// A value may deviate from linear over a segment by this share of its change, or else
// by the absolute amount.
const MAX_BEND = {ratio: 0.25, radians: 0.002, meters: 1e-4};
// In radians or metres.
const MIN_STEP = 1e-6;
const STEP_GROWTH = 1.25;

/** A piece of a joint's travel, over which every mate moves at a nearly even rate. */
class Segment {
  constructor(joint, startPose, endPose) {
    this.joint = joint;
    this.startPose = startPose;
    this.startValue = startPose.getJointValue(joint);
    this.endValue = endPose.getJointValue(joint);
    this.poses = [startPose, this.getPose(0.5), endPose];
  }

  getPose(fraction) {
    const {joint, startPose, startValue, endValue} = this;
    const value = MathUtils.lerp(startValue, endValue, fraction);
    return fraction === 0 ? startPose : startPose.moveJoint(joint, value);
  }

  isAxisEven({variableIndex, ratio, isRotation}) {
    const [start, middle, end] = this.poses.map(
      ({values}) => ratio * values[variableIndex],
    );
    const change = Math.abs(end - start);
    const maxBend = Math.max(
      MAX_BEND.ratio * change,
      isRotation ? MAX_BEND.radians : MAX_BEND.meters,
    );
    return (
      Math.abs(start + end - 2 * middle) <= maxBend &&
      (!isRotation || change <= MAX_TURN_RADIANS)
    );
  }
}

/** How far `axis` moves until each axis geared to it has made a turn or slid `slideMeters`. */
function getEndlessDistance(axis, axes, slideMeters) {
  return Math.max(
    ...axes
      .filter(other => other.variableIndex === axis.variableIndex)
      .filter(other => other.ratio !== 0)
      .map(
        ({isRotation, ratio}) =>
          (isRotation ? TURN_RADIANS : slideMeters) *
          Math.abs(axis.ratio / ratio),
      ),
  );
}

/**
 * A generator that follows `joint` from `startPose` in the direction `sign`, to a limit
 * or a dead point. Returns `{segments, endPose, isEndless}`. An endless path ends after
 * a turn or after `slideMeters`.
 */
export function* tracePath(startPose, joint, {sign, slideMeters}) {
  const {variableIndex, restValue, ratio} = joint.axis;
  const axes = startPose.mechanism.edges.flatMap(edge => edge.axes);
  const limit =
    startPose.limits[variableIndex][sign * ratio < 0 ? 'min' : 'max'];
  const startValue = startPose.getJointValue(joint);
  const distance = Number.isFinite(limit)
    ? sign * (restValue + ratio * limit - startValue)
    : getEndlessDistance(joint.axis, axes, slideMeters);
  const maxStep = distance / MIN_SEGMENT_COUNT;
  const segments = [];
  let endPose = startPose;
  let isBlocked = false;
  let step = maxStep;
  for (let covered = 0; distance - covered > MIN_STEP && !isBlocked;) {
    const target = Math.min(covered + step, distance);
    const pose = endPose.moveJoint(joint, startValue + sign * target);
    yield;
    const segment = new Segment(joint, endPose, pose);
    yield;
    const advance = sign * (segment.endValue - segment.startValue);
    if (advance > MIN_STEP && !axes.every(axis => segment.isAxisEven(axis))) {
      step = advance / 2;
      continue;
    }
    segments.push(segment);
    endPose = pose;
    isBlocked = advance <= 0 || target - covered - advance > MIN_STEP;
    covered += advance;
    step = Math.min(maxStep, STEP_GROWTH * step);
  }
  return {segments, endPose, isEndless: !Number.isFinite(limit) && !isBlocked};
}
