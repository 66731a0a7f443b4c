import {MathUtils, Quaternion, Vector3} from 'three';

import {interpolatePoses, resolveMovedPose} from '../kinematics';
import {getModelToSpaceQuaternion} from '../placement';

export const IDENTITY_PART_TRANSFORM = {
  translation: [0, 0, 0],
  rotation: [0, 0, 0, 1],
};

/** Returns the values of a placed model's layout that ease. Its pose is in the space frame. */
export function createKeyframe(layout, mechanismPose = null) {
  return {
    mechanismPose,
    position: new Vector3().copy(layout.offset),
    quaternion: layout.quaternion ?? getModelToSpaceQuaternion(layout),
    pivotPoint: new Vector3().copy(layout.pivotPoint),
    upAxis: layout.upAxis,
    scale: layout.scale,
    explode: layout.explode,
    partTransforms: layout.partTransforms,
  };
}

/** Compares `partTransforms` and `mechanismPose` by identity, and the other fields by value. */
export function isSameKeyframe(first, second) {
  return (
    first.position.equals(second.position) &&
    first.quaternion.equals(second.quaternion) &&
    first.pivotPoint.equals(second.pivotPoint) &&
    first.upAxis === second.upAxis &&
    first.scale === second.scale &&
    first.mechanismPose === second.mechanismPose &&
    first.explode === second.explode &&
    first.partTransforms === second.partTransforms
  );
}

/** A pose belongs to one manifest, so a ModelNode's new model cannot ease from the old one's. */
export function replaceShownPose(node) {
  const {value} = node.tween;
  if (value?.mechanismPose) {
    const mechanismPose = resolveMovedPose(node, node.layout);
    node.tween.setTarget({...value, mechanismPose}, 0);
  }
}

function interpolatePartTransform(start, end, fraction) {
  if (start === end) {
    return end;
  }
  return {
    translation: start.translation.map((value, axis) =>
      MathUtils.lerp(value, end.translation[axis], fraction),
    ),
    rotation: new Quaternion(...start.rotation)
      .slerp(new Quaternion(...end.rotation), fraction)
      .toArray(),
  };
}

export function interpolatePartTransforms(start, end, fraction) {
  if (start === end) {
    return end;
  }
  return Object.fromEntries(
    Object.keys({...start, ...end}).map(partId => [
      partId,
      interpolatePartTransform(
        start[partId] ?? IDENTITY_PART_TRANSFORM,
        end[partId] ?? IDENTITY_PART_TRANSFORM,
        fraction,
      ),
    ]),
  );
}

/** Returns the keyframe at `fraction`, from 0 to 1. The scale changes geometrically. */
export function interpolateKeyframes(start, end, fraction) {
  return {
    position: start.position.clone().lerp(end.position, fraction),
    // Interpolating equal orientations would change them by rounding.
    quaternion: start.quaternion.equals(end.quaternion)
      ? end.quaternion
      : start.quaternion.clone().slerp(end.quaternion, fraction),
    pivotPoint: start.pivotPoint.clone().lerp(end.pivotPoint, fraction),
    upAxis: end.upAxis,
    mechanismPose: interpolatePoses(
      start.mechanismPose,
      end.mechanismPose,
      fraction,
    ),
    scale: start.scale * (end.scale / start.scale) ** fraction,
    explode: start.explode + (end.explode - start.explode) * fraction,
    partTransforms: interpolatePartTransforms(
      start.partTransforms,
      end.partTransforms,
      fraction,
    ),
  };
}
