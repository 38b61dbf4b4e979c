import { requireNativeModule } from 'expo';
import { AppRegistry, Platform } from 'react-native';
import { z } from 'zod';
import { parseActionId } from '../domain/lightActions/actionId';
import { getFailureMessage } from '../domain/lightActions/failureMessage';
import { LIGHT_ACTION_SOURCES, type LightActionRequest } from '../domain/lightActions/lightAction';
import { AppError } from '../domain/errors/appError';
import type { LightActionHandler, LightActionHost } from '../ports/lightActionHost';

const MODULE_NAME = 'LightActions';
const REQUEST_EVENT_NAME = 'onLightActionRequest';
const HEADLESS_TASK_NAME = 'LightAction';

/** As modules/light-actions sends it. The other fields are parsed by `requestSchema`. */
interface NativeRequest {
  requestId: string;
}

interface LightActionsModule {
  addListener(eventName: string, listener: (request: NativeRequest) => void): unknown;
  completeRequest(requestId: string, status: string, message: string): Promise<void>;
  publishSnapshot(snapshotJson: string): Promise<void>;
}

const requestSchema = z.object({
  actionId: z.string(),
  source: z.enum(LIGHT_ACTION_SOURCES),
  requestedAtMs: z.number(),
  opensApp: z.boolean(),
});

function parseRequest(nativeRequest: NativeRequest): LightActionRequest {
  const { actionId, ...fields } = requestSchema.parse(nativeRequest);
  const action = parseActionId(actionId);
  if (!action) throw new AppError('unexpected', `Unknown actionId=${actionId}`);
  return { action, ...fields };
}

export function createLightActionHost(): LightActionHost {
  const nativeModule = requireNativeModule<LightActionsModule>(MODULE_NAME);

  async function answerRequest(request: NativeRequest, handler: LightActionHandler) {
    const { status, message } = await Promise.resolve(request)
      .then(parseRequest)
      .then(handler)
      .catch((error: unknown) => ({ status: 'failure', message: getFailureMessage(error) }));
    await nativeModule.completeRequest(request.requestId, status, message);
  }

  return {
    // Android drops a task that is not registered when the bundle has been evaluated, so the
    // entry must reach this call synchronously. iOS buffers requests until the subscription.
    setRequestHandler(handler) {
      const listener = (request: NativeRequest) => answerRequest(request, handler);
      if (Platform.OS === 'android') {
        AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => listener);
      } else {
        nativeModule.addListener(REQUEST_EVENT_NAME, listener);
      }
    },
    publishSnapshot: (snapshot) => nativeModule.publishSnapshot(JSON.stringify(snapshot)),
  };
}
