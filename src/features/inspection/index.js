export {useAnnotations} from './annotations';
export {
  annotationsCollections,
  annotationsReducer,
  remoteMeasurementsChanged,
  worldFrameLost,
} from './annotationsSlice';
export {captureReadings} from './captureReadings';
export {InspectionLayer} from './components/InspectionLayer';
export {InspectionPanel} from './components/InspectionPanel';
export {PartDetailsSheet} from './components/PartDetailsSheet';
export {
  selectComparisonEffects,
  selectDisplayedActiveModel,
  selectDisplayedModel,
  selectDisplayedModels,
  selectLeaderId,
} from './displaySelectors';
export {overlayAddedVersion} from './compare/comparison';
export {selectDrawnModels} from './fit/fitSelectors';
export {useSurfaceHighlights} from './hooks/useSurfaceHighlights';
export {
  inspectionReducer,
  overlayChanged,
  selectFitEffects,
  selectPendingOverlay,
  viewMeasurementsChanged,
} from './inspectionSlice';
export {layoutLabels} from './labels/layoutLabels';
export {layoutSceneLabels} from './labels/layoutSceneLabels';
export {SceneTag} from './labels/SceneTag';
export {SvgLabels} from './labels/SvgLabels';
export {evaluateMeasurement} from './measure/evaluateMeasurements';
export {measurementSchema} from './measure/measurementSchema';
export {selectShareableMeasurements} from './measure/sharedMeasurements';
export {useIsPosed} from './motion/motionHooks';
export {
  createLineAnnotation,
  createRoomAnchor,
  createWallFootAnnotation,
} from './room/roomAnnotations';
export {useRoomDraft} from './room/roomHooks';
export {
  selectHasUnpinnedMarks,
  selectMarkedRoom,
  selectWorldFrameNumber,
} from './room/roomSelectors';
export {formatEstimate, formatRoomLength} from './room/roomText';
export {markWall} from './room/roomThunks';
export {useReticle} from './room/useReticle';
