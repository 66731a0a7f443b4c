import {useDispatch, useSelector} from 'react-redux';

import {Button} from '../../../../components';
import {getModelLabel, selectModel, useModelAssets} from '../../../models';
import {resetPartTransform} from '../../partThunks';
import {FloatingButton} from '../FloatingButton';
import {HintPanel} from './HintPanel';

/** Shown while a part or a model follows the camera. */
export function AttachmentPanel({controller, cameraAttachment}) {
  const dispatch = useDispatch();
  const {modelId, partId} = cameraAttachment;
  const model = useSelector(state => selectModel(state, modelId));
  const partName = useModelAssets(modelId)?.partTree.getNode(partId)?.name;

  if (!model) {
    return null;
  }

  function restorePosition() {
    if (partId !== null) {
      dispatch(resetPartTransform(cameraAttachment));
    }
    controller.releaseAttachment();
  }

  return (
    <>
      {partId !== null && (
        <FloatingButton
          icon="map-marker-down"
          title="Leave it here"
          onPress={() => controller.releaseAttachment({keepsTransform: true})}
        />
      )}
      <HintPanel
        icon="hand-back-right-outline"
        title={`Holding ${partName ?? getModelLabel(model.elementRef)}`}
        detail="Drag to turn it"
        trailing={
          <Button title="Put back" isCompact onPress={restorePosition} />
        }
      />
    </>
  );
}
