import {partition} from 'es-toolkit';
import {useMemo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {StatusChip} from '../../../../components';
import {getExplodedViewId} from '../../../../engine/explode';
import {spacing} from '../../../../theme';
import {
  selectDrawnModels,
  selectLeaderId,
  useIsPosed,
} from '../../../inspection';
import {
  getModelLabel,
  PartCountChip,
  selectCanEditLayout,
  useModelAssets,
  useUndoToast,
  viewStateApplied,
} from '../../../models';
import {formatInteger} from '../../../preferences';
import {ExplodedViewChip} from './ExplodedViewChip';
import {ExplodePlanningChip} from './ExplodePlanningChip';

/** A guest sees the state, but cannot clear it. */
function ClearableChip({title, icon, clearLabel, onClear}) {
  const clearProps = useSelector(selectCanEditLayout) && {
    'aria-label': `${title}. ${clearLabel}`,
    actionIcon: 'close',
    onPress: onClear,
  };
  return <StatusChip title={title} icon={icon} {...clearProps} />;
}

/** Parts that are hidden in CAD belong to the design, and are not counted. */
function useHiddenPartCount({id, viewState}) {
  const {hiddenPartIds, cadHiddenPartIds} = viewState;
  const partTree = useModelAssets(id)?.partTree;
  return useMemo(() => {
    if (!partTree) {
      return 0;
    }
    const cadIndices = new Set(partTree.collectPartIndices(cadHiddenPartIds));
    return partTree
      .collectPartIndices(hiddenPartIds)
      .filter(partIndex => !cadIndices.has(partIndex)).length;
  }, [cadHiddenPartIds, hiddenPartIds, partTree]);
}

function ModelChips({scene, model, isActive}) {
  const {id: modelId, elementRef, viewState} = model;
  const dispatch = useDispatch();
  const showUndoToast = useUndoToast();
  const hiddenPartCount = useHiddenPartCount(model);
  const isPosed = useIsPosed(model);
  // In Compare's overlay, the leader's chips stand for both models.
  const isLeader = useSelector(
    state => selectLeaderId(state, modelId) === modelId,
  );
  const suffix = isActive ? '' : ` · ${getModelLabel(elementRef)}`;

  function clearState(changes, message) {
    dispatch(viewStateApplied({modelId, viewState: changes, isUndoable: true}));
    showUndoToast(modelId, {icon: 'eye-outline', message});
  }

  return (
    <>
      {hiddenPartCount > 0 && (
        <ClearableChip
          title={`${formatInteger(hiddenPartCount)} hidden${suffix}`}
          icon="eye-off-outline"
          clearLabel="Show"
          onClear={() =>
            clearState(
              {hiddenPartIds: viewState.cadHiddenPartIds},
              'The hidden parts are back.',
            )
          }
        />
      )}
      {isLeader &&
        getExplodedViewId(viewState.explodeStyle) !== null &&
        viewState.explode > 0 && (
          <ExplodedViewChip model={model} titleSuffix={suffix} />
        )}
      <ExplodePlanningChip
        scene={scene}
        modelId={modelId}
        titleSuffix={suffix}
      />
      {isLeader && isPosed && (
        <ClearableChip
          title={`Joints moved${suffix}`}
          icon="cog-sync-outline"
          clearLabel="Put back"
          onClear={() =>
            clearState(
              {mateValues: {}, fixedPartIds: []},
              'The joints are back as in Onshape.',
            )
          }
        />
      )}
      {isLeader && viewState.section && (
        <ClearableChip
          title={`Section${suffix}`}
          icon="box-cutter"
          clearLabel="Turn off"
          onClear={() => clearState({section: null}, 'The section is off.')}
        />
      )}
      {viewState.isXray && (
        <ClearableChip
          title={`X-ray${suffix}`}
          icon="circle-opacity"
          clearLabel="Turn off"
          onClear={() => clearState({isXray: false}, 'X-ray is off.')}
        />
      )}
    </>
  );
}

/**
 * A chip for each state that hides or distorts a model. Those of other models
 * than the active `model` carry their model's name, and share one scrolling row so
 * that they cannot push the dock off the screen. Empty, it has no height.
 * With `onOpenPosition`, the first chip opens Position.
 */
export function StatusChips({scene, model: activeModel, onOpenPosition}) {
  const canEditLayout = useSelector(selectCanEditLayout);
  const isActive = model => model.id === activeModel.id;
  const [activeModels, otherModels] = partition(
    useSelector(selectDrawnModels),
    isActive,
  );
  const renderChips = model => (
    <ModelChips
      key={model.id}
      scene={scene}
      model={model}
      isActive={isActive(model)}
    />
  );
  return (
    <View style={styles.row}>
      {canEditLayout && onOpenPosition && (
        <StatusChip
          title="Position"
          icon="axis-arrow"
          onPress={onOpenPosition}
        />
      )}
      <PartCountChip model={activeModel} />
      {activeModels.map(renderChips)}
      {otherModels.length > 0 && (
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.scrollingRow}>
          {otherModels.map(renderChips)}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    // A chip's touch target already reaches this far beyond its outline.
    marginVertical: -spacing.xs,
    pointerEvents: 'box-none',
  },
  scroller: {flexGrow: 0, maxWidth: '100%'},
  scrollingRow: {gap: spacing.sm},
});
