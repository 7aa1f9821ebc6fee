import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `enabled`, Android's Back takes a step within the screen instead of leaving it. */
export function useBackButton(enabled: boolean, stepBack: () => void): void {
  const isActive = useIsFocused() && enabled && Platform.OS === 'android';
  const onBack = useEffectEvent(stepBack);
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
