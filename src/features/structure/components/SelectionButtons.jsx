import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button, IconButton} from '../../../components';
import {spacing} from '../../../theme';
import {
  createPartFlags,
  isolateParts,
  selectCanEditLayout,
  selectionChanged,
  setPartVisibility,
  useUndoToast,
  viewStateApplied,
} from '../../models';

/** Switches whether a tap adds to `selection` or replaces it. */
export function AddPartsButton({selection}) {
  const dispatch = useDispatch();
  const {isAdding} = selection;
  return (
    <IconButton
      icon={isAdding ? 'check' : 'plus-box-multiple-outline'}
      label={isAdding ? 'Stop adding parts' : 'Add more parts'}
      isActive={isAdding}
      onPress={() =>
        dispatch(
          selectionChanged({
            ...selection,
            isAdding: !isAdding,
            isFramed: false,
          }),
        )
      }
    />
  );
}

function ActionButton({title, label, isActive, ...props}) {
  return title ? (
    <Button
      title={title}
      aria-label={label}
      variant={isActive ? 'tinted' : 'secondary'}
      isCompact
      style={styles.titledButton}
      {...props}
    />
  ) : (
    <IconButton label={label} isActive={isActive} {...props} />
  );
}

/** Hides, shows or isolates `partIds`. `hiddenMessage` is the text of the Undo toast. */
export function VisibilityButtons({
  model,
  partTree,
  partIds,
  hiddenMessage,
  hasTitles = false,
}) {
  const dispatch = useDispatch();
  const showUndoToast = useUndoToast();
  const canEditLayout = useSelector(selectCanEditLayout);
  const {hiddenPartIds, cadHiddenPartIds} = model.viewState;
  const target = {modelId: model.id, partIds};
  const {hasOtherParts, isHidden, isIsolated} = useMemo(() => {
    const selectedFlags = createPartFlags(partTree, partIds);
    const hiddenFlags = createPartFlags(partTree, hiddenPartIds);
    return {
      hasOtherParts: selectedFlags.includes(0),
      isHidden: selectedFlags.every(
        (flag, partIndex) => !flag || hiddenFlags[partIndex],
      ),
      isIsolated: selectedFlags.every(
        (flag, partIndex) => flag !== hiddenFlags[partIndex],
      ),
    };
  }, [hiddenPartIds, partIds, partTree]);
  if (!canEditLayout || !hasOtherParts) {
    return null;
  }

  function hideParts() {
    dispatch(
      setPartVisibility({...target, isVisible: false, isUndoable: true}),
    );
    dispatch(selectionChanged(null));
    showUndoToast(model.id, {icon: 'eye-off-outline', message: hiddenMessage});
  }

  function showParts() {
    dispatch(setPartVisibility({...target, isVisible: true}));
  }

  function toggleIsolation() {
    dispatch(
      isIsolated
        ? viewStateApplied({
            modelId: model.id,
            viewState: {hiddenPartIds: cadHiddenPartIds},
          })
        : isolateParts(target),
    );
  }

  const visibilityLabel = isHidden ? 'Show' : 'Hide';
  return (
    <>
      <ActionButton
        icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
        title={hasTitles && visibilityLabel}
        label={visibilityLabel}
        onPress={isHidden ? showParts : hideParts}
      />
      <ActionButton
        icon="select-search"
        title={hasTitles && (isIsolated ? 'Show all' : 'Isolate')}
        label={isIsolated ? 'Show all parts' : 'Isolate'}
        isActive={isIsolated}
        onPress={toggleIsolation}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titledButton: {marginLeft: spacing.xs, paddingHorizontal: 10},
});
