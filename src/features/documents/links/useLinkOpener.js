import {useMutation} from '@tanstack/react-query';
import {
  formatOnshapeUrl,
  parseOnshapeLink,
} from 'dryfit-functions/shared/onshapeUrls';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';

import {useConfirm, useToast} from '../../../components';
import {getViewStyle} from '../../../engine/explode';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {useUrlOpener} from '../../cadLink';
import {getModelKey, viewStateApplied} from '../../models';
import {useSpaceActions} from '../hooks/useSpaceActions';
import {
  createAccessConfirmation,
  createProblemConfirmation,
  createRetryConfirmation,
} from './linkTexts';
import {resolveLink} from './resolveLink';

/**
 * Returns `openLink(text)`. A link's model replaces the open models, or joins them
 * if `isAdding`. A link without a model goes to `onOpenDocument(document, revision)`.
 * Nothing changes until the link is resolved, and only the latest link counts.
 */
export function useLinkOpener({
  isAdding = false,
  onSpaceChanged,
  onOpenDocument,
}) {
  const services = useServices();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const openUrl = useUrlOpener();
  const {
    data: target,
    error,
    variables: link,
    mutate,
  } = useMutation({
    networkMode: 'always',
    mutationFn: parsedLink => resolveLink(services, parsedLink),
    onMutate() {
      showToast({icon: 'link-variant', message: 'Opening the link…'});
    },
  });

  function applyExplodedView() {
    if (link.explodedViewId && target.elementRef.kind === 'assembly') {
      dispatch(
        viewStateApplied({
          modelId: getModelKey(target.elementRef),
          viewState: {
            explodeStyle: getViewStyle(link.explodedViewId),
            explode: 1,
          },
        }),
      );
    }
  }

  const {addToSpace, openInSpace} = useSpaceActions(() => {
    applyExplodedView();
    onSpaceChanged();
  });

  const openTarget = useEffectEvent(async () => {
    showToast(null);
    const {document, revision, elementRef, problem} = target;
    if (
      problem &&
      !(await requestConfirmation(createProblemConfirmation(target)))
    ) {
      return;
    }
    if (!elementRef) {
      onOpenDocument(document, revision);
    } else if (isAdding) {
      addToSpace(elementRef);
    } else {
      openInSpace(elementRef);
    }
  });

  const reportError = useEffectEvent(async () => {
    showToast(null);
    if (error.code === 'cad/no-access') {
      const confirmation = createAccessConfirmation(
        link,
        services.cad.getOrigin(),
      );
      if (await requestConfirmation(confirmation)) {
        openUrl(formatOnshapeUrl(link.origin, link));
      }
    } else if (await requestConfirmation(createRetryConfirmation(error))) {
      mutate(link);
    }
  });

  useEffect(() => {
    if (target) {
      openTarget();
    } else if (error) {
      reportError();
    }
  }, [error, target]);

  return function openLink(text) {
    const parsedLink = parseOnshapeLink(text);
    if (parsedLink) {
      mutate(parsedLink);
    } else {
      showToast({
        tone: 'warning',
        message: getErrorMessage({code: 'link/invalid'}),
      });
    }
  };
}
