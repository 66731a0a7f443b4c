export {getAnchorsMidpoint, getAnchorWorldPoint} from './anchors';
export {AnnotationLines} from './AnnotationLines';
export {isPartSizeApproximate} from './comparing/changeAmounts';
export {compareParts, compareModels} from './comparing/compareParts';
export {getPartSize} from './comparing/hasSameMesh';
export {countCheckedParts} from './clearance/listCheckedParts';
export {measureClearance} from './clearance/measureClearance';
export {measureRoomGaps} from './clearance/measureRoomGaps';
export {measureFeatures} from './measuring/measureFeatures';
export {getFeatureOutline, poseFeature} from './measuring/modelShapes';
export {restoreFeature, storeFeature} from './measuring/storedFeatures';
export {measureGroupPassages} from './passage/measureGroupPassages';
export {listRelativeMatrices} from './passage/measurePassages';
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
