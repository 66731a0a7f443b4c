import {useSelector} from 'react-redux';

import {useIncomingLink} from '../../../services';
import {selectCanEditLayout} from '../../models';
import {useLinkOpener} from './useLinkOpener';

/**
 * Opens each incoming `dryfit://open?url=…` link, whichever screen is on top, and
 * returns `openLink(text)` for pasted ones. `navigation` is the root screen's.
 */
export function useLinkNavigation(navigation) {
  const isGuest = !useSelector(selectCanEditLayout);
  const openLink = useLinkOpener({
    onSpaceChanged() {
      // A guest's Space closes itself with the session, so the model needs a new one.
      if (isGuest) {
        navigation.popTo('Documents');
      }
      navigation.navigate('Space');
    },
    onOpenDocument(document, revision) {
      navigation.popTo('Documents');
      navigation.navigate('Elements', {document, revision});
    },
  });
  useIncomingLink('open', ({url = ''}) => openLink(url));
  return openLink;
}
