import {useEffect, useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useToast} from '../../../components';
import {
  AnnotationLines,
  subscribeToPartChanges,
} from '../../../engine/inspection';
import {useAnnotations} from '../annotations';
import {useComparison} from '../compare/useComparison';
import {useSurfaceHighlights} from '../hooks/useSurfaceHighlights';
import {inspectionReset} from '../inspectionSlice';
import {AnnotationLabels} from '../labels/AnnotationLabels';
import {reconcileMeasurements} from '../measure/measurementThunks';
import {useEvaluations} from '../measure/useEvaluations';
import {usePoseDrafts} from '../motion/motionHooks';
import {useIsRoomView} from '../room/roomHooks';
import {useRoomReadings} from '../room/useRoomReadings';
import {JointIndicator} from './JointIndicator';
import {Reticle} from './room/Reticle';

/** Shows what the tools have set, also while their panel is closed. */
export function InspectionLayer({scene}) {
  const dispatch = useDispatch();
  const annotations = useAnnotations(usePoseDrafts(scene));
  useAnnotationLines(scene, annotations);
  useAnnotationHighlights(scene, annotations);
  useRoomReadings(scene);
  useMeasurementReconciliation();
  useComparison();

  useEffect(
    () => () => {
      dispatch(inspectionReset());
    },
    [dispatch],
  );

  return (
    <>
      <AnnotationLabels scene={scene} annotations={annotations} />
      <JointIndicator scene={scene} />
      <Reticle />
    </>
  );
}

function useAnnotationHighlights(scene, annotations) {
  const isRoomView = useIsRoomView(scene);
  const highlights = useMemo(
    () => annotations.filter(({polygons}) => isRoomView && polygons),
    [annotations, isRoomView],
  );
  useSurfaceHighlights(scene, highlights);
}

function useAnnotationLines(scene, annotations) {
  const [lines] = useState(() => new AnnotationLines());

  useEffect(() => {
    scene.add(lines);
    return () => lines.dispose();
  }, [lines, scene]);

  useEffect(() => {
    if (annotations.length === 0) {
      return;
    }
    const unsubscribe = subscribeToPartChanges(scene, () =>
      lines.setAnnotations(scene, annotations),
    );
    return () => {
      unsubscribe();
      lines.setAnnotations(scene, []);
      scene.requestFrame();
    };
  }, [annotations, lines, scene]);
}

/** Synchronizes the measurements with the loaded geometry, and reports those it removes. */
function useMeasurementReconciliation() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const evaluations = useEvaluations();

  useEffect(() => {
    const removedCount = dispatch(reconcileMeasurements());
    if (removedCount > 0) {
      showToast({
        icon: 'tape-measure',
        message:
          removedCount === 1
            ? '1 measurement was removed, because its part changed in CAD.'
            : `${removedCount} measurements were removed, because their parts changed in CAD.`,
      });
    }
  }, [dispatch, evaluations, showToast]);
}
