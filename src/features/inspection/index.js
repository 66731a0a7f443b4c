export {annotationsCollections, annotationsReducer} from './annotationsSlice';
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
export {
  inspectionReducer,
  overlayChanged,
  selectFitEffects,
  selectPendingOverlay,
} from './inspectionSlice';
