import { useState } from 'react';
import { Platform } from 'react-native';
import { useKeyboardEvent } from './useKeyboardEvent';

// Android has no events before the keyboard's animation.
const SHOW_EVENT_NAME = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT_NAME = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

/** Returns 0 while the keyboard is closed. On Android, the height excludes the navigation bar. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);

  useKeyboardEvent(SHOW_EVENT_NAME, ({ endCoordinates }) => setHeight(endCoordinates.height));
  useKeyboardEvent(HIDE_EVENT_NAME, () => setHeight(0));
  return height;
}
