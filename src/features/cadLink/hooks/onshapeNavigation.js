import {formatOnshapeUrl} from 'dryfit-functions/shared/onshapeUrls';

import {useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';

/** Returns `openUrl(url)`, which shows a toast if no app can open `url`. */
export function useUrlOpener() {
  const {links} = useServices();
  const showToast = useToast();
  return async function openUrl(url) {
    try {
      await links.openUrl(url);
    } catch {
      showToast({
        tone: 'error',
        message: getErrorMessage({code: 'link/no-browser'}),
      });
    }
  };
}

/**
 * Returns `openInOnshape(target)`, which opens an ElementRef, or a document's
 * revision, on the linked account's host.
 */
export function useOnshapeOpener() {
  const {cad} = useServices();
  const openUrl = useUrlOpener();
  return target => openUrl(formatOnshapeUrl(cad.getOrigin(), target));
}
