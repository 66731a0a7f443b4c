import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button, EmptyState, Sheet, Skeleton} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {spacing} from '../../../theme';
import {
  retryModel,
  selectActiveModel,
  selectSelection,
  useModelAssets,
} from '../../models';
import {useHiddenParts} from '../hooks/useHiddenParts';
import {useStructureIndex} from '../hooks/useStructureIndex';
import {useStructureRows} from '../hooks/useStructureRows';
import {formatSummary} from '../structureText';
import {StructureTree} from './StructureTree';

const SKELETON_DEPTHS = [0, 1, 2, 2, 1];

/** The hierarchy of the active model. */
export function StructureSheet({onClose}) {
  const model = useSelector(selectActiveModel);
  const assets = useModelAssets(model?.id);
  if (assets) {
    return (
      <LoadedSheet
        key={model.id}
        model={model}
        assets={assets}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Structure" onClose={onClose}>
      {model?.state === 'failed' ? (
        <LoadFailure model={model} />
      ) : (
        <LoadingRows />
      )}
    </Sheet>
  );
}

// Indexing takes a few frames at most. A placeholder sheet would start to slide
// in, and its replacement would then start again.
function LoadedSheet(props) {
  const structureIndex = useStructureIndex(props.assets.partTree);
  return (
    structureIndex && (
      <IndexedSheet structureIndex={structureIndex} {...props} />
    )
  );
}

function IndexedSheet({model, structureIndex, assets, onClose}) {
  const {partTree} = structureIndex;
  const selection = useSelector(selectSelection);
  const selectedNodeId =
    selection?.modelId === model.id ? selection.partId : null;
  const rows = useStructureRows(structureIndex, selectedNodeId);
  const hiddenParts = useHiddenParts(partTree, model.viewState.hiddenPartIds);
  const detail = formatSummary({
    partCount: partTree.partCount,
    matchedPartCount: rows.isFiltered ? rows.matchedPartCount : null,
    hiddenPartCount: hiddenParts.hiddenPartCount,
  });
  return (
    <Sheet title="Structure" detail={detail} onClose={onClose}>
      <StructureTree
        model={model}
        partTree={partTree}
        assets={assets}
        rows={rows}
        hiddenParts={hiddenParts}
        selectedNodeId={selectedNodeId}
      />
    </Sheet>
  );
}

function LoadFailure({model}) {
  const dispatch = useDispatch();
  return (
    <EmptyState
      isCompact
      icon="file-tree-outline"
      title="No structure to show"
      message={getErrorMessage({code: model.errorCode})}>
      <Button
        title="Retry"
        variant="secondary"
        onPress={() => dispatch(retryModel(model.id))}
      />
    </EmptyState>
  );
}

function LoadingRows() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the structure"
      style={styles.skeletons}>
      {SKELETON_DEPTHS.map((depth, index) => (
        <Skeleton
          key={index}
          style={[styles.skeleton, {marginLeft: depth * spacing.xl}]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: {gap: spacing.md, paddingHorizontal: spacing.lg},
  skeleton: {height: 32},
});
