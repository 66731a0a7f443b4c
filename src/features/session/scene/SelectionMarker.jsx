import {useCallback, useEffect, useMemo} from 'react';
import {View} from 'react-native';

import {AppText, Icon} from '../../../components';
import {showPartDots} from '../../../engine/scene';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {SceneTag} from '../../inspection';
import {useModelAssets} from '../../models';
import {formatCount} from '../../preferences';

const MAX_TEXT_WIDTH = 180;

/** A tint does not show on a small or enclosed part, and the tag locates only one. */
function useSelectionDots(scene, {participant: {color}, modelId, partIds}) {
  useEffect(() => {
    if (partIds.length > 1) {
      return showPartDots(scene, {modelId, partIds, color});
    }
  }, [color, modelId, partIds, scene]);
}

/** Names what another participant has selected, which the scene tints in their colour. */
export function SelectionMarker({scene, selection}) {
  const {participant, modelId, partIds} = selection;
  const styles = useStyles();
  useSelectionDots(scene, selection);
  const partTree = useModelAssets(modelId)?.partTree;
  const partIndices = useMemo(
    () => partTree?.collectPartIndices(partIds) ?? [],
    [partIds, partTree],
  );
  const getWorldPoint = useCallback(() => {
    const batchedModel = scene.getBatchedModel(modelId);
    const partIndex = partIndices.find(
      index => batchedModel && !batchedModel.isPartHidden(index),
    );
    return partIndex === undefined
      ? null
      : scene.getPartWorldPoint({
          modelId,
          partId: partTree.getPartId(partIndex),
        });
  }, [modelId, partIndices, partTree, scene]);
  if (partIndices.length === 0) {
    return null;
  }
  const name =
    partIds.length === 1
      ? partTree.getNode(partIds[0]).name
      : formatCount(partIndices.length, 'part');
  return (
    <SceneTag scene={scene} getWorldPoint={getWorldPoint}>
      <View
        accessible
        role="img"
        aria-label={`${participant.displayName} selected ${name}`}
        style={[styles.tag, {borderColor: participant.color}]}>
        <Icon name="cursor-default-click" size={14} color={participant.color} />
        <AppText variant="label" numberOfLines={1} style={styles.text}>
          {name}
        </AppText>
      </View>
    </SceneTag>
  );
}

const useStyles = createThemedStyles(colors => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1.5,
    borderRadius: radii.pill,
    backgroundColor: colors.floatingPanel,
  },
  text: {maxWidth: MAX_TEXT_WIDTH},
}));
