import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  AppText,
  FloatingPanel,
  Icon,
  IconButton,
  Touchable,
  useIsNarrowLayout,
} from '../../../../components';
import {spacing} from '../../../../theme';
import {
  resetPartTransform,
  selectCanEditLayout,
  useModelAssets,
} from '../../../models';
import {formatCount, formatSize, selectUnits} from '../../../preferences';
import {
  AddPartsButton,
  SelectionActions,
  VisibilityButtons,
} from '../../../structure';
import {FloatingButton} from '../FloatingButton';

function describeNode(
  {kind, partStart, partEnd},
  {batchedModel, missingPartIndices},
  units,
) {
  if (kind === 'assembly') {
    return `Assembly · ${formatCount(partEnd - partStart, 'part')}`;
  }
  const geometry = batchedModel.getPartGeometry(partStart);
  if (!geometry) {
    return missingPartIndices.includes(partStart)
      ? 'Not downloaded yet'
      : 'Could not be loaded';
  }
  const {boundsMin, boundsMax} = geometry;
  return formatSize(
    [0, 1, 2].map(axis => boundsMax[axis] - boundsMin[axis]),
    units,
  );
}

/** Names the selected part or assembly, or counts several, and holds their actions. */
export function PartCard({model, selection, onOpenSheet}) {
  const dispatch = useDispatch();
  const units = useSelector(selectUnits);
  const canEditLayout = useSelector(selectCanEditLayout);
  const assets = useModelAssets(model.id);
  const isNarrow = useIsNarrowLayout();
  const {partId, partIds, isAdding} = selection;
  if (assets && (isAdding || partIds.length > 1)) {
    return (
      <FloatingPanel
        role="group"
        aria-label="Selection"
        style={[styles.card, styles.selectionCard]}>
        <SelectionActions
          model={model}
          partTree={assets.partTree}
          selection={selection}
        />
      </FloatingPanel>
    );
  }
  const node = assets?.partTree.getNode(partId);
  if (!node) {
    return null;
  }
  const isPart = node.kind === 'part';
  const description = describeNode(node, assets, units);

  return (
    <>
      {canEditLayout && partId in model.viewState.partTransforms && (
        <FloatingButton
          icon="arrow-u-left-top"
          title="Put back"
          onPress={() =>
            dispatch(resetPartTransform({modelId: model.id, partId}))
          }
        />
      )}
      <FloatingPanel
        role="group"
        aria-label="Selected part"
        style={styles.card}>
        <Touchable
          aria-label={`Details of ${node.name}`}
          aria-valuetext={description}
          disabled={!isPart}
          onPress={() => onOpenSheet('partDetails')}
          style={styles.summary}>
          <View style={styles.nameRow}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {node.name}
            </AppText>
            {isPart && (
              <Icon
                name="information-outline"
                size={16}
                color="secondaryLabel"
              />
            )}
          </View>
          <AppText variant="secondary" color="secondaryLabel" numberOfLines={1}>
            {description}
          </AppText>
        </Touchable>
        {!isNarrow && <AddPartsButton selection={selection} />}
        <VisibilityButtons
          model={model}
          partTree={assets.partTree}
          partIds={partIds}
          hiddenMessage={`${node.name} is hidden.`}
        />
        <IconButton
          icon="comment-plus-outline"
          label="Comment on this part"
          onPress={() => onOpenSheet('comments')}
        />
      </FloatingPanel>
    </>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm},
  selectionCard: {paddingLeft: spacing.lg, paddingVertical: spacing.sm},
  summary: {
    flex: 1,
    paddingLeft: spacing.lg,
    paddingVertical: 10,
    // An assembly has no details, but its name must not look disabled.
    opacity: 1,
  },
  nameRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  name: {flexShrink: 1},
});
