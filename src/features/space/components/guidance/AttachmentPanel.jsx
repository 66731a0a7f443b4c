import {useSelector} from 'react-redux';

import {Button} from '../../../../components';
import {getModelLabel, selectModel, useModelAssets} from '../../../models';
import {FloatingButton} from '../FloatingButton';
import {HintPanel} from './HintPanel';

/** Shown while a part or a model follows the camera. */
export function AttachmentPanel({controller, cameraAttachment}) {
  const {modelId, partId} = cameraAttachment;
  const model = useSelector(state => selectModel(state, modelId));
  const partName = useModelAssets(modelId)?.partTree.getNode(partId)?.name;

  if (!model) {
    return null;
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
          <Button
            title="Put back"
            isCompact
            onPress={() => controller.releaseAttachment()}
          />
        }
      />
    </>
  );
}
