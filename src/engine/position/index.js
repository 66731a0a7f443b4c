export {getMountMotion} from './getMountMotion';
export {ModelPosition} from './ModelPosition';
export {pickMountingFace} from './pickMountingFace';
