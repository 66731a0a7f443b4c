import {useCallback} from 'react';
import {View} from 'react-native';

import {AppText, Icon} from '../../../components';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {SceneTag} from '../../inspection';
import {useModelAssets} from '../../models';
import {formatCount} from '../../preferences';

const MAX_TEXT_WIDTH = 180;

/** Names what another participant has selected, which the scene tints in their colour. */
export function SelectionMarker({scene, selection}) {
  const {participant, modelId, partIds} = selection;
  const styles = useStyles();
  const partTree = useModelAssets(modelId)?.partTree;
  const node = partTree?.getNode(partIds[0]);
  const hasParts = Boolean(node) && node.partEnd > node.partStart;
  const partId = hasParts ? partTree.getPartId(node.partStart) : null;
  const getWorldPoint = useCallback(
    () => scene.getPartWorldPoint({modelId, partId}),
    [modelId, partId, scene],
  );
  if (!hasParts) {
    return null;
  }

  const name =
    partIds.length === 1
      ? node.name
      : formatCount(partTree.collectPartIndices(partIds).length, 'part');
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
