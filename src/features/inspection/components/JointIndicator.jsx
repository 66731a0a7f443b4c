import {useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText, SceneMarker} from '../../../components';
import {
  AnnotationLines,
  getAnchorsMidpoint,
  subscribeToPartChanges,
} from '../../../engine/inspection';
import {createJointArrow} from '../../../engine/motion';
import {useTheme} from '../../../theme';
import {selectActiveModel} from '../../models';
import {selectUnits} from '../../preferences';
import {selectActiveJointId} from '../inspectionSlice';
import {LABEL_STYLE} from '../labels/layoutSceneLabels';
import {formatJointValue} from '../motion/jointText';

/** An arrow at the Motion tool's active joint, with that joint's value. */
export function JointIndicator({scene}) {
  const modelId = useSelector(selectActiveModel)?.id;
  const jointId = useSelector(selectActiveJointId);
  return (
    jointId && <JointArrow scene={scene} modelId={modelId} jointId={jointId} />
  );
}

function JointArrow({scene, modelId, jointId}) {
  const {colors} = useTheme();
  const units = useSelector(selectUnits);
  const [text, setText] = useState(null);
  const worldPointRef = useRef(null);
  const getWorldPoint = useCallback(() => {
    const worldPoint = worldPointRef.current;
    // The label would otherwise lie under the top bar.
    const minY = scene.getUncoveredArea().top + LABEL_STYLE.height;
    return worldPoint && scene.projectPoint(worldPoint).y > minY
      ? worldPoint
      : null;
  }, [scene]);

  useEffect(() => {
    const lines = new AnnotationLines();
    scene.add(lines);
    const unsubscribe = subscribeToPartChanges(scene, () => {
      const pose = scene.getMechanismPose(modelId);
      const joint = pose?.mechanism.joints.find(({id}) => id === jointId);
      const arrow = joint && createJointArrow(scene, modelId, pose, joint);
      lines.setAnnotations(
        scene,
        arrow ? [{color: colors.primary, anchors: [], outlines: [arrow]}] : [],
      );
      worldPointRef.current = arrow ? getAnchorsMidpoint(scene, [arrow]) : null;
      setText(
        joint && formatJointValue(joint, pose.getJointValue(joint), units),
      );
    });
    return () => {
      unsubscribe();
      lines.dispose();
      scene.requestFrame();
    };
  }, [colors.primary, jointId, modelId, scene, units]);

  return (
    <SceneMarker scene={scene} getWorldPoint={getWorldPoint}>
      <View aria-hidden style={[styles.label, {backgroundColor: colors.thumb}]}>
        <AppText
          variant="readout"
          color={LABEL_STYLE.inkColor}
          maxFontSizeMultiplier={1.15}
          style={styles.text}>
          {text}
        </AppText>
      </View>
    </SceneMarker>
  );
}

const styles = StyleSheet.create({
  label: {
    justifyContent: 'center',
    height: LABEL_STYLE.height,
    // Above the arrow.
    marginBottom: 2 * LABEL_STYLE.height,
    paddingHorizontal: LABEL_STYLE.paddingX,
    borderWidth: 1,
    borderRadius: LABEL_STYLE.radius,
    borderColor: LABEL_STYLE.inkColor,
    pointerEvents: 'none',
  },
  text: {fontSize: LABEL_STYLE.fontSize, lineHeight: 22},
});
