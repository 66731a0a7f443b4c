import {IconButton} from '../../../components';
import {useSnapshotCapture} from '../hooks/useSnapshotCapture';
import {SnapshotPreview} from './SnapshotPreview';

/** The camera button in the header of the tools. */
export function SnapshotButton({scene}) {
  const capture = useSnapshotCapture(scene);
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
