import {useDispatch, useSelector} from 'react-redux';

import {RailButton} from '../../../../components';
import {selectCanEditLayout, useUndoToast} from '../../../models';
import {PinButton} from '../../../pins';
import {resetDisplayedModel} from '../../layoutThunks';
import {Rail} from './Rail';

export function ToolRail({space, availableHeight}) {
  const {controller, isArSupported, layers, model, scene, viewMode} = space;
  const dispatch = useDispatch();
  const showUndoToast = useUndoToast();
  const canEditLayout = useSelector(selectCanEditLayout);
  const isAr = viewMode === 'ar';

  function handleReset() {
    controller.releaseAttachment();
    scene.fitOrbit();
    dispatch(resetDisplayedModel(model.id));
    showUndoToast(model.id, {
      icon: 'restore',
      message: 'All parts are back in place.',
    });
  }

  return (
    <Rail availableHeight={availableHeight}>
      {isArSupported && (
        <RailButton
          icon={isAr ? 'cube-outline' : 'cube-scan'}
          title={isAr ? '3D' : 'Room'}
          aria-label={isAr ? 'View in 3D' : 'View in the room'}
          onPress={() => space.setViewMode(isAr ? '3d' : 'ar')}
        />
      )}
      {isAr && canEditLayout && (
        <PinButton
          scene={scene}
          onUseCorners={() => layers.pushPanel('corners')}
        />
      )}
      <RailButton
        icon="ruler"
        title="Tools"
        isSelected={layers.isInspecting}
        onPress={() => layers.togglePanel('tools')}
      />
      <RailButton
        icon="camera-outline"
        title="Views"
        onPress={() => layers.openSheet('views')}
      />
      {canEditLayout && (
        <RailButton icon="restore" title="Reset" onPress={handleReset} />
      )}
    </Rail>
  );
}
