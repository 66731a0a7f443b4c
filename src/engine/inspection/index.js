export {getAnchorsMidpoint} from './anchors';
export {AnnotationLines} from './AnnotationLines';
export {compareParts} from './compareParts';
export {measureClearance} from './measureClearance';
export {measureFeatures} from './measureFeatures';
export {measureWallGaps} from './measureWallGaps';
export {createSection, getSectionPlane} from './sectionPlane';
export {snapToFeature} from './snapToFeature';
export {subscribeToPoses} from './subscribeToPoses';
