import { useRef, type RefObject } from 'react';
import { Platform, TextInput, type ScrollView } from 'react-native';
import { useKeyboardEvent } from './useKeyboardEvent';

function centerFocusedField(scrollView: ScrollView): void {
  const viewport = scrollView.getNativeScrollRef();
  const field = TextInput.State.currentlyFocusedInput();
  if (!viewport || !field) return;

  // The callback runs only for a field inside `viewport`.
  field.measureLayout(viewport, (_left, fieldTop, _fieldWidth, fieldHeight) => {
    viewport.measure((_x, _y, _width, viewportHeight) => {
      scrollView.scrollTo({ y: Math.max(0, fieldTop - (viewportHeight - fieldHeight) / 2) });
    });
  });
}

/**
 * Returns the ref for a scroll view that shrinks above the keyboard. Android's scroll view keeps
 * its focused field visible through a resize, and that of iOS does not.
 */
export function useScrollToFocusedField(): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);

  useKeyboardEvent('keyboardDidShow', () => {
    if (Platform.OS === 'ios' && scrollRef.current) centerFocusedField(scrollRef.current);
  });
  return scrollRef;
}
