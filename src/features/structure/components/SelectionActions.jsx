import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText, IconButton} from '../../../components';
import {selectionChanged} from '../../models';
import {formatCount, formatInteger} from '../../preferences';
import {AddPartsButton, VisibilityButtons} from './SelectionButtons';

function getHint({isAdding, isFramed}, {section}) {
  if (isAdding) {
    return 'Tap to add';
  }
  // Framing parts that the section cuts away leaves the view empty.
  return isFramed && section ? 'Section is on' : null;
}

/** The number of selected parts and the actions on all of them, for a row container. */
export function SelectionActions({model, partTree, selection, hasTitles}) {
  const dispatch = useDispatch();
  const {partIds, isFramed} = selection;
  const hint = getHint(selection, model.viewState);
  const partCount = useMemo(
    () => partTree.collectPartIndices(partIds).length,
    [partTree, partIds],
  );
  return (
    <>
      <View style={styles.summary}>
        <AppText variant="bodyStrong">
          {formatInteger(partCount)} selected
        </AppText>
        {hint && (
          <AppText variant="label" color="secondaryLabel">
            {hint}
          </AppText>
        )}
      </View>
      <AddPartsButton selection={selection} />
      <IconButton
        icon="image-filter-center-focus"
        label="Frame"
        isActive={isFramed}
        onPress={() =>
          dispatch(selectionChanged({...selection, isFramed: !isFramed}))
        }
      />
      <VisibilityButtons
        model={model}
        partTree={partTree}
        partIds={partIds}
        hiddenMessage={`${formatCount(partCount, 'part')} hidden.`}
        hasTitles={hasTitles}
      />
    </>
  );
}

const styles = StyleSheet.create({summary: {flex: 1}});
