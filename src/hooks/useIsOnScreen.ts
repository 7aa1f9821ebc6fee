import { useIsFocused } from '@react-navigation/native';
import { useCondition } from './useStores';

/** False while another screen covers this one, the app is in the background or the phone is locked. */
export function useIsOnScreen(): boolean {
  const isInForeground = useCondition('foreground');
  return useIsFocused() && isInForeground;
}
