import {useState} from 'react';
import {useSelector} from 'react-redux';

import {useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {MAX_MODEL_COUNT, selectCanEditLayout, selectModels} from '../../models';

const selectIsSpaceFull = state =>
  selectModels(state).length >= MAX_MODEL_COUNT;

/**
 * What is open over the scene: at most one sheet, and at most one of the panels
 * 'scale', 'explode' and 'tools'.
 */
export function useLayers() {
  const showToast = useToast();
  const isSpaceFull = useSelector(selectIsSpaceFull);
  const canEditLayout = useSelector(selectCanEditLayout);
  const [sheetName, setSheetName] = useState(null);
  const [panelName, setPanelName] = useState(null);
  const isInspecting = panelName === 'tools';

  function openPicker(pickerName) {
    if (isSpaceFull) {
      showToast({
        tone: 'warning',
        message: getErrorMessage({code: 'space/full'}),
      });
    } else {
      setSheetName(pickerName);
    }
  }

  return {
    sheetName,
    // A user can become a guest while Scale or Explode is open.
    panelName: canEditLayout || isInspecting ? panelName : null,
    isInspecting,
    togglePanel: name =>
      setPanelName(openName => (openName === name ? null : name)),
    closePanel: () => setPanelName(null),
    openModelPicker: () => openPicker('modelPicker'),
    openVersionPicker: () => openPicker('versionPicker'),
    openSheet: setSheetName,
    closeSheet: () => setSheetName(null),
  };
}
