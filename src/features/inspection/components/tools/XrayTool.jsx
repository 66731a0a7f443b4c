import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Chip} from '../../../../components';
import {selectSelection, useModelAssets} from '../../../models';
import {selectIsXray, xrayChanged} from '../../inspectionSlice';
import {ControlRow, ToolLayout} from './ToolLayout';

export function XrayTool() {
  const dispatch = useDispatch();
  const isXray = useSelector(selectIsXray);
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
          onPress={() => dispatch(xrayChanged(false))}
          style={styles.chip}
        />
        <Chip
          title="See-through"
          icon="cube-outline"
          isSelected={isXray}
          onPress={() => dispatch(xrayChanged(true))}
          style={styles.chip}
        />
      </ControlRow>
    </ToolLayout>
  );
}

const styles = StyleSheet.create({chip: {flex: 1}});
