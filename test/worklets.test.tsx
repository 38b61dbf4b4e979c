import { Skia } from '@shopify/react-native-skia';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useFrameCallback,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SwitchRow } from '../src/components/lists/SwitchRow';
import { ProgressRing } from '../src/screens/firmware/job/ProgressRing';
import { pressButton, renderApp, runInApp } from './support/app';
import './support/canvasKitRealm';
import { saveCombo } from './support/services';

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  const hookNames = [
    'useAnimatedReaction',
    'useAnimatedStyle',
    'useDerivedValue',
    'useFrameCallback',
  ];
  const spies = hookNames.map((name) => [name, jest.fn(reanimated[name])]);
  return { __esModule: true, ...reanimated, ...Object.fromEntries(spies) };
});

/**
 * Lists the names that `worklet` calls, directly or not, which are not worklets. A worklet that is
 * declared after its caller is captured as undefined. A phone crashes on both.
 */
function findPlainCalls(worklet, path) {
  return Object.entries(worklet.__closure).flatMap(([name, capture]) => {
    const capturePath = `${path} > ${name}`;
    if (capture === undefined) return [capturePath];
    if (capture === Skia || capture === scheduleOnRN || capture?._isReanimatedSharedValue)
      return [];
    if (typeof capture === 'function') {
      if (capture.__closure) return findPlainCalls(capture, capturePath);
      return worklet.__initData.code.includes(`${name}(`) ? [capturePath] : [];
    }
    // A table of functions, such as the patterns.
    return Object.entries(capture ?? {})
      .filter(([, member]) => typeof member === 'function')
      .flatMap(([key, member]) =>
        member.__closure
          ? findPlainCalls(member, `${capturePath}.${key}`)
          : [`${capturePath}.${key}`],
      );
  });
}

function getAppWorklets(extraCallbacks = []) {
  const hookCallbacks = [
    useAnimatedReaction,
    useAnimatedStyle,
    useDerivedValue,
    useFrameCallback,
  ].flatMap((hook) => hook.mock.calls.flat());
  return [...hookCallbacks, ...extraCallbacks].filter(
    (callback) =>
      typeof callback === 'function' && !callback.__initData?.location.includes('node_modules'),
  );
}

function expectOnlyWorkletCalls(worklets) {
  expect(worklets.length).toBeGreaterThan(0);
  expect([
    ...new Set(worklets.flatMap((worklet) => findPlainCalls(worklet, worklet.name))),
  ]).toEqual([]);
}

beforeEach(() => jest.clearAllMocks());

it('calls only worklets from the vehicle preview and the timeline', async () => {
  await renderApp(saveCombo);
  await pressButton(/^Night,/);
  const layout = { width: 360, height: 210 };
  await runInApp(() =>
    fireEvent(screen.getByLabelText('The combo on your car'), 'layout', {
      nativeEvent: { layout },
    }),
  );

  const gestureCallbacks = screen
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }) => props.gesture.toGestureArray())
    .flatMap(({ handlers }) => Object.values(handlers));

  expectOnlyWorkletCalls(getAppWorklets(gestureCallbacks));
});

it('calls only worklets from the switch', () => {
  render(<SwitchRow title="Any" value onChange={() => {}} />);

  expectOnlyWorkletCalls(getAppWorklets());
});

it('calls only worklets from the progress ring', () => {
  render(<ProgressRing percent={50} />);

  expectOnlyWorkletCalls(getAppWorklets());
});
