import {uniq} from 'es-toolkit';
import {useEffect, useMemo, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {shallowEqual, useSelector} from 'react-redux';

import {listControlBounds, subscribeToControlBounds} from '../../../components';
import {getModelKey, selectModels} from '../../models';
import {selectShowsCommentMarkers} from '../../preferences';
import {useThreadListings} from '../hooks/useThreads';
import {CommentMarker, LeaderLine} from './CommentMarker';
import {layoutMarkers} from './layoutMarkers';
import {listMarkedComments} from './listMarkedComments';

// Markers alone are not worth a CAD call each time the app comes to the front.
const STALE_TIME_MS = 10 * 60_000;

function selectElementRefs(state) {
  return selectModels(state)
    .filter(model => !model.deniedElementRef)
    .map(model => model.elementRef);
}

/** Returns `{modelId, threads}` for each model that has a marked thread. */
function useMarkedModels() {
  const elementRefs = useSelector(selectElementRefs, shallowEqual);
  const documentIds = useMemo(
    () => uniq(elementRefs.map(({documentId}) => documentId)),
    [elementRefs],
  );
  const listings = useThreadListings(documentIds, {staleTimeMs: STALE_TIME_MS});
  return useMemo(
    () =>
      elementRefs
        .map(elementRef => ({
          modelId: getModelKey(elementRef),
          threads: listMarkedComments(
            listings[documentIds.indexOf(elementRef.documentId)].threads,
            elementRef.elementId,
          ),
        }))
        .filter(({threads}) => threads.length > 0),
    [documentIds, elementRefs, listings],
  );
}

function haveSameThreads(markers, otherMarkers) {
  return (
    markers.length === otherMarkers.length &&
    markers.every(
      ({key, threads}, index) =>
        key === otherMarkers[index].key &&
        shallowEqual(threads, otherMarkers[index].threads),
    )
  );
}

function getLeader({x, y, left, top, width, height}) {
  return {x, y, deltaX: left + width / 2 - x, deltaY: top + height / 2 - y};
}

/** Lays the markers out on every frame, and renders only when their threads change. */
function MarkerLayout({scene, markedModels, onPress}) {
  const [markers, setMarkers] = useState([]);
  const leadersByKey = useSharedValue({});

  useEffect(() => {
    let previousMarkers = null;
    function updateLayout() {
      const nextMarkers = layoutMarkers(scene, markedModels, {
        controlBounds: listControlBounds(),
        previousMarkers: previousMarkers ?? [],
      });
      leadersByKey.set(
        Object.fromEntries(
          nextMarkers.map(marker => [marker.key, getLeader(marker)]),
        ),
      );
      if (!previousMarkers || !haveSameThreads(nextMarkers, previousMarkers)) {
        setMarkers(nextMarkers);
      }
      previousMarkers = nextMarkers;
    }
    const unsubscribers = [
      scene.subscribeToFrames(updateLayout),
      subscribeToControlBounds(() => scene.requestCameraFrame()),
    ];
    scene.requestCameraFrame();
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [leadersByKey, markedModels, scene]);

  return (
    <>
      {markers.map(({key}) => (
        <LeaderLine key={key} markerKey={key} leadersByKey={leadersByKey} />
      ))}
      {markers.map(marker => (
        <CommentMarker
          key={marker.key}
          marker={marker}
          leadersByKey={leadersByKey}
          onPress={onPress}
        />
      ))}
    </>
  );
}

function VisibleMarkers(props) {
  const markedModels = useMarkedModels();
  return (
    markedModels.length > 0 && (
      <MarkerLayout markedModels={markedModels} {...props} />
    )
  );
}

/** The markers of every model in `scene`. `onPress` opens the Comments sheet. */
export function CommentMarkers({scene, onPress}) {
  const isVisible = useSelector(selectShowsCommentMarkers);
  return isVisible && <VisibleMarkers scene={scene} onPress={onPress} />;
}
