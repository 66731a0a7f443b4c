import {useMutation} from '@tanstack/react-query';
import {useDispatch} from 'react-redux';

import {useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {layoutSceneLabels, useAnnotations} from '../../inspection';
import {captureLayers} from '../../snapshots';
import {createView} from '../viewThunks';

/** A mutation whose `data` is the `{view, labels, layers}` that SnapshotPreview takes. */
export function useSnapshotCapture(scene) {
  const dispatch = useDispatch();
  const services = useServices();
  const annotations = useAnnotations();
  const showToast = useToast();
  return useMutation({
    mutationFn: async () => ({
      view: dispatch(createView(scene)),
      labels: layoutSceneLabels(scene, annotations),
      layers: await captureLayers(scene, services),
    }),
    networkMode: 'always',
    gcTime: 0,
    onSuccess: () => services.haptics.playImpact(),
    onError: error =>
      showToast({
        tone: 'error',
        message: `No snapshot was taken. ${getErrorMessage(error)}`,
      }),
  });
}
