export {getAnchorsMidpoint, getAnchorWorldPoint} from './anchors';
export {AnnotationLines} from './AnnotationLines';
export {isPartSizeApproximate} from './comparing/changeAmounts';
export {compareParts, compareModels} from './comparing/compareParts';
export {getPartSize} from './comparing/hasSameMesh';
export {countCheckedParts} from './clearance/listCheckedParts';
export {measureClearance} from './clearance/measureClearance';
export {measureObstacleGaps} from './clearance/measureObstacleGaps';
export {measureWallGaps} from './clearance/measureWallGaps';
export {measureFeatures} from './measuring/measureFeatures';
export {getFeatureOutline, poseFeature} from './measuring/modelShapes';
export {restoreFeature, storeFeature} from './measuring/storedFeatures';
export {measurePassages} from './passage/measurePassages';
export {
  AXIS_NORMALS,
  createAxialSection,
  createFaceSection,
  createSection,
  findNormalAxis,
  getSectionPlane,
  getSectionTravel,
  resolveSection,
} from './sectionPlane';
export {refineFeature, snapToFeature} from './snapping/snapToFeature';
export {subscribeToPartChanges} from './subscribeToPartChanges';
export {checkTravel} from './travel/checkTravel';
export {createSceneChangeTest} from './travel/createSceneChangeTest';
