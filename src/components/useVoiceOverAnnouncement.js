import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Speaks `message`, if any, on iOS, where `aria-live` has no effect. */
export function useVoiceOverAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      // Queued, because a form can show several errors at once.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}
