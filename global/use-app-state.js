import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** 'active', 'background', or on iOS 'inactive'. */
export const useAppState = () => useSyncExternalStore(subscribe, () => AppState.currentState);
