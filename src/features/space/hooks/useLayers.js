import {without} from 'es-toolkit';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import {useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {MAX_MODEL_COUNT, selectCanEditLayout, selectModels} from '../../models';

const DOCK_PANEL_NAMES = ['scale', 'explode'];

const selectIsSpaceFull = state =>
  selectModels(state).length >= MAX_MODEL_COUNT;

/**
 * What is open over the scene: at most one sheet, and at most one of the panels
 * 'scale', 'explode', 'tools', 'position', 'turn' and 'corners'. Popping a pushed panel
 * returns to the one that it replaced.
 */
export function useLayers() {
  const showToast = useToast();
  const isSpaceFull = useSelector(selectIsSpaceFull);
  const canEditLayout = useSelector(selectCanEditLayout);
  const [sheetName, setSheetName] = useState(null);
  const [panelStack, setPanelStack] = useState([]);
  // A user can become a guest while a panel that edits the layout is open.
  const panelNames = panelStack.filter(
    name => canEditLayout || name === 'tools',
  );
  const panelName = panelNames.at(-1) ?? null;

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
    panelName,
    isInspecting: panelName === 'tools',
    isDockReplaced: panelName !== null && !DOCK_PANEL_NAMES.includes(panelName),
    togglePanel: name =>
      setPanelStack(stack => (stack.at(-1) === name ? [] : [name])),
    pushPanel: name => setPanelStack(stack => [...without(stack, name), name]),
    popPanel: () => setPanelStack(panelNames.slice(0, -1)),
    closePanel: () => setPanelStack([]),
    openModelPicker: () => openPicker('modelPicker'),
    openVersionPicker: () => openPicker('versionPicker'),
    openSheet: setSheetName,
    closeSheet: () => setSheetName(null),
  };
}
