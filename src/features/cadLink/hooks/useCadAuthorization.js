import {AppError} from 'dryfit-functions/shared/AppError';
import {useState} from 'react';

import {useIncomingLink, useServices} from '../../../services';

/**
 * Runs the browser authorization. `step` is idle, opening, waiting (for the
 * redirect), linking or failed.
 */
export function useCadAuthorization() {
  const {cad, links, queryClient} = useServices();
  const [{step, error}, setProgress] = useState({step: 'idle'});

  async function startAuthorization() {
    setProgress({step: 'opening'});
    try {
      await links.openUrl(await cad.requestAuthorizationUrl());
      // The redirect can arrive before openUrl resolves.
      setProgress(progress =>
        progress.step === 'opening' ? {step: 'waiting'} : progress,
      );
    } catch (startError) {
      setProgress({step: 'failed', error: startError});
    }
  }

  async function completeAuthorization(redirectParams) {
    setProgress({step: 'linking'});
    try {
      await cad.completeLink(getGrant(redirectParams));
      // After an expired link, the new one may be another CAD account.
      queryClient.invalidateQueries();
    } catch (linkError) {
      setProgress({step: 'failed', error: linkError});
    }
  }

  useIncomingLink('cad-link', completeAuthorization);

  return {step, error, startAuthorization};
}

function getGrant({grant, error, message}) {
  if (!grant) {
    throw new AppError('cad/link-failed', `The redirect has error=${error}`, {
      providerMessage: message,
    });
  }
  return grant;
}
