import {useEffect, useRef, useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import {findNearestFaceName, projectCubeFaces} from '../../../../engine/scene';
import {CUBE_SIDE_POINTS, CubeFace} from './CubeFace';
import {VIEW_TITLES} from './viewTitles';

// Each visible face also takes the touches beside it, out to this size.
const TOUCH_SIDE_POINTS = 92;
const MIN_HEAD_ON_FACING = 0.9999;

const ACCESSIBILITY_ACTIONS = [
  {name: 'activate'},
  ...Object.entries(VIEW_TITLES).map(([name, title]) => ({
    name,
    label: `${title} view`,
  })),
];

const getFaces = scene => projectCubeFaces(scene.getModelToViewQuaternion());

/** A shared value with the cube's faces, which follows the camera without React renders. */
function useCubeFaces(scene) {
  const faces = useSharedValue(getFaces(scene));
  useEffect(() => {
    let drawnQuaternion = null;
    const unsubscribe = scene.subscribeToFrames(() => {
      const quaternion = scene.getModelToViewQuaternion();
      if (!drawnQuaternion?.equals(quaternion)) {
        drawnQuaternion = quaternion;
        faces.set(projectCubeFaces(quaternion));
      }
    });
    scene.requestFrame();
    return unsubscribe;
  }, [faces, scene]);
  return faces;
}

/** Shows the active model's CAD axes. A face that already hides all others opens the menu. */
export function ViewCube({scene, onSelectView, onOpenMenu}) {
  const faces = useCubeFaces(scene);
  const [touchedViewName, setTouchedViewName] = useState(null);
  // After a quick tap, onPress runs before the state above has changed.
  const touchedViewNameRef = useRef(null);

  function handlePressIn({nativeEvent: {locationX, locationY}}) {
    touchedViewNameRef.current = findNearestFaceName(getFaces(scene), {
      x: (locationX - TOUCH_SIDE_POINTS / 2) / CUBE_SIDE_POINTS,
      y: (locationY - TOUCH_SIDE_POINTS / 2) / CUBE_SIDE_POINTS,
    });
    setTouchedViewName(touchedViewNameRef.current);
  }

  function handlePress() {
    const viewName = touchedViewNameRef.current;
    if (getFaces(scene)[viewName]?.facing < MIN_HEAD_ON_FACING) {
      onSelectView(viewName);
    } else {
      onOpenMenu();
    }
  }

  function handleAccessibilityAction({nativeEvent: {actionName}}) {
    if (actionName === 'activate') {
      onOpenMenu();
    } else {
      onSelectView(actionName);
    }
  }

  return (
    <Pressable
      role="button"
      aria-label="View cube"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={styles.cube}>
      {({pressed}) =>
        Object.keys(VIEW_TITLES).map(viewName => (
          <CubeFace
            key={viewName}
            faces={faces}
            viewName={viewName}
            isPressed={pressed && viewName === touchedViewName}
          />
        ))
      }
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cube: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_SIDE_POINTS,
    height: TOUCH_SIDE_POINTS,
  },
});
