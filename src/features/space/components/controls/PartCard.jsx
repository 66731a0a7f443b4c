import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  AppText,
  FloatingPanel,
  Icon,
  IconButton,
  Touchable,
} from '../../../../components';
import {spacing} from '../../../../theme';
import {
  isolatePart,
  resetPartTransform,
  selectCanEditLayout,
  selectionChanged,
  setPartVisibility,
  useModelAssets,
  useUndoToast,
  viewStateApplied,
} from '../../../models';
import {formatCount, formatSize, selectUnits} from '../../../preferences';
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

function VisibilityButtons({model, node, partTree}) {
  const dispatch = useDispatch();
  const showUndoToast = useUndoToast();
  const {hiddenPartIds, cadHiddenPartIds} = model.viewState;
  const target = {modelId: model.id, partId: node.id};
  const {partStart, partEnd} = node;
  const otherPartCount = partTree.partCount - (partEnd - partStart);
  const isIsolated = useMemo(
    () =>
      partTree
        .collectPartIndices(hiddenPartIds)
        .filter(partIndex => partIndex < partStart || partIndex >= partEnd)
        .length >= otherPartCount,
    [hiddenPartIds, otherPartCount, partEnd, partStart, partTree],
  );
  if (otherPartCount === 0) {
    return null;
  }

  function hidePart() {
    dispatch(
      setPartVisibility({...target, isVisible: false, isUndoable: true}),
    );
    dispatch(selectionChanged(null));
    showUndoToast(model.id, {
      icon: 'eye-off-outline',
      message: `${node.name} is hidden.`,
    });
  }

  function toggleIsolation() {
    if (isIsolated) {
      dispatch(
        viewStateApplied({
          modelId: model.id,
          viewState: {hiddenPartIds: cadHiddenPartIds},
        }),
      );
    } else {
      dispatch(isolatePart(target));
    }
  }

  return (
    <>
      <IconButton icon="eye-off-outline" label="Hide" onPress={hidePart} />
      <IconButton
        icon="select-search"
        label={isIsolated ? 'Show all parts' : 'Isolate'}
        isActive={isIsolated}
        onPress={toggleIsolation}
      />
    </>
  );
}

/** Names the selected part or assembly, and holds its actions. */
export function PartCard({model, partId, onOpenSheet}) {
  const dispatch = useDispatch();
  const units = useSelector(selectUnits);
  const canEditLayout = useSelector(selectCanEditLayout);
  const assets = useModelAssets(model.id);
  const node = assets?.partTree.getNode(partId);
  if (!node) {
    return null;
  }
  const isPart = node.kind === 'part';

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
            {describeNode(node, assets, units)}
          </AppText>
        </Touchable>
        {canEditLayout && (
          <VisibilityButtons
            model={model}
            node={node}
            partTree={assets.partTree}
          />
        )}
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
