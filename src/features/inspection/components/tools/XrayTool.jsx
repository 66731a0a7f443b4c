import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Chip} from '../../../../components';
import {
  selectCanEditLayout,
  selectModels,
  selectSelection,
  useModelAssets,
  viewStateApplied,
} from '../../../models';
import {xrayOverridden} from '../../inspectionSlice';
import {ControlRow, ToolLayout} from './ToolLayout';

/** Applies to every open model. A guest's choice stays on their own phone. */
function changeXray(isXray) {
  return (dispatch, getState) => {
    const models = selectModels(getState());
    if (selectCanEditLayout(getState())) {
      models.forEach(({id}) =>
        dispatch(viewStateApplied({modelId: id, viewState: {isXray}})),
      );
    } else {
      const matchesHost = models.every(
        ({viewState}) => viewState.isXray === isXray,
      );
      dispatch(xrayOverridden(matchesHost ? null : isXray));
    }
  };
}

export function XrayTool({model}) {
  const dispatch = useDispatch();
  const {isXray} = model.viewState;
  const selection = useSelector(selectSelection);
  const selectedName = useModelAssets(selection?.modelId)?.partTree.getNode(
    selection.partId,
  )?.name;
  return (
    <ToolLayout
      title={isXray ? 'X-ray is on' : 'See what is inside'}
      detail={
        selectedName
          ? `${selectedName} stays solid`
          : 'Tap a part to keep it solid'
      }>
      <ControlRow>
        <Chip
          title="Solid"
          icon="cube"
          isSelected={!isXray}
          onPress={() => dispatch(changeXray(false))}
          style={styles.chip}
        />
        <Chip
          title="See-through"
          icon="cube-outline"
          isSelected={isXray}
          onPress={() => dispatch(changeXray(true))}
          style={styles.chip}
        />
      </ControlRow>
    </ToolLayout>
  );
}

const styles = StyleSheet.create({chip: {flex: 1}});
