import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { StackRoutes } from '../types/routes';

/** For whatever is not a screen, and so has no `navigation` prop. */
export function useStackNavigation(): NavigationProp<StackRoutes> {
  return useNavigation<NavigationProp<StackRoutes>>();
}
