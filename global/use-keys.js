import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { listenForKeys } from '../device/keys';
import { useIsCovered } from './covered';

/**
 * Maps key names to handlers while the screen is in view. 'Back' is Android's back button and the
 * browser's Escape. A key with no handler keeps its usual meaning.
 */
export function useKeys(handlers) {
  const navigation = use(NavigationContext);
  const isCovered = useIsCovered();
  const onKey = useEffectEvent((key) => {
    if (!handlers[key] || navigation?.isFocused() === false) return false;
    handlers[key]();
    return true;
  });
  useEffect(() => (isCovered ? undefined : listenForKeys((key) => onKey(key))), [isCovered]);
}
