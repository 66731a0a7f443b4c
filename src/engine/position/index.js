export {getMountMotion, getMountShift} from './getMountMotion';
export {ModelPosition} from './ModelPosition';
export {pickMountingFace} from './pickMountingFace';
