import {useCallback} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Vector3} from 'three';

import {AppText, Icon, SceneMarker} from '../../../components';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {SceneTag} from '../../inspection';
import {selectOrigin} from '../../models';
import {awayStyle} from '../awayStyle';
import {selectFollowedUserId, selectPresence} from '../state/sessionSlice';
import {useSmoothedPoint} from './useSmoothedPoint';

const HALO_SIZE = 32;
const DOT_SIZE = 18;
const MAX_NAME_WIDTH = 124;
// A nearer viewpoint would sweep across the screen with every small movement.
const MIN_VIEWPOINT_DISTANCE_METERS = 0.15;

/** Shows what one participant points at and where they stand. */
export function ParticipantMarkers({scene, poseMessageCache, participant}) {
  const {userId} = participant;
  const isAway = useSelector(state => selectPresence(state, userId)?.isAway);
  const isFollowed = useSelector(selectFollowedUserId) === userId;
  const hasOrigin = useSelector(selectOrigin) !== null;

  const getPointerPoint = useCallback(() => {
    const {modelId, partId, pointer} =
      poseMessageCache.getMessage(userId) ?? {};
    if (!pointer) {
      return null;
    }
    const partPoint = [pointer.x, pointer.y, pointer.z];
    return scene.getPartWorldPoint({modelId, partId, partPoint}, new Vector3());
  }, [poseMessageCache, scene, userId]);

  const getViewpointPoint = useCallback(() => {
    const viewpoint = poseMessageCache.getMessage(userId)?.viewpoint;
    if (!viewpoint || (scene.getViewMode() === 'ar' && !hasOrigin)) {
      return null;
    }
    const worldPoint = new Vector3(...viewpoint.position).applyMatrix4(
      scene.getSpaceToWorldMatrix(),
    );
    const distanceMeters = worldPoint.distanceTo(scene.getCamera().position);
    return distanceMeters > MIN_VIEWPOINT_DISTANCE_METERS ? worldPoint : null;
  }, [hasOrigin, poseMessageCache, scene, userId]);

  const getSmoothedPointer = useSmoothedPoint(scene, getPointerPoint);
  const getSmoothedViewpoint = useSmoothedPoint(scene, getViewpointPoint);

  return (
    <>
      <SceneMarker scene={scene} getWorldPoint={getSmoothedPointer}>
        <Pointer participant={participant} isAway={isAway} />
      </SceneMarker>
      <SceneTag scene={scene} getWorldPoint={getSmoothedPointer}>
        <PointerName participant={participant} isAway={isAway} />
      </SceneTag>
      {!isFollowed && (
        <SceneTag scene={scene} getWorldPoint={getSmoothedViewpoint}>
          <ViewpointTag participant={participant} isAway={isAway} />
        </SceneTag>
      )}
    </>
  );
}

function Pointer({participant: {displayName, color}, isAway}) {
  const styles = useStyles();
  const fill = {backgroundColor: color};
  return (
    <View
      accessible
      role="img"
      aria-label={`Pointer of ${displayName}`}
      style={[styles.pointer, isAway && awayStyle]}>
      <View style={[styles.halo, fill]} />
      <View style={[styles.dot, fill]} />
    </View>
  );
}

function PointerName({participant: {displayName, color}, isAway}) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.namePill, {backgroundColor: color}, isAway && awayStyle]}>
      <AppText
        variant="label"
        color="onPrimary"
        numberOfLines={1}
        style={styles.pointerName}>
        {displayName}
      </AppText>
    </View>
  );
}

function ViewpointTag({participant: {displayName, color}, isAway}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Viewpoint of ${displayName}`}
      style={[styles.viewpoint, {borderColor: color}, isAway && awayStyle]}>
      <Icon name="eye-outline" size={16} color={color} />
      <AppText variant="label" numberOfLines={1} style={styles.viewpointName}>
        {displayName}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pointer: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HALO_SIZE,
    height: HALO_SIZE,
    pointerEvents: 'none',
  },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radii.pill,
    opacity: 0.35,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.thumb,
  },
  namePill: {
    maxWidth: MAX_NAME_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  pointerName: {fontSize: 12, fontWeight: '700'},
  viewpoint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radii.pill,
    backgroundColor: colors.floatingPanel,
    pointerEvents: 'none',
  },
  viewpointName: {maxWidth: MAX_NAME_WIDTH},
}));
