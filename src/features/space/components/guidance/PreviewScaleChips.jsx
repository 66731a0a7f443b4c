import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {Chip, FloatingPanel} from '../../../../components';
import {radii, spacing} from '../../../../theme';
import {selectModel} from '../../../models';
import {useDisplayedScale, usePreviewModelId} from '../../hooks/usePreview';
import {SCALE_CHIPS} from '../../scales';

/** Sets the scale of the previewed model. A layout of several models has no common scale. */
export function PreviewScaleChips({space, isVertical = false}) {
  const {
    placement: {request},
    scaleControl,
    scene,
  } = space;
  const modelId = usePreviewModelId(scene);
  const model = useSelector(state => selectModel(state, modelId));
  const displayedScale = useDisplayedScale(scene, model);
  const isSingleModel = request.kind === 'model' || request.canChangeSurface;
  if (!model || !isSingleModel) {
    return null;
  }

  return (
    <FloatingPanel
      role="group"
      aria-label="Preview scale"
      style={[styles.panel, !isVertical && styles.row]}>
      {SCALE_CHIPS.map(({title, scale}) => (
        <Chip
          key={title}
          title={title}
          isSelected={scale === displayedScale}
          onPress={() =>
            scaleControl.changeScale(modelId, scale, {isLocked: true})
          }
          style={!isVertical && styles.rowChip}
        />
      ))}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.panel + spacing.xs,
  },
  row: {flexDirection: 'row'},
  rowChip: {flex: 1, paddingHorizontal: spacing.xs},
});
