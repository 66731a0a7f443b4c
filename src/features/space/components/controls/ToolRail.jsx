import {useDispatch, useSelector} from 'react-redux';

import {FloatingPanel, IconButton} from '../../../../components';
import {selectCanEditLayout, useUndoToast} from '../../../models';
import {PinButton} from '../../../pins';
import {resetDisplayedModel} from '../../layoutThunks';

export function ToolRail({
  controller,
  model,
  viewMode,
  isArSupported,
  isInspecting,
  onChangeViewMode,
  onToggleInspection,
}) {
  const dispatch = useDispatch();
  const showUndoToast = useUndoToast();
  const canEditLayout = useSelector(selectCanEditLayout);
  const isAr = viewMode === 'ar';

  function handleReset() {
    controller.releaseAttachment();
    controller.scene.fitOrbit();
    dispatch(resetDisplayedModel(model.id));
    showUndoToast(model.id, {
      icon: 'restore',
      message: 'All parts are back in place.',
    });
  }

  return (
    <FloatingPanel role="toolbar">
      {isArSupported && (
        <IconButton
          icon={isAr ? 'cube-outline' : 'cube-scan'}
          label={isAr ? 'View in 3D' : 'View in the room'}
          onPress={() => onChangeViewMode(isAr ? '3d' : 'ar')}
        />
      )}
      {isAr && canEditLayout && <PinButton scene={controller.scene} />}
      <IconButton
        icon="ruler"
        label="Inspect"
        isActive={isInspecting}
        onPress={onToggleInspection}
      />
      {canEditLayout && (
        <IconButton icon="restore" label="Reset" onPress={handleReset} />
      )}
    </FloatingPanel>
  );
}
