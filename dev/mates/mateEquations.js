import {Quaternion, Vector3} from 'three';

export const TURN_RADIANS = 2 * Math.PI;

const RELATED_VALUE_NAMES = {
  GEAR: ['rotationZ', 'rotationZ'],
  LINEAR: ['translationZ', 'translationZ'],
  RACK_AND_PINION: ['rotationZ', 'translationZ'],
};

export const wrapAngle = angle =>
  angle - TURN_RADIANS * Math.round(angle / TURN_RADIANS);

/** A mate's first connector as seen from its second, or null if an end has no transform. */
export function measureMate({ends}, matrices) {
  if (!ends.every(({id}) => matrices.has(id))) {
    return null;
  }
  const [first, second] = ends.map(({id, connector}) =>
    matrices.get(id).clone().multiply(connector),
  );
  const matrix = second.invert().multiply(first);
  const {elements} = matrix;
  const zAxis = new Vector3().setFromMatrixColumn(matrix, 2);
  return {
    translationX: elements[12],
    translationY: elements[13],
    translationZ: elements[14],
    rotationZ: Math.atan2(elements[1], elements[0]),
    tilt: zAxis.angleTo(new Vector3(0, 0, 1)),
    zAxis,
    quaternion: new Quaternion().setFromRotationMatrix(matrix).normalize(),
  };
}

/**
 * A relation as `{name, terms}`, or null if it is unusable. Each term is `{mate,
 * valueName, factor}`, and the changes of those values times their factors sum to 0.
 */
export function createEquation(relation, matesById) {
  const {name, relationType, relationRatio, relationLength} = relation;
  const valueNames = RELATED_VALUE_NAMES[relationType];
  const mates = relation.mateIds.map(id => matesById.get(id));
  const isRack = relationType === 'RACK_AND_PINION';
  const ratio = isRack ? relationLength / TURN_RADIANS : relationRatio;
  if (!valueNames || !ratio || mates.length !== 2 || !mates.every(Boolean)) {
    return null;
  }
  if (
    isRack &&
    (mates[0].mateType === 'SLIDER' || mates[1].mateType === 'REVOLUTE')
  ) {
    mates.reverse();
  }
  const factors = [relation.reverseDirection ? -ratio : ratio, 1];
  const terms = mates.map((mate, index) => ({
    mate,
    valueName: valueNames[index],
    factor: factors[index],
  }));
  return {name, terms};
}
