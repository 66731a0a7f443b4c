import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button, EmptyState, Sheet, Skeleton} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {spacing} from '../../../theme';
import {retryModel, selectActiveModel, useModelAssets} from '../../models';
import {useStructureIndex} from '../hooks/useStructureIndex';
import {IndexedSheet} from './IndexedSheet';

const SKELETON_DEPTHS = [0, 1, 2, 2, 1];

/** The hierarchy and the parts list of the active model. */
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
