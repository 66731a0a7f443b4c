export {createJointArrow} from './createJointArrow';
export {getJointRange, getRangeFraction} from './jointRanges';
export {listJoints} from './listJoints';
export {MotionController} from './MotionController';
