export {createMarkedBox} from './markedBox';
export {
  getBoxPrism,
  getPrismRing,
  listObstacles,
  listPrismCorners,
} from './obstacles';
export {
  findHeightAtRay,
  findRoomPoint,
  getLevelDistance,
  getPointDistance,
  intersectUprightPlane,
  ROOM_TOLERANCE_METERS,
} from './roomPoints';
export {shrinkPrism} from './shrinkPrism';
