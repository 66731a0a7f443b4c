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
  ROOM_TOLERANCE_METERS,
} from './roomPoints';
export {shrinkPrism} from './shrinkPrism';
