export {PinButton} from './components/PinButton';
export {PinSearchPanel} from './components/PinSearchPanel';
export {usePinSearch} from './hooks/usePinSearch';
export {usePinSync} from './hooks/usePinSync';
export {
  pinsCollections,
  pinsReducer,
  selectPinCount,
  selectPinnedDocumentIds,
} from './pinsSlice';
export {clearPins} from './pinThunks';
