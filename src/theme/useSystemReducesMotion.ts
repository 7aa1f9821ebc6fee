import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Follows the setting as it changes, which Reanimated's own hook does not. */
export function useSystemReducesMotion(): boolean {
  const [reduces, setReduces] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduces);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduces);
    return () => subscription.remove();
  }, []);
  return reduces;
}
