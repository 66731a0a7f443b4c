import {use, useLayoutEffect} from 'react';
import {Modal, Pressable, StyleSheet} from 'react-native';

import {DOUBLE_TAP_TIMEOUT_MS} from '../theme';
import {FontScaleLimit} from './FontScaleLimit';
import {ModalRegistryContext} from './ModalRegistryContext';
import {useHasTimedOut} from './useHasTimedOut';

/** Takes every touch for a moment after it mounts. */
function TouchBlocker() {
  const isActive = !useHasTimedOut(DOUBLE_TAP_TIMEOUT_MS);
  return (
    isActive && (
      <Pressable
        aria-hidden
        focusable={false}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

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
