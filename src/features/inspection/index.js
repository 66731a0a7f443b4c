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
export {
  inspectionReducer,
  overlayChanged,
  selectFitEffects,
} from './inspectionSlice';
