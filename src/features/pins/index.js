export {CornerPinPanel} from './components/CornerPinPanel';
export {CornerSearchPanel} from './components/CornerSearchPanel';
export {PinButton} from './components/PinButton';
export {PinSearchPanel} from './components/PinSearchPanel';
export {usePinSearch} from './hooks/usePinSearch';
export {usePinSync} from './hooks/usePinSync';
export {pinsCollections} from './pinsCollections';
export {selectPinCount, selectPinnedDocumentIds} from './pinSelectors';
export {clearPins} from './pinThunks';
