import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useDispatch} from 'react-redux';

import {useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {layoutSceneLabels, useAnnotations} from '../../inspection';
import {captureLayers} from '../../snapshots';
import {pauseMechanisms} from '../pauseMechanisms';
import {createView} from '../viewThunks';

/** A mutation whose `data` is the `{view, labels, layers}` that SnapshotPreview takes. */
export function useSnapshotCapture(scene) {
  const dispatch = useDispatch();
  const services = useServices();
  const annotations = useAnnotations();
  const showToast = useToast();
  // pauseMechanisms changes them during a capture.
  const annotationsRef = useRef(annotations);
  useEffect(() => {
    annotationsRef.current = annotations;
  }, [annotations]);

  async function captureSnapshot() {
    await dispatch(pauseMechanisms(scene));
    return {
      view: dispatch(createView(scene)),
      // The values are those of the stored pose, which a guest cannot update.
      labels: scene.isMechanismMoving()
        ? []
        : layoutSceneLabels(scene, annotationsRef.current),
      layers: await captureLayers(scene, services),
    };
  }

  return useMutation({
    mutationFn: captureSnapshot,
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
