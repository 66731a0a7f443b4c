import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {CommentsSheet} from '../../comments';
import {ModelPickerSheet} from '../../documents';
import {overlayAddedVersion, PartDetailsSheet} from '../../inspection';
import {selectRestrictedModelIds, SessionSheet} from '../../session';
import {StructureSheet} from '../../structure';
import {ViewsSheet} from '../../views';
import {ModelListSheet} from './ModelListSheet';

/** The one sheet that is open over the scene. */
export function SpaceSheet({space}) {
  const dispatch = useDispatch();
  const {hasCamera, layers, model, placement, setViewMode} = space;
  const restrictedModelIds = useSelector(
    selectRestrictedModelIds,
    shallowEqual,
  );
  const onClose = layers.closeSheet;

  function returnToRoom() {
    setViewMode('ar');
    onClose();
  }

  function openPanel(panelName) {
    layers.pushPanel(panelName);
    onClose();
  }

  function relocateModel(modelId) {
    placement.startRelocation(modelId);
    returnToRoom();
  }

  function markWall() {
    placement.startWallMarking();
    returnToRoom();
  }

  switch (layers.sheetName) {
    case 'models':
      return (
        <ModelListSheet
          onAddModel={layers.openModelPicker}
          onOpenPanel={openPanel}
          onRelocate={hasCamera ? relocateModel : null}
          onMarkWall={hasCamera ? markWall : null}
          onClose={onClose}
        />
      );
    case 'modelPicker':
      return <ModelPickerSheet onClose={onClose} />;
    case 'versionPicker':
      return (
        <ModelPickerSheet
          initialDocumentId={model?.elementRef.documentId}
          onAdd={() => dispatch(overlayAddedVersion(model.id))}
          onClose={onClose}
        />
      );
    case 'structure':
      return <StructureSheet onClose={onClose} />;
    case 'comments':
      return (
        <CommentsSheet
          scene={space.scene}
          restrictedModelIds={restrictedModelIds}
          setViewMode={setViewMode}
          onClose={onClose}
        />
      );
    case 'session':
      return (
        <SessionSheet onClose={onClose} onFollow={() => setViewMode('3d')} />
      );
    case 'views':
      return (
        <ViewsSheet
          scene={space.scene}
          shownView={space.viewNavigation.shownView}
          onShowView={space.viewNavigation.showView}
          onClose={onClose}
        />
      );
    case 'partDetails':
      return <PartDetailsSheet onClose={onClose} />;
    default:
      return null;
  }
}
