import {useMutation} from '@tanstack/react-query';
import {Keyboard, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {IconButton, useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {radii} from '../../../theme';
import {useAnnotations} from '../../inspection';
import {captureSnapshot} from './snapshotThunks';

/** Takes the snapshot that DrawingLayer opens. */
export function DrawButton({scene, restrictedModelIds}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const annotations = useAnnotations();
  const capture = useMutation({
    mutationFn: () =>
      dispatch(captureSnapshot(scene, {annotations, restrictedModelIds})),
    networkMode: 'always',
    onSuccess: () => Keyboard.dismiss(),
    onError: error =>
      showToast({
        tone: 'error',
        message: `No picture was taken. ${getErrorMessage(error)}`,
      }),
  });
  return (
    <IconButton
      icon="draw"
      label="Draw on a picture"
      variant="inset"
      disabled={capture.isPending}
      onPress={() => capture.mutate()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {width: 50, height: 50, borderRadius: radii.field},
});
