import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  AnnotationLines,
  subscribeToPartChanges,
} from '../../../engine/inspection';
import {selectModels, useModelAssets} from '../../models';
import {selectAnnotations} from '../annotations';
import {useComparison} from '../hooks/useComparison';
import {inspectionReset, modelGeometryReleased} from '../inspectionSlice';
import {AnnotationLabel} from './AnnotationLabel';

/** Shows what the tools have set, also while their panel is closed. */
export function InspectionLayer({scene}) {
  const dispatch = useDispatch();
  const models = useSelector(selectModels);
  const annotations = useSelector(selectAnnotations);
  useAnnotationLines(scene, annotations);
  useComparison();

  useEffect(
    () => () => {
      dispatch(inspectionReset());
    },
    [dispatch],
  );

  return (
    <>
      {models.map(({id}) => (
        <ModelInspection key={id} modelId={id} />
      ))}
      {annotations.map(
        (annotation, index) =>
          annotation.label && (
            <AnnotationLabel
              key={index}
              scene={scene}
              annotation={annotation}
            />
          ),
      )}
    </>
  );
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

function ModelInspection({modelId}) {
  const dispatch = useDispatch();
  const batchedModel = useModelAssets(modelId)?.batchedModel;

  // After a CAD edit, a measurement would show a value that is no longer true.
  useEffect(
    () => () => {
      dispatch(modelGeometryReleased(modelId));
    },
    [batchedModel, dispatch, modelId],
  );

  return null;
}
