import {useMutation} from '@tanstack/react-query';
import {IconButton, useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {useAnnotations} from '../annotations';
import {captureSnapshot} from '../captureSnapshot';
import {SnapshotPreview} from './SnapshotPreview';

export function SnapshotButton({scene}) {
  const services = useServices();
  const annotations = useAnnotations();
  const showToast = useToast();
  const capture = useMutation({
    mutationFn: () => captureSnapshot({scene, services, annotations}),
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
