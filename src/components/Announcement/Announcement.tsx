import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a screen reader say `text` once, when it appears or changes. iOS has no live regions. */
export function Announcement({ text }: { text: string }): null {
  useEffect(() => {
    if (Platform.OS === 'ios') {
      // VoiceOver is usually still reading the button that was pressed, or the sheet that opened.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
  return null;
}
