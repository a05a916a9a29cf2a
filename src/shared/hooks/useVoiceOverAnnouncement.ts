import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks each new `message` on iOS, where `aria-live` has no effect. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
