export {createLockTest, isLockable} from './createLockTest';
export {TURN_RADIANS} from './createMates';
export {getMechanism, isMechanismPrepared, prepareMechanism} from './Mechanism';
export {interpolatePoses} from './MechanismPose';
export {
  listUnknownMateKeys,
  resolveMovedPose,
  resolvePose,
  serializePose,
} from './modelPoses';
