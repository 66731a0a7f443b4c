import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {Chip, FloatingPanel} from '../../../../components';
import {radii, spacing} from '../../../../theme';
import {selectModel} from '../../../models';
import {useDisplayedScale, usePreviewModelId} from '../../hooks/usePreview';
import {SCALE_CHIPS} from '../../scales';

/** Sets the scale of the previewed model. A layout of several models has no common scale. */
export function PreviewScaleChips({scene, request, scaleControl}) {
  const modelId = usePreviewModelId(scene);
  const model = useSelector(state => selectModel(state, modelId));
  const displayedScale = useDisplayedScale(scene, model);
  const isSingleModel = request.kind === 'model' || request.canChangeSurface;
  if (!model || !isSingleModel) {
    return null;
  }

  return (
    <FloatingPanel role="group" aria-label="Preview scale" style={styles.panel}>
      {SCALE_CHIPS.map(({title, scale}) => (
        <Chip
          key={title}
          title={title}
          isSelected={scale === displayedScale}
          onPress={() =>
            scaleControl.changeScale(modelId, scale, {isLocked: true})
          }
          style={styles.chip}
        />
      ))}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  chip: {flex: 1, paddingHorizontal: spacing.xs},
});
