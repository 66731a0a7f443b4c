export {listCaptionLines} from './caption';
export {captureLayers} from './captureLayers';
export {PictureComposer} from './components/PictureComposer';
export {useSceneRestoration} from './hooks/useSceneRestoration';
export {
  captureSceneState,
  sceneStateApplied,
  sceneStateSchema,
} from './sceneState';
export {
  consumeAsBase64,
  createDataUri,
  removeSharedFiles,
  shareNamedFile,
} from './snapshotFiles';
