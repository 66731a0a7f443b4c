import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText, IconButton} from '../../../components';
import {selectionChanged} from '../../models';
import {formatCount, formatInteger} from '../../preferences';
import {AddPartsButton, VisibilityButtons} from './SelectionButtons';

/** The number of selected parts and the actions on all of them, for a row container. */
export function SelectionActions({model, partTree, selection, hasTitles}) {
  const dispatch = useDispatch();
  const {partIds, isAdding, isFramed} = selection;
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
        {isAdding && (
          <AppText variant="label" color="secondaryLabel">
            Tap to add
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
