import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import {FloatingPanel, TouchBlocker} from '../../../../components';
import {spacing} from '../../../../theme';
import {useModelAssets} from '../../../models';
import {TOP_BAR_HEIGHT} from '../../controlSizes';
import {useControlInsets} from '../../hooks/useControlInsets';
import {useModelPosition} from '../../hooks/useModelPosition';
import {PositionControls} from './PositionControls';
import {TurnControls} from './TurnControls';

function PanelContent({space, batchedModel}) {
  const modelPosition = useModelPosition(space, batchedModel);
  const Controls =
    space.layers.panelName === 'turn' ? TurnControls : PositionControls;
  return <Controls space={space} modelPosition={modelPosition} />;
}

/** Position, or its Turn page, in the dock's place. It acts on the active model. */
export function PositionPanel({space}) {
  const {id, placement} = space.model;
  const batchedModel = useModelAssets(id)?.batchedModel;
  const {top, bottom} = useControlInsets();
  const maxHeight =
    useWindowDimensions().height - top - TOP_BAR_HEIGHT - bottom;
  if (!batchedModel || !placement.offset) {
    return null;
  }

  return (
    <FloatingPanel role="group" aria-label="Position panel">
      <ScrollView
        alwaysBounceVertical={false}
        // Touches in a field's dialog reach this ancestor, which would swallow the first.
        keyboardShouldPersistTaps="handled"
        style={{maxHeight}}
        contentContainerStyle={styles.content}>
        <PanelContent key={id} space={space} batchedModel={batchedModel} />
      </ScrollView>
      <TouchBlocker key={space.layers.panelName} />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, padding: spacing.md, paddingTop: 10},
});
