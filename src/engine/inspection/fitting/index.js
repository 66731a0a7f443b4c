export {fitCircle, measureSweep, MIN_CIRCLE_POINT_COUNT} from './fitCircle';
export {fitCylinder, fitCylinderAlong} from './fitCylinder';
export {
  alignToGridAxis,
  alignToPartAxis,
  getDirectionError,
  getFitTolerance,
  getOffsetTurnError,
  getPositionError,
  getVertexError,
} from './fitErrors';
export {fitLine} from './fitLine';
export {fitPlane} from './fitPlane';
export {fitSphere} from './fitSphere';
export {
  createBasis,
  getAcuteAngle,
  getAxialOffset,
  getRadialOffset,
  projectOntoAxis,
  sampleIndices,
} from './pointSets';
export {isOnCylinder} from './refineCylinder';
