export {InspectionLayer} from './components/InspectionLayer';
export {InspectionPanel} from './components/InspectionPanel';
export {PartDetailsSheet} from './components/PartDetailsSheet';
export {inspectionReducer} from './inspectionSlice';
