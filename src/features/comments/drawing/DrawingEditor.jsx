import {useMutation} from '@tanstack/react-query';
import {StatusBar} from 'expo-status-bar';
import {useCallback, useState} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';

import {
  AppText,
  Banner,
  Button,
  Dialog,
  Icon,
  ModalLayer,
} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {darkColors, inkColors, spacing} from '../../../theme';
import {SvgLabels} from '../../inspection';
import {createDataUri, PictureComposer} from '../../snapshots';
import {snapshotChanged} from '../commentsSlice';
import {describeAudience} from './describeAudience';
import {DrawingCanvas} from './DrawingCanvas';
import {DrawingTools} from './DrawingTools';
import {attachDrawing} from './snapshotThunks';
import {SvgStrokes} from './SvgStrokes';

/**
 * One PictureComposer encodes both the `preview` and the `attachment`, so the author
 * sees exactly what is sent. A `gcTime` of 0 frees the pictures on closing.
 */
function usePictureMutations(snapshot) {
  const dispatch = useDispatch();
  const options = {networkMode: 'always', gcTime: 0};
  const preview = useMutation({
    ...options,
    async mutationFn(encodePicture) {
      return createDataUri((await encodePicture()).base64);
    },
  });
  const attachment = useMutation({
    ...options,
    async mutationFn(encodePicture) {
      await dispatch(attachDrawing(snapshot, (await encodePicture()).base64));
    },
  });
  return {preview, attachment};
}

function PictureArea({preview, crop, isLocked, ...canvasProps}) {
  const [size, setSize] = useState(null);
  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.pictureArea, isLocked && styles.locked]}>
      {preview.isError && (
        <Icon name="image-off-outline" size={48} color="secondaryLabel" />
      )}
      {(preview.isIdle || preview.isPending) && (
        <ActivityIndicator size="large" color={darkColors.secondaryLabel} />
      )}
      {preview.isSuccess && size && (
        <DrawingCanvas
          pictureUri={preview.data}
          crop={crop}
          scale={Math.min(size.width / crop.width, size.height / crop.height)}
          {...canvasProps}
        />
      )}
    </View>
  );
}

function Notice({snapshot, failedMutation}) {
  if (failedMutation) {
    const {error, mutate, variables} = failedMutation;
    return (
      <Banner
        tone="error"
        message={`The picture wasn’t made. ${getErrorMessage(error)}`}
        action={{title: 'Retry', onPress: () => mutate(variables)}}
      />
    );
  }
  return (
    <AppText
      variant="secondary"
      color={snapshot.otherModelNames.length > 0 ? 'warning' : 'secondaryLabel'}
      maxFontSizeMultiplier={1.3}
      numberOfLines={5}
      style={styles.notice}>
      {describeAudience(snapshot)}
    </AppText>
  );
}

/** Draws on a CommentSnapshot, and adds the result to its document's draft. */
export function DrawingEditor({snapshot}) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const {preview, attachment} = usePictureMutations(snapshot);
  const [brush, setBrush] = useState({tool: 'pen', color: inkColors.Red});
  const [strokes, setStrokes] = useState([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const isLandscape = width > height;
  const addStroke = useCallback(
    stroke => setStrokes(previous => [...previous, stroke]),
    [],
  );
  const discardDrawing = () => dispatch(snapshotChanged(null));
  const keepDrawing = () => setIsConfirming(false);

  function requestClose() {
    if (attachment.isPending) {
      return;
    }
    if (strokes.length > 0) {
      setIsConfirming(true);
    } else {
      discardDrawing();
    }
  }

  const header = (
    <View style={styles.header}>
      <Button
        title="Cancel"
        variant="secondary"
        isCompact
        onPress={requestClose}
      />
      <Button
        title="Add to comment"
        isCompact
        disabled={!preview.isSuccess}
        isLoading={attachment.isPending}
        onPress={() => attachment.mutate(preview.variables)}
        style={styles.addButton}
      />
    </View>
  );

  return (
    <ModalLayer label="Drawing" onClose={requestClose}>
      <StatusBar style="light" />
      {/* A caption would name the models of other documents. */}
      <PictureComposer
        layers={snapshot.layers}
        captionLines={[]}
        onReady={preview.mutate}>
        <SvgLabels labels={snapshot.labels} />
        <SvgStrokes strokes={strokes} />
      </PictureComposer>
      {/* On Android a Modal is outside the app's root view. */}
      <GestureHandlerRootView
        style={[styles.content, isLandscape && styles.row, insets]}>
        {!isLandscape && header}
        <PictureArea
          preview={preview}
          crop={snapshot.layers.crop}
          isLocked={attachment.isPending}
          strokes={strokes}
          brush={brush}
          onStroke={addStroke}
        />
        <View style={isLandscape && styles.sideColumn}>
          {isLandscape && header}
          <View style={styles.footer}>
            <Notice
              snapshot={snapshot}
              failedMutation={[preview, attachment].find(
                ({isError}) => isError,
              )}
            />
            <DrawingTools
              brush={brush}
              canUndo={strokes.length > 0 && !attachment.isPending}
              onBrushChange={setBrush}
              onUndo={() => setStrokes(previous => previous.slice(0, -1))}
            />
          </View>
        </View>
      </GestureHandlerRootView>
      {/* iOS presents a second Modal only from inside the first, which excludes useConfirm. */}
      {isConfirming && (
        <Dialog
          title="Discard this drawing?"
          message="The picture is deleted. Your text stays."
          onClose={keepDrawing}>
          <Button
            title="Discard drawing"
            variant="destructive"
            onPress={discardDrawing}
          />
          <Button
            title="Keep drawing"
            variant="secondary"
            onPress={keepDrawing}
          />
        </Dialog>
      )}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  content: {position: 'absolute'},
  row: {flexDirection: 'row'},
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  addButton: {flexShrink: 1},
  pictureArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  locked: {pointerEvents: 'none'},
  sideColumn: {justifyContent: 'space-between', width: 290},
  footer: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  notice: {textAlign: 'center'},
});
