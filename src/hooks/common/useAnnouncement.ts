import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useCovered } from '../lock/useCover';

/** Has VoiceOver read a message as it appears or changes, since iOS has no live regions. */
export function useAnnouncement(message: string | undefined) {
  const spoken = useCovered() ? undefined : message;
  useEffect(() => {
    if (spoken && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(spoken, { queue: true });
    }
  }, [spoken]);
}
