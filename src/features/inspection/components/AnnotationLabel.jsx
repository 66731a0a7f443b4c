import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, SceneMarker} from '../../../components';
import {getAnchorsMidpoint} from '../../../engine/inspection';
import {radii} from '../../../theme';

// In points. A label floats above what it measures, so as not to cover it.
export const LABEL_LAYOUT = {
  height: 26,
  paddingX: 10,
  offsetY: -32,
  fontSize: 14,
};

export function AnnotationLabel({scene, annotation: {label, color, anchors}}) {
  const getWorldPoint = useCallback(
    () => getAnchorsMidpoint(scene, anchors),
    [anchors, scene],
  );
  return (
    <SceneMarker scene={scene} getWorldPoint={getWorldPoint}>
      <View role="note" style={[styles.pill, {backgroundColor: color}]}>
        <AppText
          variant="readout"
          color="onPrimary"
          maxFontSizeMultiplier={1.2}
          style={styles.text}>
          {label}
        </AppText>
      </View>
    </SceneMarker>
  );
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    minHeight: LABEL_LAYOUT.height,
    paddingHorizontal: LABEL_LAYOUT.paddingX,
    borderRadius: radii.pill,
    boxShadow: '0 2px 6px rgba(0,0,0,0.35)',
    transform: [{translateY: LABEL_LAYOUT.offsetY}],
    pointerEvents: 'none',
  },
  text: {fontSize: LABEL_LAYOUT.fontSize, lineHeight: 20},
});
