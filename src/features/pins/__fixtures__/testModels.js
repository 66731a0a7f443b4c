import {Box3, MathUtils, Vector3} from 'three';

import {getModelToSpaceMatrix} from '../../../engine/placement/layoutMatrix';
import {getModelKey} from '../../models';
import {createElementRef} from '../../models/__fixtures__/testStore';

/**
 * Where a model touches its surface, in the room frame.
 *
 * @typedef {{position: number[], headingDegrees: number, isOnWall: boolean, scale: number}} RoomPose
 */

export const ELEMENT_REFS = {
  Gear: createElementRef('Gear'),
  Shaft: createElementRef('Shaft', {documentName: 'Gear'}),
  Bench: createElementRef('Bench'),
  Bracket: createElementRef('Bracket'),
};

const NAMES = Object.keys(ELEMENT_REFS);

export const getModelId = name => getModelKey(ELEMENT_REFS[name]);
export const getName = modelId =>
  NAMES.find(name => getModelId(name) === modelId);

// Each model has another size, and lies metres from its CAD origin.
export function getRestBounds(name) {
  const size = NAMES.indexOf(name) + 1;
  const min = new Vector3(3, -2, 1).multiplyScalar(size);
  return new Box3(min, min.clone().addScalar(0.2 * size));
}

export function computeRoomPose({id, placement}, spaceToRoomMatrix) {
  const matrix =
    getModelToSpaceMatrix(placement).premultiply(spaceToRoomMatrix);
  const bounds = getRestBounds(getName(id));
  const isOnWall = placement.upAxis === '-y';
  const center = bounds.getCenter(new Vector3());
  const contact = isOnWall
    ? center.setY(bounds.max.y)
    : center.setZ(bounds.min.z);
  const xAxis = new Vector3().setFromMatrixColumn(matrix, 0);
  return {
    position: contact.applyMatrix4(matrix).toArray(),
    headingDegrees: MathUtils.radToDeg(Math.atan2(-xAxis.z, xAxis.x)),
    isOnWall,
    scale: xAxis.length(),
  };
}
