import {useState} from 'react';
import {useSelector} from 'react-redux';

import {useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {MAX_MODEL_COUNT, selectModels} from '../../models';

const selectIsSpaceFull = state =>
  selectModels(state).length >= MAX_MODEL_COUNT;

/** What is open over the scene: at most one sheet, and the inspection tools. */
export function useLayers() {
  const showToast = useToast();
  const isSpaceFull = useSelector(selectIsSpaceFull);
  const [sheetName, setSheetName] = useState(null);
  const [isInspecting, setIsInspecting] = useState(false);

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
    isInspecting,
    setIsInspecting,
    openModelPicker: () => openPicker('modelPicker'),
    openVersionPicker: () => openPicker('versionPicker'),
    openSheet: setSheetName,
    closeSheet: () => setSheetName(null),
  };
}
