import {useMutation} from '@tanstack/react-query';
import {Image} from 'expo-image';
import {
  ActivityIndicator,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';

import {
  AppText,
  Banner,
  Button,
  Card,
  FormTextField,
  Icon,
  IconButton,
  ModalLayer,
} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {darkColors, radii, spacing} from '../../../theme';
import {SvgLabels} from '../../inspection';
import {
  createDataUri,
  listCaptionLines,
  PictureComposer,
} from '../../snapshots';
import {useNameForm} from '../hooks/useNameForm';
import {sharePicture} from '../viewPictures';
import {viewDeleted} from '../viewsSlice';
import {saveView} from '../viewThunks';

// These mutations need no network, and hold pictures that must not stay in memory.
const MUTATION_OPTIONS = {networkMode: 'always', gcTime: 0};

function useSnapshotMutations(view) {
  const dispatch = useDispatch();
  const services = useServices();
  const save = useMutation({
    ...MUTATION_OPTIONS,
    mutationFn: picture => dispatch(saveView(view, picture)),
  });
  const composition = useMutation({
    ...MUTATION_OPTIONS,
    mutationFn: encodePicture => encodePicture(),
    onSuccess: picture => view.spaceIds.length > 0 && save.mutate(picture),
  });
  const share = useMutation({
    ...MUTATION_OPTIONS,
    mutationFn: name =>
      sharePicture({...view, name}, composition.data.captionedBase64, services),
  });
  return {composition, save, share};
}

function FailureBanner({mutation: {error, mutate, variables}, outcome}) {
  const canRetry = error?.code !== 'space/too-many-views';
  return (
    error && (
      <Banner
        tone="error"
        message={`${outcome} ${getErrorMessage(error)}`}
        action={canRetry && {title: 'Retry', onPress: () => mutate(variables)}}
      />
    )
  );
}

function ComposedPicture({composition: {data: picture, isError}}) {
  if (isError) {
    return <Icon name="image-off-outline" size={48} color="secondaryLabel" />;
  }
  return picture ? (
    <Image
      accessible
      accessibilityLabel="The snapshot with its caption"
      source={createDataUri(picture.captionedBase64)}
      contentFit="contain"
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <ActivityIndicator size="large" color={darkColors.secondaryLabel} />
  );
}

/** Composes a result of useSnapshotCapture, saves it as a view, and names or shares it. */
export function SnapshotPreview({snapshot: {view, layers, labels}, onClose}) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const {composition, save, share} = useSnapshotMutations(view);
  const {fieldProps, submitName} = useNameForm(view);
  const isLandscape = width > height;
  const isProcessing =
    composition.isIdle || composition.isPending || save.isPending;
  const closePreview = () => submitName(() => onClose());

  function discardView() {
    dispatch(viewDeleted(view.id));
    onClose();
  }

  return (
    <ModalLayer label="Snapshot preview" onClose={closePreview}>
      <PictureComposer
        layers={layers}
        captionLines={listCaptionLines(view)}
        onReady={composition.mutate}>
        <SvgLabels labels={labels} />
      </PictureComposer>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            styles.content,
            isLandscape && styles.landscapeContent,
            {
              marginTop: insets.top,
              marginRight: insets.right,
              marginBottom: insets.bottom,
              marginLeft: insets.left,
            },
          ]}>
          <View style={styles.picture}>
            <ComposedPicture composition={composition} />
          </View>
          <Card style={[styles.panel, isLandscape && styles.sidePanel]}>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.form}>
              <View style={styles.row}>
                <View style={styles.fill}>
                  <AppText role="heading" variant="heading">
                    {save.isSuccess ? 'Saved to Views' : 'Snapshot'}
                  </AppText>
                  <AppText variant="secondary" color="secondaryLabel">
                    {view.spaceIds.length > 0
                      ? 'It stays on this phone until you share it.'
                      : 'A guest’s snapshot isn’t kept, so share it now.'}
                  </AppText>
                </View>
                {save.isSuccess && (
                  <IconButton
                    icon="trash-can-outline"
                    label="Discard snapshot"
                    color="secondaryLabel"
                    onPress={discardView}
                  />
                )}
              </View>
              <FailureBanner
                mutation={composition}
                outcome="No snapshot was taken."
              />
              <FailureBanner mutation={save} outcome="It wasn’t saved." />
              <FailureBanner mutation={share} outcome="It wasn’t shared." />
              {view.spaceIds.length > 0 && (isProcessing || save.isSuccess) && (
                <FormTextField
                  {...fieldProps}
                  readOnly={isProcessing}
                  onSubmitEditing={closePreview}
                />
              )}
              <View style={styles.row}>
                <Button
                  title="Share"
                  icon="share-variant-outline"
                  variant="secondary"
                  disabled={isProcessing || composition.isError}
                  isLoading={share.isPending}
                  onPress={() => submitName(share.mutate)}
                  style={styles.fill}
                />
                <Button
                  title="Done"
                  onPress={closePreview}
                  disabled={isProcessing}
                  style={styles.fill}
                />
              </View>
            </ScrollView>
          </Card>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  landscapeContent: {flexDirection: 'row'},
  picture: {
    flex: 1,
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
  panel: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '100%',
    borderRadius: radii.panel,
  },
  sidePanel: {width: 320},
  form: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
  row: {flexDirection: 'row', gap: spacing.sm},
});
