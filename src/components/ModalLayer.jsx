import {use, useLayoutEffect} from 'react';
import {Modal} from 'react-native';

import {FontScaleLimit} from './FontScaleLimit';
import {ModalRegistryContext} from './ModalRegistryContext';
import {TouchBlocker} from './TouchBlocker';

/**
 * A transparent full-screen Modal that is open while mounted. It can open under
 * the finger, so it ignores the second tap of a double tap: on opening, and
 * whenever `contentKey` changes. Other props are Modal's.
 */
export function ModalLayer({label, contentKey, onClose, children, ...props}) {
  const registerModal = use(ModalRegistryContext);
  useLayoutEffect(() => registerModal(), [registerModal]);
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      {...props}>
      <FontScaleLimit surface="screen">{children}</FontScaleLimit>
      <TouchBlocker key={contentKey} />
    </Modal>
  );
}
