import { render, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  Platform,
  ScrollView,
  Text,
  TextInput,
} from 'react-native';
import { ToastHost } from '../../../src/components/feedback/ToastHost';
import { Screen } from '../../../src/components/layout/Screen';
import { Sheet } from '../../../src/components/sheets/Sheet';
import { runInApp } from '../../support/app';

const WINDOW_HEIGHT = Dimensions.get('window').height;

function emitKeyboardEvents(action, height = 0) {
  const event = { endCoordinates: { height, screenY: WINDOW_HEIGHT - height } };
  return runInApp(() => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${action}`, event);
    DeviceEventEmitter.emit(`keyboardDid${action}`, event);
  });
}

it('raises toasts above the keyboard', async () => {
  render(<ToastHost />);

  await emitKeyboardEvents('Show', 300);

  expect(screen.getByTestId('toasts')).toHaveStyle({ bottom: 300 });
});

describe('footer', () => {
  beforeEach(() => {
    render(<Screen footer={<Text>Save</Text>} />);
  });

  it('stays with 400 pt above the keyboard', async () => {
    await emitKeyboardEvents('Show', WINDOW_HEIGHT - 400);

    expect(screen.getByText('Save')).toBeOnTheScreen();
  });

  it('is hidden with 180 pt above the keyboard, until the keyboard closes', async () => {
    await emitKeyboardEvents('Show', WINDOW_HEIGHT - 180);
    expect(screen.queryByText('Save')).toBeNull();

    await emitKeyboardEvents('Hide');
    expect(screen.getByText('Save')).toBeOnTheScreen();
  });
});

it.each([
  ['screen', Screen],
  ['sheet', Sheet],
])('centers the focused field of a %s on iOS only', async (_name, Container) => {
  render(<Container title="Form" />);
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  scrollView.scrollTo = jest.fn();
  scrollView.getNativeScrollRef = () => ({ measure: (callback) => callback(0, 0, 390, 244) });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_viewport, callback) => callback(0, 500, 100, 44),
  });

  await emitKeyboardEvents('Show', 300);

  expect(scrollView.scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 400 }]] : []);
});
