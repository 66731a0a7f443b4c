import {provisionalReducer} from '../loading/provisionalSlice';
import {layoutsReducer} from './layoutsSlice';
import {loadStatusReducer} from './loadStatusSlice';
import {pinsReducer} from './pinsSlice';
import {selectionReducer} from './selectionSlice';

/** The slices that this feature's selectors read, by their key in the store. */
export const modelReducers = {
  layouts: layoutsReducer,
  loadStatus: loadStatusReducer,
  pins: pinsReducer,
  provisional: provisionalReducer,
  selection: selectionReducer,
};
