import {useMutation} from '@tanstack/react-query';
import {useStore} from 'react-redux';
import {IconButton, useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {selectAnnotations} from '../annotations';
import {captureSnapshot} from '../captureSnapshot';
import {SnapshotPreview} from './SnapshotPreview';

export function SnapshotButton({scene}) {
  const services = useServices();
  const store = useStore();
  const showToast = useToast();
  const capture = useMutation({
    mutationFn: () =>
      captureSnapshot({
        scene,
        services,
        annotations: selectAnnotations(store.getState()),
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

  return (
    <>
      <IconButton
        icon="camera-outline"
        label="Snapshot"
        disabled={capture.isPending}
        onPress={() => capture.mutate()}
      />
      {capture.data && (
        <SnapshotPreview snapshot={capture.data} onClose={capture.reset} />
      )}
    </>
  );
}
