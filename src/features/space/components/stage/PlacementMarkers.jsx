import {useCallback} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {AppText, FloatingPanel, SceneMarker} from '../../../../components';
import {FULL_SCALE} from '../../../../engine/placement';
import {createThemedStyles, radii, spacing} from '../../../../theme';
import {formatModelSize, selectModel} from '../../../models';
import {formatScale, selectUnits} from '../../../preferences';
import {useDisplayedScale, usePreviewModelId} from '../../hooks/usePreview';

/** The size of the previewed model, at the front of its footprint. */
export function PreviewSizeMarker({scene}) {
  const styles = useStyles();
  const units = useSelector(selectUnits);
  const modelId = usePreviewModelId(scene);
  const model = useSelector(state => selectModel(state, modelId));
  const scale = useDisplayedScale(scene, model);
  const getWorldPoint = useCallback(
    () => scene.getFootprintWorldPoint(modelId),
    [modelId, scene],
  );
  if (!model?.sizeMeters) {
    return null;
  }

  const size = formatModelSize(model, units);
  return (
    <SceneMarker scene={scene} getWorldPoint={getWorldPoint}>
      <FloatingPanel style={styles.size}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={1.2}
          style={styles.sizeText}>
          {scale === FULL_SCALE ? size : `${size} at ${formatScale(scale)}`}
        </AppText>
      </FloatingPanel>
    </SceneMarker>
  );
}

/** The first of the two points that mark a wall. */
export function WallPointMarker({scene, worldPoint}) {
  const styles = useStyles();
  const getWorldPoint = useCallback(() => worldPoint, [worldPoint]);
  return (
    <SceneMarker scene={scene} getWorldPoint={getWorldPoint}>
      <View style={styles.wallPoint} />
    </SceneMarker>
  );
}

const useStyles = createThemedStyles(colors => ({
  size: {
    marginTop: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
  sizeText: {fontSize: 13},
  wallPoint: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.thumb,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
