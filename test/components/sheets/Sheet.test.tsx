import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { Sheet } from '../../../src/components/sheets/Sheet';
import { SHEET_ANIMATION_MS, advanceApp, runInApp } from '../../support/app';

it('calls the latest onClose after a swipe down', async () => {
  const [initialOnClose, latestOnClose] = [jest.fn(), jest.fn()];
  render(<Sheet title="Segment" onClose={initialOnClose} />);
  screen.rerender(<Sheet title="Segment" onClose={latestOnClose} />);
  await advanceApp();

  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  await runInApp(() => fireGestureHandler(gesture, [{ translationY: 0 }, { translationY: 300 }]));
  await advanceApp(SHEET_ANIMATION_MS);

  expect(initialOnClose).not.toHaveBeenCalled();
  expect(latestOnClose).toHaveBeenCalledTimes(1);
});

it('closes on the accessibility escape gesture', async () => {
  const onClose = jest.fn();
  render(<Sheet title="Segment" onClose={onClose} />);

  await runInApp(() => fireEvent(screen.getByRole('heading'), 'accessibilityEscape'));
  await advanceApp(SHEET_ANIMATION_MS);

  expect(onClose).toHaveBeenCalledTimes(1);
});
