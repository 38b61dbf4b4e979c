import { AppState } from 'react-native';
import { createAppLifecycle } from '../../src/adapters/appLifecycle';

it.each([
  ['active', ['inactive', 'active'], []],
  ['active', ['inactive', 'background', 'inactive', 'active'], [false, true]],
  ['background', ['inactive'], []],
  ['background', ['active'], [true]],
])('from %s, reports the states %j as the changes %j', (initialState, states, expectedChanges) => {
  AppState.currentState = initialState;
  const changes = [];
  createAppLifecycle().onForegroundChange((isForeground) => changes.push(isForeground));
  const [, listener] = AppState.addEventListener.mock.lastCall;

  states.forEach((state) => listener(state));

  expect(changes).toEqual(expectedChanges);
});
