import { useEffect, useEffectEvent } from 'react';
import { Keyboard, type KeyboardEventListener, type KeyboardEventName } from 'react-native';

export function useKeyboardEvent(name: KeyboardEventName, listener: KeyboardEventListener): void {
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const subscription = Keyboard.addListener(name, (event) => handleEvent(event));
    return () => subscription.remove();
  }, [name]);
}
