import {useDispatch, useSelector} from 'react-redux';

import {FloatingPanel, IconButton, useToast} from '../../../../components';
import {modelChanged, resetModel, selectCanEditLayout} from '../../../models';
import {PinButton} from '../../../pins';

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
  const showToast = useToast();
  const canEditLayout = useSelector(selectCanEditLayout);
  const isAr = viewMode === 'ar';

  function handleReset() {
    controller.releaseAttachment();
    controller.scene.fitOrbit();
    const changes = dispatch(resetModel(model.id));
    showToast({
      icon: 'restore',
      message: 'All parts are back in place.',
      action: {
        title: 'Undo',
        onPress: () => dispatch(modelChanged({modelId: model.id, changes})),
      },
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
