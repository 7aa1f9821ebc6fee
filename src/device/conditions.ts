import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Condition } from '../types/system';
import { createCondition } from '../utils/condition';

export function watchOnline(): Condition {
  const online = createCondition(true);
  // Left on, NetInfo would poll a Google address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => online.set(state.isConnected !== false));
  return online;
}

export function watchForeground(): Condition {
  const foreground = createCondition(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => foreground.set(state !== 'background'));
  return foreground;
}
