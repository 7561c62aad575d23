import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has TalkBack or VoiceOver speak `message` whenever it changes. A browser
 * ignores the call, so also render the message with the `alert` or `status` role.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
