import {StatusBar} from 'expo-status-bar';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {darkColors, ThemeProvider} from '../../../theme';
import {CommentMarkers} from '../../comments';
import {InspectionLayer, selectDrawnModels} from '../../inspection';
import {
  ExplodedViewLoaders,
  FailedPartMarkers,
  selectCanEditLayout,
} from '../../models';
import {SessionLayer} from '../../session';
import {
  BlockingState,
  isBlockingPhase,
} from '../components/guidance/BlockingState';
import {ScanIllustration} from '../components/guidance/ScanIllustration';
import {SpaceControls} from '../components/SpaceControls';
import {SpaceSheet} from '../components/SpaceSheet';
import {
  PreviewSizeMarker,
  WallPointMarker,
} from '../components/stage/PlacementMarkers';
import {SpaceStage} from '../components/stage/SpaceStage';
import {useSpace} from '../hooks/useSpace';
import {useHasSurface} from '../hooks/useTracking';

/** A guest returns to Documents when they leave the session or it ends. */
function useGuestExit(navigation) {
  const isGuest = !useSelector(selectCanEditLayout);
  const wasGuest = useRef(isGuest);
  useEffect(() => {
    if (wasGuest.current && !isGuest) {
      navigation.popToTop();
    }
    wasGuest.current = isGuest;
  }, [isGuest, navigation]);
}

function SpaceContent({onBack}) {
  const space = useSpace();
  const {layers, placement, scene} = space;
  const drawnModels = useSelector(selectDrawnModels);
  const hasSurface = useHasSurface();
  const [toolsSize, setToolsSize] = useState({width: 0, height: 0});
  const wallStartPoint = placement.wallMarking?.startPoint;
  const isBackdropLight =
    space.viewMode === '3d' && !isBlockingPhase(space.phase);

  return (
    <View style={styles.screen}>
      <StatusBar style={isBackdropLight ? 'dark' : 'light'} />
      <ExplodedViewLoaders models={drawnModels} />
      <SpaceStage
        scene={scene}
        controller={space.controller}
        viewMode={space.viewMode}
        cameraAccess={space.cameraAccess}
        sheetName={layers.sheetName}
        panelName={space.hasTools ? layers.panelName : null}
        isDockReplaced={space.hasTools && layers.isDockReplaced}
        toolsSize={toolsSize}>
        {/* Lowest, so that a participant's pointer covers no dimension. */}
        <SessionLayer scene={scene} onFollow={() => space.setViewMode('3d')} />
        <InspectionLayer scene={scene} />
        <FailedPartMarkers scene={scene} />
        <CommentMarkers
          scene={scene}
          onPress={() => layers.openSheet('comments')}
        />
        <PreviewSizeMarker scene={scene} />
        {wallStartPoint && (
          <WallPointMarker scene={scene} worldPoint={wallStartPoint} />
        )}
      </SpaceStage>
      {space.phase === 'placing' && !hasSurface && <ScanIllustration />}
      <BlockingState
        phase={space.phase}
        model={space.model}
        onAddModel={layers.openModelPicker}
        onViewIn3d={() => space.setViewMode('3d')}
      />
      <SpaceControls
        space={space}
        toolsHeight={toolsSize.height}
        onBack={onBack}
        onToolsLayout={event => setToolsSize(event.nativeEvent.layout)}
      />
      <SpaceSheet space={space} />
    </View>
  );
}

/** Shows the store's current space. It is dark in both colour schemes. */
export function SpaceScreen({navigation}) {
  useGuestExit(navigation);
  return (
    <ThemeProvider scheme="dark">
      <SpaceContent onBack={() => navigation.goBack()} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: darkColors.card},
});
