import {useCallback, useEffect, useEffectEvent} from 'react';

import {useConfirm, useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {useCadLink} from './useCadLink';

const WRITE_ACCESS_CONFIRMATION = {
  title: 'Allow write access?',
  message:
    'This needs Onshape’s “write to your documents” permission, which Dryfit uses only for comments.\n\nUntil you allow it, your change stays on this phone.',
  confirmTitle: 'Continue to Onshape',
  cancelTitle: 'Not now',
};

/**
 * Returns `requestWriteAccess({reason, scheme})`, which shows `reason` and, if the
 * user agrees, opens Onshape's authorization page.
 */
export function useWriteAccessRequest() {
  const {cad, links} = useServices();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  return useCallback(
    async ({reason, scheme}) => {
      const isConfirmed = await requestConfirmation({
        ...WRITE_ACCESS_CONFIRMATION,
        message: `${reason} ${WRITE_ACCESS_CONFIRMATION.message}`,
        scheme,
      });
      if (isConfirmed) {
        try {
          await links.openUrl(await cad.requestWriteAuthorizationUrl());
        } catch (error) {
          showToast({tone: 'error', message: getErrorMessage(error)});
        }
      }
    },
    [cad, links, requestConfirmation, showToast],
  );
}

/**
 * Completes an authorization that returns while the account is linked, also after a
 * restart. Any outcome but `onGranted` keeps the current tokens.
 */
export function useWriteAccessRedirect(onGranted) {
  const {cad, linkQueue} = useServices();
  const showToast = useToast();
  const isLinked = useCadLink()?.status === 'linked';

  const handleRedirect = useEffectEvent(async ({grant}) => {
    if (!grant) {
      showToast({
        message:
          'Write access wasn’t allowed. Your change stays on this phone.',
      });
      return;
    }
    try {
      await cad.completeLink(grant);
      showToast({tone: 'positive', message: 'Write access is allowed.'});
      onGranted();
    } catch (error) {
      showToast({tone: 'error', message: getErrorMessage(error)});
    }
  });

  // While unlinked, the redirect belongs to LinkCadScreen.
  useEffect(() => {
    if (isLinked) {
      return linkQueue.subscribe('cad-link', params => handleRedirect(params));
    }
  }, [isLinked, linkQueue]);
}
