import {
  ViroARImageMarker,
  ViroARScene,
  ViroARSceneNavigator,
} from '@reactvision/react-viro';
import {useKeepAwake} from 'expo-keep-awake';
import {
  useEffect,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';

/** Shows the camera image and draws nothing else. */
export function ViroCameraView({
  session,
  imageTargets,
  centerHits,
  cameraLock,
  onUnmount,
}) {
  const [hasLock, setHasLock] = useState(false);
  useEffect(() => cameraLock.acquireLock(() => setHasLock(true)), [cameraLock]);
  useEffect(() => onUnmount, [onUnmount]);
  // Viro turns iOS auto-lock off and leaves it so. This hook's cleanup restores it.
  useKeepAwake();

  function handleLayout({nativeEvent: {layout}}) {
    session.setViewSize({
      widthPixels: PixelRatio.getPixelSizeForLayoutSize(layout.width),
      heightPixels: PixelRatio.getPixelSizeForLayoutSize(layout.height),
    });
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      {hasLock && (
        <ViroARSceneNavigator
          initialScene={{
            scene: TrackingScene,
            passProps: {session, imageTargets, centerHits},
          }}
          // The default is ReactVision's cloud, regardless of the config plugin.
          provider="none"
          autofocus
          // For hits on objects that are not planes. Changing it would pause ARCore.
          depthEnabled
          // ARKit's maximum, since an earlier pin's photo stays in the session.
          numberOfTrackedImages={4}
          hdrEnabled={false}
          pbrEnabled={false}
          bloomEnabled={false}
          shadowsEnabled={false}
        />
      )}
    </View>
  );
}

// The session follows the scene, not the navigator: after another screen has
// covered it on Android, Viro remounts the scene with a new world origin.
function TrackingScene({arSceneNavigator, session, imageTargets, centerHits}) {
  const targets = useSyncExternalStore(
    imageTargets.subscribe,
    imageTargets.getTargets,
  );
  const handleCenterHits = useSyncExternalStore(
    centerHits.subscribe,
    centerHits.getHandler,
  );
  useLayoutEffect(() => {
    session.startSession(arSceneNavigator);
    return session.stopSession;
  }, [session, arSceneNavigator]);
  useEffect(() => imageTargets.deleteUnwatchedTargets, [imageTargets]);

  return (
    <ViroARScene {...session.sceneProps} onCameraARHitTest={handleCenterHits}>
      {targets.map(({name, handleAnchor}) => (
        <ViroARImageMarker
          key={name}
          target={name}
          onAnchorFound={handleAnchor}
          onAnchorUpdated={handleAnchor}
        />
      ))}
    </ViroARScene>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
