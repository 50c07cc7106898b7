import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announceMessage(message) {
  if (Platform.OS === 'ios') {
    // Queued, because VoiceOver is still reading the pressed control or the next screen.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/**
 * Has screen readers speak `texts` when they appear or change; falsy ones are left out. A screen
 * that is mounted behind the current one announces nothing.
 */
export function useAnnouncement(texts) {
  const navigation = useContext(NavigationContext);
  const message = texts.filter(Boolean).join('\n');

  useEffect(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (message && isFocused) announceMessage(message);
  }, [message, navigation]);
}
