import { AppRegistry, Platform } from 'react-native';
import { createLightActionHost } from '../../src/adapters/lightActionHost';
import { startConnectedServices } from '../support/services';

const mockNativeModule = {
  addListener: jest.fn(),
  completeRequest: jest.fn(),
  publishSnapshot: jest.fn(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

async function startHost() {
  jest.clearAllMocks();
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const harness = await startConnectedServices({ lightActionHost: createLightActionHost() });
  harness.services.connection.bindController(harness.controller.id);
  const listener =
    Platform.OS === 'android'
      ? registerTask.mock.calls[0][1]()
      : mockNativeModule.addListener.mock.calls[0][1];
  const request = {
    requestId: 'r1',
    source: 'homeScreen',
    requestedAtMs: Date.now(),
    opensApp: false,
  };
  return { ...harness, sendRequest: (fields) => listener({ ...request, ...fields }) };
}

it('runs a native request and completes it before its task ends', async () => {
  const { sendRequest, controller } = await startHost();

  await sendRequest({ actionId: 'off' });

  expect(controller.receivedFrames.at(-1)).toMatchObject({ op: 'power', on: false });
  expect(mockNativeModule.completeRequest.mock.calls).toEqual([['r1', 'success', 'Lights off']]);
});

it.each([{ actionId: 'unlock' }, { actionId: 'on', source: 'url' }])(
  'completes the malformed request %j as a failure',
  async (fields) => {
    const { sendRequest } = await startHost();

    await sendRequest(fields);

    expect(mockNativeModule.completeRequest.mock.calls).toEqual([
      ['r1', 'failure', 'Something went wrong. Try again.'],
    ]);
  },
);

it('publishes the snapshot as JSON', async () => {
  const { sendRequest } = await startHost();

  await sendRequest({ actionId: 'slot:3', source: 'carSlots' });

  const snapshot = JSON.parse(mockNativeModule.publishSnapshot.mock.lastCall[0]);
  expect(snapshot.errors).toEqual({ carSlots: 'Slot 3 is empty' });
});
