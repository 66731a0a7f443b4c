import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  AppText,
  Banner,
  Button,
  Dialog,
  FormTextField,
  IconButton,
  useToast,
} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {spacing} from '../../../theme';
import {useNameForm} from '../hooks/useNameForm';
import {getCaptionedPath, sharePicture} from '../viewPictures';
import {selectOpenViews} from '../viewSelectors';
import {viewDeleted, viewsSwapped} from '../viewsSlice';
import {describeView} from '../viewText';
import {ViewPicture} from './ViewPicture';

const PICTURE_HEIGHT_FRACTION = 0.24;

function OrderControls({view}) {
  const dispatch = useDispatch();
  const views = useSelector(selectOpenViews);
  const index = views.indexOf(view);
  const getMoveProps = neighbor => ({
    variant: 'inset',
    disabled: !neighbor,
    onPress: () => dispatch(viewsSwapped([view.id, neighbor.id])),
  });
  return (
    <View style={styles.row}>
      <AppText aria-live="polite" style={styles.fill}>
        {`Step ${index + 1} of ${views.length}`}
      </AppText>
      <IconButton
        icon="arrow-up"
        label="Move up"
        {...getMoveProps(views[index - 1])}
      />
      <IconButton
        icon="arrow-down"
        label="Move down"
        {...getMoveProps(views[index + 1])}
      />
    </View>
  );
}

function ShareButton({view}) {
  const services = useServices();
  const share = useMutation({
    async mutationFn() {
      const base64 = await services.files.readBase64(getCaptionedPath(view.id));
      await sharePicture(view, base64, services);
    },
    networkMode: 'always',
  });
  return (
    <>
      {share.isError && (
        <Banner tone="error" message={getErrorMessage(share.error)} />
      )}
      <Button
        title="Share picture"
        icon="share-variant-outline"
        isLoading={share.isPending}
        onPress={() => share.mutate()}
      />
    </>
  );
}

/**
 * Shares, reorders, renames or deletes a view. Its steps share one Dialog, because
 * iOS does not present a modal while it dismisses another.
 */
export function ViewMenuDialog({view, onClose}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {height} = useWindowDimensions();
  const [step, setStep] = useState('menu');
  const {fieldProps, isDirty, submitName} = useNameForm(view);
  const saveName = () => submitName(() => onClose());
  const cancelButton = (
    <Button title="Cancel" variant="secondary" onPress={onClose} />
  );

  function deleteView() {
    dispatch(viewDeleted(view.id));
    showToast({icon: 'trash-can-outline', message: 'View deleted.'});
    onClose();
  }

  if (step === 'rename') {
    return (
      <Dialog
        title="Rename view"
        // A tap outside the dialog does not discard a typed name.
        onClose={isDirty ? Keyboard.dismiss : onClose}>
        <FormTextField {...fieldProps} autoFocus onSubmitEditing={saveName} />
        <Button title="Save" onPress={saveName} />
        {cancelButton}
      </Dialog>
    );
  }

  if (step === 'delete') {
    return (
      <Dialog
        title="Delete this view?"
        message={`“${view.name}” and its picture are deleted from this phone.`}
        onClose={onClose}>
        <Button
          title="Delete view"
          variant="destructive"
          onPress={deleteView}
        />
        {cancelButton}
      </Dialog>
    );
  }

  return (
    <Dialog title={view.name} message={describeView(view)} onClose={onClose}>
      <ViewPicture
        view={view}
        contentFit="contain"
        style={{height: height * PICTURE_HEIGHT_FRACTION}}
      />
      <OrderControls view={view} />
      <ShareButton view={view} />
      <View style={styles.row}>
        <Button
          title="Rename"
          variant="secondary"
          onPress={() => setStep('rename')}
          style={styles.fill}
        />
        <Button
          title="Delete"
          variant="destructive"
          onPress={() => setStep('delete')}
          style={styles.fill}
        />
      </View>
      <Button title="Done" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
});
