import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text` once, when it appears or changes. iOS has no live regions. */
export function Announcement({ text }: { text: string }): null {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return null;
}
