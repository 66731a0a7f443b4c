import {useCallback, useMemo} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {AppText, SceneMarker, Touchable} from '../../../components';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {selectActiveModel} from '../../models';
import {selectFocusedCommentId} from '../commentsSlice';
import {useThreads} from '../hooks/useThreads';
import {revealAttachedPart} from '../revealAttachedPart';
import {listMarkedComments} from './listMarkedComments';

// Markers alone are not worth a CAD call each time the app comes to the front.
const STALE_TIME_MS = 10 * 60_000;

/** Numbered markers on the active model. `onPress` opens the Comments sheet. */
export function CommentMarkers({scene, onPress}) {
  const modelId = useSelector(state => selectActiveModel(state)?.id);
  const elementRef = useSelector(state => selectActiveModel(state)?.elementRef);
  return elementRef ? (
    <ModelMarkers
      scene={scene}
      modelId={modelId}
      elementRef={elementRef}
      onPress={onPress}
    />
  ) : null;
}

function ModelMarkers({elementRef: {documentId, elementId}, ...markerProps}) {
  const {threads} = useThreads(documentId, {staleTimeMs: STALE_TIME_MS});
  const markedComments = useMemo(
    () => listMarkedComments(threads, elementId),
    [threads, elementId],
  );
  return markedComments.map(comment => (
    <CommentMarker key={comment.id} comment={comment} {...markerProps} />
  ));
}

function CommentMarker({scene, modelId, comment, onPress}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {id, markerNumber, partId, partName, partPoint} = comment;
  const isFocused = useSelector(state => selectFocusedCommentId(state) === id);
  const getWorldPoint = useCallback(
    () => scene.getPartWorldPoint({modelId, partId, partPoint}),
    [scene, modelId, partId, partPoint],
  );

  function handlePress() {
    dispatch(revealAttachedPart(comment, {isFramed: false}));
    onPress();
  }

  return (
    <SceneMarker scene={scene} getWorldPoint={getWorldPoint}>
      <Touchable
        aria-label={`Comment ${markerNumber} on ${partName}`}
        onPress={handlePress}
        style={styles.target}>
        <View style={[styles.disc, isFocused && styles.focusedDisc]}>
          <AppText
            variant="secondary"
            color={isFocused ? 'comment' : 'onComment'}
            allowFontScaling={false}
            style={styles.number}>
            {markerNumber}
          </AppText>
        </View>
      </Touchable>
    </SceneMarker>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {padding: spacing.sm},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    height: 28,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.onComment,
    backgroundColor: colors.comment,
    boxShadow: `0 1px 4px ${colors.background}`,
  },
  focusedDisc: {borderColor: colors.comment, backgroundColor: colors.onComment},
  number: {fontWeight: '700'},
}));
