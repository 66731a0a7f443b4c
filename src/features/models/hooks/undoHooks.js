import {useDispatch, useStore} from 'react-redux';

import {useToast} from '../../../components';
import {getModelLabel} from '../elementRefs';
import {selectUndoEntry} from '../state/selectors';
import {removeModel, undoEdit} from '../state/spaceThunks';

const DOUBLE_TAP_INTERVAL_MS = 600;

/** Returns `showUndoToast(modelId, toast)`, which offers Undo if that model has an edit to revert. */
export function useUndoToast() {
  const {dispatch, getState} = useStore();
  const showToast = useToast();
  return function showUndoToast(modelId, toast) {
    const action = {title: 'Undo', onPress: () => dispatch(undoEdit())};
    const canUndo = selectUndoEntry(getState())?.modelId === modelId;
    showToast(canUndo ? {...toast, action} : toast);
  };
}

// A removal moves the next model's Remove button under the finger.
function isDoubleTap(undoEntry) {
  return (
    undoEntry?.kind === 'removal' &&
    Math.abs(Date.now() - undoEntry.removedAt) < DOUBLE_TAP_INTERVAL_MS
  );
}

/** Returns the handler of a Remove button, which takes the model. */
export function useModelRemoval() {
  const dispatch = useDispatch();
  const store = useStore();
  const showUndoToast = useUndoToast();
  return function handleRemove({id, elementRef}) {
    if (!isDoubleTap(selectUndoEntry(store.getState()))) {
      dispatch(removeModel(id));
      showUndoToast(id, {
        icon: 'minus-circle-outline',
        message: `${getModelLabel(elementRef)} is removed.`,
      });
    }
  };
}
