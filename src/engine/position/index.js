export {ModelPosition} from './ModelPosition';
export {pickMountingFace} from './pickMountingFace';
