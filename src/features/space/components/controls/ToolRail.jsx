import {ScrollView, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {FloatingPanel, RailButton} from '../../../../components';
import {spacing} from '../../../../theme';
import {selectCanEditLayout, useUndoToast} from '../../../models';
import {PinButton} from '../../../pins';
import {RAIL_WIDTH} from '../../controlSizes';
import {resetDisplayedModel} from '../../layoutThunks';

// Three buttons.
const MIN_RAIL_HEIGHT = 154;

/** It scrolls within `availableHeight`, and is hidden if that is too small. */
export function ToolRail({space, availableHeight}) {
  const {controller, isArSupported, layers, model, scene, viewMode} = space;
  const dispatch = useDispatch();
  const showUndoToast = useUndoToast();
  const canEditLayout = useSelector(selectCanEditLayout);
  const isHidden = availableHeight < MIN_RAIL_HEIGHT;
  const isAr = viewMode === 'ar';

  function handleReset() {
    controller.releaseAttachment();
    scene.fitOrbit();
    dispatch(resetDisplayedModel(model.id));
    showUndoToast(model.id, {
      icon: 'restore',
      message: 'All parts are back in place.',
    });
  }

  return (
    <FloatingPanel
      role="toolbar"
      aria-hidden={isHidden}
      style={[
        styles.rail,
        isHidden ? styles.hidden : {maxHeight: availableHeight},
      ]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.buttons}>
        {isArSupported && (
          <RailButton
            icon={isAr ? 'cube-outline' : 'cube-scan'}
            title={isAr ? '3D' : 'Room'}
            aria-label={isAr ? 'View in 3D' : 'View in the room'}
            onPress={() => space.setViewMode(isAr ? '3d' : 'ar')}
          />
        )}
        {isAr && canEditLayout && (
          <PinButton
            scene={scene}
            onUseCorners={() => layers.pushPanel('corners')}
          />
        )}
        <RailButton
          icon="ruler"
          title="Tools"
          isSelected={layers.isInspecting}
          onPress={() => layers.togglePanel('tools')}
        />
        <RailButton
          icon="camera-outline"
          title="Views"
          onPress={() => layers.openSheet('views')}
        />
        {canEditLayout && (
          <RailButton icon="restore" title="Reset" onPress={handleReset} />
        )}
      </ScrollView>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  rail: {width: RAIL_WIDTH, overflow: 'hidden'},
  buttons: {paddingVertical: spacing.xs},
  hidden: {height: 0, opacity: 0, pointerEvents: 'none'},
});
