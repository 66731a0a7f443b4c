export {SnapshotButton} from './components/SnapshotButton';
export {ViewsSheet} from './components/ViewsSheet';
export {ViewStepper} from './components/ViewStepper';
export {usePictureCleanup} from './hooks/usePictureCleanup';
export {useViewNavigation} from './hooks/useViewNavigation';
export {listReplyEntries} from './report/commentSections';
export {shareReport} from './report/shareReport';
export {selectViewCount} from './viewSelectors';
export {viewsCollections, viewsReducer} from './viewsSlice';
