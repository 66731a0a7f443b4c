import {partition, union} from 'es-toolkit/array';

/**
 * The joints of `pose` that are not locked, in CAD's order. Those of the part
 * `partIndex`, if any, come first: those that move it from the nearest to the still
 * body, then the others on its body.
 */
export function listJoints(pose, partIndex) {
  const {mechanism, grounding} = pose;
  const joints = mechanism.joints.filter(({axis}) => pose.isAxisFree(axis));
  const bodyIndex = mechanism.partBodyIndices[partIndex];
  const isOnBody = (joint, index) => joint.edge.bodyIndices.includes(index);
  const chainJoints = [];
  for (
    let node = grounding.forest.get(bodyIndex);
    node?.parent;
    node = node.parent
  ) {
    const {bodyIndices} = node.edge;
    chainJoints.push(
      ...joints.filter(joint =>
        bodyIndices.every(index => isOnBody(joint, index)),
      ),
    );
  }
  return union(
    chainJoints,
    partition(joints, joint => isOnBody(joint, bodyIndex)).flat(),
  );
}
