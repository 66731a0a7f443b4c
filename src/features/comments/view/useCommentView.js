import {useMutation} from '@tanstack/react-query';
import {compact, isEqual} from 'es-toolkit';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {fetchCommentView} from '../../../queries';
import {useServices} from '../../../services';
import {selectCanEditLayout} from '../../models';
import {useSceneRestoration} from '../../snapshots';
import {commentFocused} from '../commentsSlice';
import {listLoadedModels, revealAttachedPart} from '../revealAttachedPart';
import {convertToSceneState, decodeView} from './commentView';

/** Returns a sentence on how much of `view` a restoration applies to `model`. */
function describeRestoration({camera, viewState}, model, {canEditLayout}) {
  if (viewState && (canEditLayout || isEqual(viewState, model.viewState))) {
    return 'View restored.';
  }
  const outcome = camera
    ? 'Only the camera is restored'
    : 'The view isn’t restored';
  const reason = viewState
    ? 'the parts stay as the host has them'
    : 'there were too many hidden or moved parts to keep';
  return `${outcome}: ${reason}.`;
}

/**
 * Returns `showView(thread)`, which restores the view of a thread in `documentId` with
 * Undo. The function keeps its identity.
 */
export function useCommentView({documentId, scene, setViewMode}) {
  const dispatch = useDispatch();
  const services = useServices();
  const showToast = useToast();
  const canEditLayout = useSelector(selectCanEditLayout);
  const {restoreScene} = useSceneRestoration(scene, setViewMode);

  function downloadView({id}) {
    showToast({icon: 'cube-scan', message: 'Loading the comment’s view…'});
    return fetchCommentView(services, documentId, id);
  }

  const {data: request, mutate: showView} = useMutation({
    mutationFn: async thread => ({
      thread,
      view: decodeView(thread.encodedView ?? (await downloadView(thread))),
    }),
    networkMode: 'always',
    onError: error =>
      showToast({
        tone: 'error',
        message: `The comment’s view didn’t open. ${getErrorMessage(error)}`,
      }),
  });

  const restoreView = useEffectEvent(({thread, view}) => {
    const [model] = dispatch(listLoadedModels(view.elementId, view.modelId));
    if (!model) {
      showToast({
        message: 'This comment is about a tab that isn’t open in this space.',
      });
      return;
    }
    const undoRestoration = restoreScene(
      thread.id,
      convertToSceneState(view, model),
    );
    dispatch(commentFocused(thread.id));
    const partNotice =
      thread.partId &&
      dispatch(
        revealAttachedPart(thread, {isFramed: false, modelId: model.id}),
      );
    const sentences = [
      describeRestoration(view, model, {canEditLayout}),
      model.id !== view.modelId &&
        'The comment is about another version or configuration.',
      partNotice,
    ];
    showToast({
      icon: 'cube-scan',
      message: compact(sentences).join(' '),
      action: {title: 'Undo', onPress: undoRestoration},
    });
  });

  // Unlike `onSuccess`, this runs only for the latest tap, and only while mounted.
  useEffect(() => {
    if (request) {
      restoreView(request);
    }
  }, [request]);

  return showView;
}
